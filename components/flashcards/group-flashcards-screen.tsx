import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { BackButton } from '@/components/ui/back-button';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useGroupDeck } from '@/hooks/flashcards/use-group-deck';
import { useGroupParams } from '@/hooks/words/use-group-params';
import type { ExamSelection } from '@/shared/catalog/exams';
import type { WordGroup } from '@/shared/words/word-group';

import { DeckOptionsSheet } from './deck-options-sheet';
import { FlashcardDeck } from './flashcard-deck';

export function GroupFlashcardsScreen(): ReactElement {
  const { group, exam } = useGroupParams();
  return group ? <GroupFlashcards group={group} exam={exam} /> : <NotFoundScreen subject="group" />;
}

function GroupFlashcards({ group, exam }: { group: WordGroup; exam: ExamSelection }): ReactElement {
  const deck = useGroupDeck(group.key, exam);
  const canUndo = useStore(deck, (state) => state.canUndo);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);

  return (
    <Screen>
      <Header
        title="Flashcards"
        left={<BackButton />}
        right={
          <>
            <IconButton
              label="Undo"
              icon="arrow-undo"
              isDisabled={!canUndo}
              onPress={deck.undoSwipe}
            />
            <IconButton
              label="Deck options"
              icon="options-outline"
              onPress={() => setAreOptionsOpen(true)}
            />
          </>
        }
      />
      <FlashcardDeck
        deck={deck}
        title={group.title}
        onClearFilters={() => deck.startDeck({ filter: 'all' })}
      />
      {areOptionsOpen && (
        <DeckOptionsSheet
          deck={deck}
          onChange={deck.startDeck}
          onClose={() => setAreOptionsOpen(false)}
        />
      )}
    </Screen>
  );
}
