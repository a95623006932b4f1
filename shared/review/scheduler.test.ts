import fc from 'fast-check';

import { createReview } from '@/e2e/support/test-records';
import { countDaysBetween } from '@/shared/time/local-date';

import type { Review } from './review';
import type { ReviewState } from './review-state';
import { isReviewDue, replayReviews } from './scheduler';

const TODAY = '2027-01-08';
const LAST_YEAR = '2026-01-08';
const NEXT_YEAR = '2028-01-08';

function replay(...reviews: Review[]): ReviewState {
  return replayReviews(null, reviews) as ReviewState;
}

function getIntervalDays({ lastReviewDate, dueDate }: ReviewState): number {
  return countDaysBetween(lastReviewDate, dueDate);
}

/** Creates recalls on `localDates` whose timestamps follow each other on `timestampDate`. */
function createRecalls(timestampDate: string, localDates: string[]): Review[] {
  return localDates.map((localDate, index) =>
    createReview('recall', localDate, { reviewedAt: `${timestampDate}T12:00:0${index}.000Z` }),
  );
}

it('makes a missed word due at once', () => {
  expect(replay(createReview('miss', TODAY))).toMatchObject({ dueDate: TODAY, missCount: 1 });
});

it('lengthens the interval after a recall on the due date', () => {
  const firstReview = createReview('recall', TODAY);
  const firstState = replay(firstReview);

  const secondState = replay(firstReview, createReview('recall', firstState.dueDate));

  expect(getIntervalDays(secondState)).toBeGreaterThan(2 * getIntervalDays(firstState));
});

it('returns the initial state for an empty log', () => {
  const initialState = replay(createReview('recall', TODAY));

  expect(replayReviews(initialState, [])).toBe(initialState);
});

it('gives the same state for every order of the log', () => {
  const log = [
    createReview('miss', '2027-01-01'),
    createReview('recall', '2027-01-01'),
    createReview('recall', '2027-01-03'),
    createReview('miss', TODAY),
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(log, { minLength: log.length }), (shuffledLog) => {
      expect(replay(...shuffledLog)).toEqual(replay(...log));
    }),
    { seed: 20_270_108 },
  );
});

describe('a wrong clock', () => {
  it.each([
    ['first', [LAST_YEAR, TODAY, TODAY]],
    ['second', [TODAY, LAST_YEAR, TODAY]],
    ['third', [TODAY, TODAY, LAST_YEAR]],
  ])('adds no interval if the %s of three answers is dated a year back', (_ordinal, localDates) => {
    const expectedState = replay(...createRecalls(TODAY, [TODAY, TODAY, TODAY]));

    const state = replay(...createRecalls(TODAY, localDates));

    expect(getIntervalDays(state)).toBe(getIntervalDays(expectedState));
  });

  it('makes a word due whose last review is dated a year ahead', () => {
    expect(isReviewDue(replay(createReview('recall', NEXT_YEAR)), TODAY)).toBe(true);
  });

  it('does not make a word due that was reviewed before a flight west', () => {
    expect(isReviewDue(replay(createReview('recall', '2027-01-09')), TODAY)).toBe(false);
  });

  it('gives no credit for a recall that is dated a year ahead', () => {
    const firstReview = createReview('recall', TODAY);

    const state = replay(firstReview, ...createRecalls(NEXT_YEAR, [NEXT_YEAR, TODAY]));

    expect(state.dueDate).toBe(replay(firstReview, createReview('recall', TODAY)).dueDate);
  });
});
