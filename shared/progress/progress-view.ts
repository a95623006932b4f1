import type { Word } from '@/shared/catalog/word-schema';

import type { ProgressFields, WordProgress } from './word-progress';

/** Read access to a learner's progress, with resets applied. */
export interface ProgressView {
  getProgress: (wordId: string) => ProgressFields;
  /** Returns the progress of every word that has any. */
  listProgress: () => WordProgress[];
  /** True for a bonus word that the learner has not unlocked. */
  isLocked: (word: Word) => boolean;
}
