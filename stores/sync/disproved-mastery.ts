import type { ProgressView } from '@/shared/progress/progress-view';
import type { WordProgress } from '@/shared/progress/word-progress';
import type { ReviewState } from '@/shared/review/review-state';
import { hasMasteryInterval } from '@/shared/review/scheduler';
import type { LearnerStores } from '@/stores/learner-stores';

/** The plan's mark has the timestamp of the review that earned it. A learner's own mark has its own. */
function isMasteredByPlan(record: WordProgress, state: ReviewState): boolean {
  return record.mastered && record.fieldUpdatedAt.mastered === state.lastReviewedAt;
}

function hasNewMissEndedMastery(previousState: ReviewState, state: ReviewState): boolean {
  const hasNewMiss = state.missCount > previousState.missCount;
  return hasNewMiss && hasMasteryInterval(previousState) && !hasMasteryInterval(state);
}

/**
 * A pull can bring a miss that the device did not have when its plan mastered a word. Clears that mark
 * on those of `wordIds` whose interval is now too short. `previousProgress` is from before the pull.
 */
export function clearDisprovedMastery(
  { collections, progress }: LearnerStores,
  previousProgress: ProgressView,
  wordIds: string[],
): void {
  const disprovedWordIds = wordIds.filter((wordId) => {
    const record = collections.progress.getState().records.get(wordId);
    const previousState = previousProgress.getReviewState(wordId);
    const state = progress.getState().getReviewState(wordId);
    if (!record || !previousState || !state) return false;
    return isMasteredByPlan(record, state) && hasNewMissEndedMastery(previousState, state);
  });
  progress.changeManyWords(disprovedWordIds.map((wordId) => [wordId, { mastered: false }]));
}
