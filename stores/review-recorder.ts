import type { Services } from '@/services/services';
import type { ProgressFields } from '@/shared/progress/word-progress';
import { hasMasteryInterval, scheduleReview } from '@/shared/review/scheduler';
import { toLocalDate } from '@/shared/time/local-date';

import type { ChangeClock } from './change-clock';
import type { ProgressStore } from './progress-store';
import type { StudyDayStore } from './study-day-store';

/** In `flashcards` the answer sets `mastered`, in `plan` the interval does, and `quiz` leaves it. */
type ReviewSource = 'flashcards' | 'plan' | 'quiz';

/** Records an answer, and returns a function that undoes it with a new change. */
export type ReviewRecorder = (
  wordId: string,
  isCorrect: boolean,
  source: ReviewSource,
  /** The cards of today's plan that the answer uses. */
  planCardCount?: number,
) => () => void;

export function createReviewRecorder(
  { getCurrentTime }: Services,
  clock: ChangeClock,
  progress: ProgressStore,
  studyDays: StudyDayStore,
): ReviewRecorder {
  return (wordId, isCorrect, source, planCardCount = 0) => {
    const previous = progress.getState().getProgress(wordId);
    const review = scheduleReview(previous.review, isCorrect, toLocalDate(getCurrentTime()));

    const changes: Partial<ProgressFields> = { review };
    if (!previous.seenAt) changes.seenAt = clock.issueTimestamp();
    if (source === 'flashcards') changes.mastered = isCorrect;
    if (source === 'plan' && (!isCorrect || hasMasteryInterval(review)))
      changes.mastered = isCorrect;

    progress.changeProgress(wordId, changes);
    const removeAnswer = studyDays.addAnswer(planCardCount);

    return () => {
      const changedFields = Object.keys(changes) as (keyof ProgressFields)[];
      progress.changeProgress(
        wordId,
        Object.fromEntries(changedFields.map((field) => [field, previous[field]])),
      );
      removeAnswer();
    };
  };
}
