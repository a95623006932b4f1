import { fsrs, Rating } from 'ts-fsrs';

import { compareStrings } from '@/shared/sync/compare-values';
import {
  addDays,
  countDaysBetween,
  isFutureDate,
  toUtcDate,
  type LocalDate,
} from '@/shared/time/local-date';

import { REVIEW_RATINGS, type Review } from './review';
import type { ReviewState } from './review-state';

/** A word comes due when its predicted recall falls to this. */
export const TARGET_RECALL = 0.85;
const MASTERY_INTERVAL_DAYS = 21;
const KNOWN_INTERVAL_DAYS = 60;

const FSRS_GRADES = { known: Rating.Easy, miss: Rating.Again, recall: Rating.Good } as const;

const scheduler = fsrs({ request_retention: TARGET_RECALL, maximum_interval: 365 });
const KNOWN_STABILITY = KNOWN_INTERVAL_DAYS / scheduler.interval_modifier;

export type RatedReview = Pick<Review, 'rating' | 'localDate' | 'isDateUncertain' | 'reviewedAt'>;

/** Never negative, although a flight west can move `date` before the last review. */
function countElapsedDays(state: ReviewState, date: LocalDate): number {
  return Math.max(0, countDaysBetween(state.lastReviewDate, date));
}

/**
 * Like `countElapsedDays`, but allows for a last review that was made with the clock set back.
 * Its timestamp, which never goes back, is then later than its date, and `date` has caught up with it.
 */
function countTrustedDays(state: ReviewState, date: LocalDate): number {
  if (state.isDateUncertain) return 0;
  if (!state.lastReviewedAt) return countElapsedDays(state, date);
  const timestampDate = toUtcDate(Date.parse(state.lastReviewedAt));
  const wasClockSetBack =
    isFutureDate(timestampDate, state.lastReviewDate) && !isFutureDate(timestampDate, date);
  if (!wasClockSetBack) return countElapsedDays(state, date);
  // The local date of a timestamp is at most one day after its UTC date.
  return Math.max(0, countDaysBetween(timestampDate, date) - 1);
}

/** A recall that is dated after `date` proves no interval, so its gain in stability is discarded. */
function getTrustedStability(state: ReviewState, date: LocalDate): number {
  const { stability, priorStability = stability } = state;
  return isFutureDate(state.lastReviewDate, date) ? Math.min(stability, priorStability) : stability;
}

function getFirstRecallDate(
  previous: ReviewState | null,
  review: RatedReview,
): ReviewState['firstRecallDate'] {
  if (previous && previous.firstRecallDate !== null) return previous.firstRecallDate;
  return review.rating === 'miss' ? null : review.localDate;
}

/** Returns the state after one more review. `previous` is `null` for a new word. */
export function applyReview(previous: ReviewState | null, review: RatedReview): ReviewState {
  const { rating, localDate, reviewedAt } = review;
  const memory = previous && { ...previous, stability: getTrustedStability(previous, localDate) };
  const elapsedDays = previous ? countTrustedDays(previous, localDate) : 0;
  const next = scheduler.next_state(memory, elapsedDays, FSRS_GRADES[rating]);
  const stability = rating === 'known' && !previous ? KNOWN_STABILITY : next.stability;
  const intervalDays = rating === 'miss' ? 0 : scheduler.next_interval(stability, elapsedDays);
  return {
    stability,
    difficulty: next.difficulty,
    firstRecallDate: getFirstRecallDate(previous, review),
    lastReviewDate: localDate,
    dueDate: addDays(localDate, intervalDays),
    missCount: (previous?.missCount ?? 0) + Number(rating === 'miss'),
    lastReviewedAt: reviewedAt,
    isDateUncertain: review.isDateUncertain,
    priorStability: elapsedDays > 0 ? memory?.stability : previous?.priorStability,
  };
}

/** Clamped timestamps can be equal. A miss then precedes the recall of the same day. */
function compareReviews(left: RatedReview, right: RatedReview): number {
  return (
    compareStrings(left.reviewedAt, right.reviewedAt) ||
    compareStrings(left.localDate, right.localDate) ||
    REVIEW_RATINGS.indexOf(left.rating) - REVIEW_RATINGS.indexOf(right.rating)
  );
}

/** Returns the state after `reviews`, which can be in any order. */
export function replayReviews(
  initialState: ReviewState | null,
  reviews: readonly RatedReview[],
): ReviewState | null {
  return [...reviews].sort(compareReviews).reduce(applyReview, initialState);
}

/** A word whose last review is dated in the future is due, because its due date is wrong too. */
export function isReviewDue(state: ReviewState, today: LocalDate): boolean {
  return state.dueDate <= today || isFutureDate(state.lastReviewDate, today);
}

export function hasMasteryInterval({ lastReviewDate, dueDate }: ReviewState): boolean {
  return countDaysBetween(lastReviewDate, dueDate) >= MASTERY_INTERVAL_DAYS;
}

export function wasLastMissed({ dueDate, lastReviewDate }: ReviewState): boolean {
  return dueDate === lastReviewDate;
}

/** Returns the probability of recalling the word on `date` with no further review. A missed word has none. */
export function predictRecall(state: ReviewState, date: LocalDate): number {
  if (wasLastMissed(state)) return 0;
  return scheduler.forgetting_curve(countElapsedDays(state, date), state.stability);
}

/** Grows as `predictRecall` falls, and is much cheaper to compute for sorting. */
export function getDecayRatio(state: ReviewState, date: LocalDate): number {
  return countElapsedDays(state, date) / state.stability;
}
