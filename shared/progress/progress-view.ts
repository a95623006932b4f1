import type { Word } from '@/shared/catalog/word-schema';
import type { ReviewState } from '@/shared/review/review-state';
import type { Timestamp } from '@/shared/time/timestamp';

import type { ProgressFields, WordProgress } from './word-progress';

export type WordReviewState = ReviewState & { wordId: string };

/** Read access to a learner's progress, with resets applied. */
export interface ProgressView {
  getProgress: (wordId: string) => ProgressFields;
  /** Returns the progress of every word that has any. */
  listProgress: () => readonly WordProgress[];
  /** Returns `null` for a word that has no review. */
  getReviewState: (wordId: string) => ReviewState | null;
  listReviewStates: () => WordReviewState[];
  /** True for a bonus word that the learner has not unlocked. */
  isLocked: (word: Word) => boolean;
  /** When every mastered mark was last reset, if ever. */
  masteredResetAt?: Timestamp;
}
