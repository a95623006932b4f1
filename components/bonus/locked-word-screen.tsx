import { useState, type ReactElement } from 'react';

import { BackButton } from '@/components/ui/back-button';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { NoteField } from '@/components/words/detail/note-field';
import { useWordProgress } from '@/hooks/use-progress';
import { useHeadword } from '@/hooks/words/use-headword';
import type { Word } from '@/shared/catalog/word-schema';

import { UnlockSheet } from './unlock-sheet';

export function LockedWordScreen({ word }: { word: Word }): ReactElement {
  const headword = useHeadword(word);
  const hasNote = useWordProgress(word).note !== '';
  const [isEditingNote, setIsEditingNote] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(!hasNote);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <Screen>
      <Header title="Bonus word" left={<BackButton />} />
      <EmptyState title={headword} hint="This rare word is still locked.">
        <Button label="Unlock this word" onPress={() => setIsSheetOpen(true)} />
        {(hasNote || isEditingNote) && (
          <NoteField word={word} isFocused={isEditingNote} onFocusChange={setIsEditingNote} />
        )}
      </EmptyState>
      {isSheetOpen && <UnlockSheet word={word} onUnlocked={closeSheet} onClose={closeSheet} />}
    </Screen>
  );
}
