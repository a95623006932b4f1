import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useProgressView } from '@/hooks/use-progress';
import type { ImportItem } from '@/shared/import-export/match-entries';
import { formatCount } from '@/shared/text/format-count';

/** Says what importing does to the locked bonus words among `items`. Renders nothing if there is none. */
export function LockedItemsNotice({ items }: { items: ImportItem[] }): ReactElement | null {
  const { isLocked } = useProgressView();
  const lockedWordIds = new Set(
    items.flatMap((item) => (item.status === 'matched' && isLocked(item.word) ? item.wordId : [])),
  );
  if (lockedWordIds.size === 0) return null;

  return (
    <Notice
      icon="lock-closed"
      message={`${formatCount(lockedWordIds.size, 'bonus word')} will stay out of your plan, flashcards and quizzes until unlocked. You can always read your own notes.`}
    />
  );
}
