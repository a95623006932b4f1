import type { Services } from '@/services/services';
import { CARDS_PER_NEW_WORD } from '@/shared/plan/daily-plan';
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
) => () => void;

export function createReviewRecorder(
  { getCurrentTime }: Services,
  clock: ChangeClock,
  progress: ProgressStore,
  studyDays: StudyDayStore,
): ReviewRecorder {
  return (wordId, isCorrect, source) => {
    const previous = progress.getState().getProgress(wordId);
    const review = scheduleReview(previous.review, isCorrect, toLocalDate(getCurrentTime()));

    const changes: Partial<ProgressFields> = { review };
    if (!previous.seenAt) changes.seenAt = clock.issueTimestamp();
    if (source === 'flashcards') changes.mastered = isCorrect;
    if (source === 'plan' && (!isCorrect || hasMasteryInterval(review)))
      changes.mastered = isCorrect;

    progress.changeProgress(wordId, changes);
    // A new word that is known at once still uses its planned cards, so the day ends with its session.
    const planCardCount = isCorrect && !previous.review ? CARDS_PER_NEW_WORD : 1;
    const removeAnswer = studyDays.addAnswer(source === 'plan' ? planCardCount : 0);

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
