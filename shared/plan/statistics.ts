import type { Word } from '@/shared/catalog/word-schema';
import { isReviewDue, predictRecall } from '@/shared/review/scheduler';
import { addDays, type LocalDate } from '@/shared/time/local-date';

import type { StartedWord } from './plan-context';

const FORECAST_DAY_COUNT = 7;
const MOST_MISSED_WORD_COUNT = 10;

/** Returns the expected number of `startedWords` that the learner would recall on `date`. */
export function sumExpectedRecall(startedWords: StartedWord[], date: LocalDate): number {
  return startedWords.reduce((sum, { review }) => sum + predictRecall(review, date), 0);
}

/** Counts the words that come due on each of the next days. Today's count includes overdue words. */
export function forecastReviews(
  startedWords: StartedWord[],
  today: LocalDate,
): { date: LocalDate; dueCount: number }[] {
  const dueDates = startedWords.map(({ review }) =>
    isReviewDue(review, today) ? today : review.dueDate,
  );
  return Array.from({ length: FORECAST_DAY_COUNT }, (_, dayIndex) => {
    const date = addDays(today, dayIndex);
    return { date, dueCount: dueDates.filter((dueDate) => dueDate === date).length };
  });
}

export function listMostMissedWords(startedWords: StartedWord[]): Word[] {
  return startedWords
    .filter(({ review }) => review.missCount > 0)
    .sort(
      (left, right) =>
        right.review.missCount - left.review.missCount ||
        left.review.stability - right.review.stability,
    )
    .slice(0, MOST_MISSED_WORD_COUNT)
    .map(({ word }) => word);
}
