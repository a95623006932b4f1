import { fsrs, Rating } from 'ts-fsrs';

import { addDays, countDaysBetween, type LocalDate } from '@/shared/time/local-date';

import type { ReviewState } from './review-state';

const MASTERY_INTERVAL_DAYS = 21;

const scheduler = fsrs({ maximum_interval: 365 });

/** Never negative, although a flight west can move `date` before the last review. */
function countElapsedDays(review: ReviewState, date: LocalDate): number {
  return Math.max(0, countDaysBetween(review.lastReviewDate, date));
}

/** Returns the state after an answer on `today`. `previous` is `null` for a new word. */
export function scheduleReview(
  previous: ReviewState | null,
  isCorrect: boolean,
  today: LocalDate,
): ReviewState {
  const elapsedDays = previous ? countElapsedDays(previous, today) : 0;
  const rating = isCorrect ? Rating.Good : Rating.Again;
  const { stability, difficulty } = scheduler.next_state(previous, elapsedDays, rating);
  return {
    stability,
    difficulty,
    lastReviewDate: today,
    dueDate: isCorrect ? addDays(today, scheduler.next_interval(stability, elapsedDays)) : today,
    missCount: (previous?.missCount ?? 0) + Number(!isCorrect),
  };
}

export function hasMasteryInterval({ lastReviewDate, dueDate }: ReviewState): boolean {
  return countDaysBetween(lastReviewDate, dueDate) >= MASTERY_INTERVAL_DAYS;
}

/** Returns the probability of recalling the word on `date` with no further review. */
export function predictRecall(review: ReviewState, date: LocalDate): number {
  return scheduler.forgetting_curve(countElapsedDays(review, date), review.stability);
}

/** Grows as `predictRecall` falls, and is much cheaper to compute for sorting. */
export function getDecayRatio(review: ReviewState, date: LocalDate): number {
  return countElapsedDays(review, date) / review.stability;
}
