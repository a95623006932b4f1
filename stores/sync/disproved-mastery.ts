import type { ProgressView } from '@/shared/progress/progress-view';
import { hasMasteryInterval } from '@/shared/review/scheduler';
import type { LearnerStores } from '@/stores/learner-stores';

/**
 * The plan masters a word whose interval is long enough. Clears that mark on those of `wordIds` where an
 * earlier miss, which `previousView` lacked, has shortened the interval. The learner's own marks stay.
 */
export function clearDisprovedMastery(
  { collections, progress }: LearnerStores,
  previousView: ProgressView,
  wordIds: string[],
): void {
  function isDisproved(wordId: string): boolean {
    const record = collections.progress.getState().records.get(wordId);
    const previousState = previousView.getReviewState(wordId);
    const state = progress.getState().getReviewState(wordId);
    if (!record?.mastered || !previousState || !state) return false;
    const isMarkFromPlan = record.fieldUpdatedAt.mastered === state.lastReviewedAt;
    const hasNewMiss = state.missCount > previousState.missCount;
    const isIntervalLost = hasMasteryInterval(previousState) && !hasMasteryInterval(state);
    return isMarkFromPlan && hasNewMiss && isIntervalLost;
  }

  const disprovedWordIds = wordIds.filter(isDisproved);
  progress.changeManyWords(disprovedWordIds.map((wordId) => [wordId, { mastered: false }]));
}
