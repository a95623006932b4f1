import { hasMasteryInterval } from '@/shared/review/scheduler';
import type { Timestamp } from '@/shared/time/timestamp';

import type { LearnerContext } from './learner-context';
import type { ProgressChanges, ProgressStore } from './progress-store';
import type { ReviewStore } from './review-store';
import type { StudyDayStore } from './study-day-store';

/** In `flashcards` the answer sets `mastered`, in `plan` the interval does, and `quiz` leaves it. */
type ReviewSource = 'flashcards' | 'plan' | 'quiz';

/** Records an answer in one transaction, and returns a function that undoes it in another. */
export type ReviewRecorder = (
  wordId: string,
  isCorrect: boolean,
  source: ReviewSource,
  /** The cards of today's plan that the answer uses. */
  planCardCount?: number,
) => () => void;

export function createReviewRecorder(
  { database, clock }: LearnerContext,
  reviews: ReviewStore,
  progress: ProgressStore,
  studyDays: StudyDayStore,
): ReviewRecorder {
  const getLastReviewedAt = (wordId: string): Timestamp | null =>
    progress.getState().getReviewState(wordId)?.lastReviewedAt ?? null;

  function saveChanges(wordId: string, changes: ProgressChanges, changedAt?: Timestamp): void {
    if (Object.keys(changes).length > 0) progress.changeManyWords([[wordId, changes]], changedAt);
  }

  return (wordId, isCorrect, source, planCardCount = 0) =>
    database.runTransaction(() => {
      const previous = progress.getState().getProgress(wordId);
      const previousReviewedAt = getLastReviewedAt(wordId);
      const previousVisitCount = progress.getVisitCount(wordId);
      const { reviewedAt, state, undoReview } = reviews.addReview(
        wordId,
        isCorrect ? 'recall' : 'miss',
      );
      const removeAnswer = studyDays.addAnswer(planCardCount);

      const changes: ProgressChanges = {};
      if (!previous.seenAt) changes.seenAt = reviewedAt;
      if (source === 'flashcards') changes.mastered = isCorrect;
      if (source === 'plan' && (!isCorrect || hasMasteryInterval(state)))
        changes.mastered = isCorrect;
      // A mark with the review's own timestamp follows from its interval. See `clearDisprovedMastery`.
      saveChanges(wordId, changes, source === 'plan' ? reviewedAt : clock.issueTimestamp());

      /** Reverts the fields that are still as the answer left them. A later visit or review keeps `seenAt`. */
      function revertChanges(): void {
        const current = progress.getState().getProgress(wordId);
        const isSeenAgain =
          progress.getVisitCount(wordId) > previousVisitCount ||
          getLastReviewedAt(wordId) !== previousReviewedAt;
        const reverted: ProgressChanges = {};
        if (current.mastered === changes.mastered) reverted.mastered = previous.mastered;
        if (current.seenAt === changes.seenAt && !isSeenAgain) reverted.seenAt = previous.seenAt;
        saveChanges(wordId, reverted);
      }

      return () =>
        database.runTransaction(() => {
          undoReview();
          removeAnswer();
          revertChanges();
        });
    });
}
