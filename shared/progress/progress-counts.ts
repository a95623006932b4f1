import type { Word } from '@/shared/catalog/word-schema';

import type { ProgressView } from './progress-view';

export interface ProgressCounts {
  seenCount: number;
  masteredCount: number;
  totalCount: number;
}

/** Counts progress over `words`, without the locked ones. */
export function countProgress(words: readonly Word[], progressView: ProgressView): ProgressCounts {
  const counts = { seenCount: 0, masteredCount: 0, totalCount: 0 };
  for (const word of words) {
    if (progressView.isLocked(word)) continue;
    const progress = progressView.getProgress(word.id);
    counts.totalCount += 1;
    if (progress.seenAt) counts.seenCount += 1;
    if (progress.mastered) counts.masteredCount += 1;
  }
  return counts;
}
