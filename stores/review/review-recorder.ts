import { hasMasteryInterval } from '@/shared/review/scheduler';
import type { Timestamp } from '@/shared/time/timestamp';
import type { LearnerContext } from '@/stores/learner-context';
import type { StudyDayStore } from '@/stores/plan/study-day-store';
import type { ProgressChanges, ProgressStore } from '@/stores/progress/progress-store';

import type { ReviewStore } from './review-store';

/**
 * Every miss clears `mastered`. In `flashcards` and `classification` a correct answer sets it, and on an
 * unstarted word means that it was already known. In `plan` the interval sets it, and `quiz` never does.
 */
type ReviewSource = 'flashcards' | 'classification' | 'plan' | 'quiz';

/** Records an answer in one transaction, and returns a function that undoes it in another. */
export type ReviewRecorder = (
  wordId: string,
  isCorrect: boolean,
  source: ReviewSource,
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

  return (wordId, isCorrect, source) =>
    database.runTransaction(() => {
      const previous = progress.getState().getProgress(wordId);
      const previousReviewedAt = getLastReviewedAt(wordId);
      const previousVisitCount = progress.getVisitCount(wordId);
      const isSelfAssessed = source === 'flashcards' || source === 'classification';
      const passRating =
        isSelfAssessed && !progress.getState().getReviewState(wordId) ? 'known' : 'recall';
      const { reviewedAt, state, undoReview } = reviews.addReview(
        wordId,
        isCorrect ? passRating : 'miss',
      );
      const removeAnswer = studyDays.addAnswer(
        source === 'plan' || source === 'classification' ? 1 : 0,
      );

      const changes: ProgressChanges = {};
      if (!previous.seenAt) changes.seenAt = reviewedAt;
      if (!isCorrect || isSelfAssessed || (source === 'plan' && hasMasteryInterval(state)))
        changes.mastered = isCorrect;
      // A change with the review's own timestamp follows from the review, and is not the learner's choice.
      // See `clearDisprovedMastery` and `findReviewRequests`.
      saveChanges(
        wordId,
        changes,
        isSelfAssessed && isCorrect ? clock.issueTimestamp() : reviewedAt,
      );

      /** Reverts the fields that are still as the answer left them. A later visit or review keeps `seenAt`. */
      function revertChanges(): void {
        const current = progress.getState().getProgress(wordId);
        const isSeenAgain =
          progress.getVisitCount(wordId) > previousVisitCount ||
          getLastReviewedAt(wordId) !== previousReviewedAt;
        const reverted: ProgressChanges = {};
        if (current.mastered === changes.mastered) {
          reverted.mastered = previous.mastered;
          // `findReviewRequests` takes a mark that is written without `seenAt` for the learner's tap.
          reverted.seenAt = current.seenAt;
        }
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
