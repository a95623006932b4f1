import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { NoteSection } from '@/components/words/entry/note-section';
import { useOpenUpgrades } from '@/hooks/upgrades/use-open-upgrades';
import { useWordUnlock } from '@/hooks/upgrades/use-word-unlock';
import { useWordProgress } from '@/hooks/use-progress';
import { useHeadword } from '@/hooks/words/use-headword';
import type { Word } from '@/shared/catalog/word-schema';

interface UnlockSheetProps {
  word: Word;
  onUnlocked: () => void;
  onClose: () => void;
}

/** Renders nothing once `word` is unlocked, by an ad or by an upgrade. */
export function UnlockSheet({ word, onUnlocked, onClose }: UnlockSheetProps): ReactElement | null {
  const headword = useHeadword(word);
  const { isLocked } = useWordProgress(word);
  const { isAdFree, isUnlocking, unlockWord } = useWordUnlock(word.id, onUnlocked);
  const openUpgrades = useOpenUpgrades();
  if (!isLocked) return null;

  return (
    <Sheet title="Unlock a bonus word" onClose={onClose}>
      <Text>
        <Text fontFamily="$heavy">{headword}</Text> is a rare word. Unlock it to see what it means
        and add it to your flashcards and quizzes.
      </Text>
      <NoteSection word={word} />
      <Button
        label={isAdFree ? 'Unlock' : 'Watch ad to unlock'}
        icon={isAdFree ? 'lock-open' : 'play'}
        isLoading={isUnlocking}
        onPress={unlockWord}
      />
      <Button label="Get all bonus words" tone="neutral" onPress={openUpgrades} />
    </Sheet>
  );
}
