import { compareStrings } from '@/shared/sync/compare-values';
import { getPreviousTimestamp, type Timestamp } from '@/shared/time/timestamp';

import type { Review } from './review';

/** A reset is compared with `mergedAt`, so keeping the original time there keeps the reset's effect. */
function changeReviewTime(review: Review, reviewedAt: Timestamp): Review {
  return { ...review, reviewedAt, mergedAt: review.mergedAt ?? review.reviewedAt };
}

/**
 * Gives the reviews at or after `now` consecutive timestamps just before it, and returns all `reviews`
 * oldest first. The timestamps must differ, because a replay orders a word's reviews by `reviewedAt`.
 */
export function backdateReviews(reviews: readonly Review[], now: Timestamp): Review[] {
  const newestFirst = [...reviews].sort((left, right) =>
    compareStrings(right.reviewedAt, left.reviewedAt),
  );
  const results: Review[] = [];
  let upperBound = now;
  for (const review of newestFirst) {
    if (review.reviewedAt < upperBound) {
      results.push(review);
    } else {
      upperBound = getPreviousTimestamp(upperBound);
      results.push(changeReviewTime(review, upperBound));
    }
  }
  return results.reverse();
}
