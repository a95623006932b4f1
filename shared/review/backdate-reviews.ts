import { compareStrings } from '@/shared/sync/compare-values';
import { toTimestamp, type Timestamp } from '@/shared/time/timestamp';

import type { Review } from './review';

/**
 * Moves each `reviewedAt` at or after `now` to just before it, and returns the reviews oldest first.
 * Clamping would make them equal, and a replay would lose their order. Resets still see the original time.
 */
export function backdateReviews(reviews: readonly Review[], now: Timestamp): Review[] {
  let limit = now;
  return [...reviews]
    .sort((left, right) => compareStrings(right.reviewedAt, left.reviewedAt))
    .map((review) => {
      if (review.reviewedAt < limit) return review;
      limit = toTimestamp(Date.parse(limit) - 1);
      return { ...review, reviewedAt: limit, mergedAt: review.mergedAt ?? review.reviewedAt };
    })
    .reverse();
}
