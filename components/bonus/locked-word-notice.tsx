import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useWordProgress } from '@/hooks/use-progress';
import type { Word } from '@/shared/catalog/word-schema';

/** Says what saving `word` does while it is locked. Renders nothing for any other word. */
export function LockedWordNotice({ word }: { word: Word }): ReactElement | null {
  const { isLocked } = useWordProgress(word);
  if (!isLocked) return null;

  return (
    <Notice
      icon="lock-closed"
      message="This bonus word stays out of your plan, flashcards and quizzes until you unlock it. You can always read your own note."
    />
  );
}
