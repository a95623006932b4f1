import { createReview } from '@/e2e/support/test-records';
import { toTimestamp } from '@/shared/time/timestamp';

import { backdateReviews } from './backdate-reviews';
import { isReviewActive, type Review } from './review';

const NOW = toTimestamp(100);

function createReviewAt(timeMs: number): Review {
  return createReview('recall', '1970-01-01', { reviewedAt: toTimestamp(timeMs) });
}

it('leaves earlier reviews unchanged', () => {
  const reviews = [10, 99].map(createReviewAt);

  expect(backdateReviews(reviews, NOW)).toEqual(reviews);
});

it('gives future reviews distinct times before now, in their order', () => {
  const reviews = [10, 99, 500, 900].map(createReviewAt);

  const backdated = backdateReviews([...reviews].reverse(), NOW);

  expect(backdated.map(({ id }) => id)).toEqual(reviews.map(({ id }) => id));
  expect(backdated.map(({ reviewedAt }) => Date.parse(reviewedAt))).toEqual([10, 97, 98, 99]);
});

it('does not change which reviews a reset drops', () => {
  const backdated = backdateReviews([500, 900].map(createReviewAt), NOW);

  expect(backdated.map((review) => isReviewActive(review, toTimestamp(700)))).toEqual([
    false,
    true,
  ]);
});
