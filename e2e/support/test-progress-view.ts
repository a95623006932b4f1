import type { ProgressView } from '@/shared/progress/progress-view';
import { EMPTY_PROGRESS_FIELDS, type ProgressFields } from '@/shared/progress/word-progress';

import { createProgress } from './test-records';

/** Creates a view in which each word's `review` field is its review state, and bonus words are locked. */
export function createProgressView(
  fieldsByWordId: Record<string, Partial<ProgressFields>> = {},
): ProgressView {
  const records = Object.entries(fieldsByWordId).map(([id, fields]) => createProgress(id, fields));
  const recordsById = new Map(records.map((record) => [record.wordId, record]));
  return {
    getProgress: (wordId) => recordsById.get(wordId) ?? EMPTY_PROGRESS_FIELDS,
    listProgress: () => records,
    getReviewState: (wordId) => recordsById.get(wordId)?.review ?? null,
    listReviewStates: () =>
      records.flatMap(({ wordId, review }) => (review ? { ...review, wordId } : [])),
    isLocked: (word) => word.isBonus,
  };
}
