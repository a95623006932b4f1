import { pick } from 'es-toolkit/object/pick';

import type { ProgressFields } from '@/shared/progress/word-progress';
import { hasMasteryInterval } from '@/shared/review/scheduler';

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
  return (wordId, isCorrect, source, planCardCount = 0) =>
    database.runTransaction(() => {
      const previous = progress.getState().getProgress(wordId);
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
      const changedFields = Object.keys(changes) as (keyof ProgressFields)[];
      // A mark with the review's own timestamp follows from its interval. See `clearDisprovedMastery`.
      const changedAt = source === 'plan' ? reviewedAt : clock.issueTimestamp();
      if (changedFields.length > 0) progress.changeManyWords([[wordId, changes]], changedAt);

      return () =>
        database.runTransaction(() => {
          undoReview();
          removeAnswer();
          if (changedFields.length > 0)
            progress.changeProgress(wordId, pick(previous, changedFields));
        });
    });
}
