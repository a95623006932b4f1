import type { Word } from '@/shared/catalog/word-schema';

import type { ProgressFields } from './word-progress';

/** Read access to a learner's progress, with resets applied. */
export interface ProgressView {
  getProgress: (wordId: string) => ProgressFields;
  /** True for a bonus word that the learner has not unlocked. */
  isLocked: (word: Word) => boolean;
}
