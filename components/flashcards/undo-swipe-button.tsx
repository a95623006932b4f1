import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/icon-button';
import type { FlashcardStore } from '@/stores/flashcards/flashcard-store';

export function UndoSwipeButton({ deck }: { deck: FlashcardStore }): ReactElement {
  const canUndo = useStore(deck, (state) => state.canUndo);
  return (
    <IconButton label="Undo" icon="arrow-undo" isDisabled={!canUndo} onPress={deck.undoSwipe} />
  );
}
