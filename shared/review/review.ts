import MurmurHash3 from 'imurmurhash';
import { z } from 'zod';

import { uuidSchema } from '@/shared/api/uuid';
import { wordIdSchema } from '@/shared/catalog/word-id';
import { compareStrings, compareValues } from '@/shared/sync/compare-values';
import type { TimestampMapper } from '@/shared/sync/field-merge';
import { timestampSchema, type Timestamp } from '@/shared/time/timestamp';

/** `known`: the learner knew the word before studying it. */
export const REVIEW_RATINGS = ['known', 'miss', 'recall'] as const;
export type ReviewRating = (typeof REVIEW_RATINGS)[number];

/** One entry of the review log. */
export const reviewSchema = z.object({
  id: uuidSchema,
  wordId: wordIdSchema,
  /** Increases with each change on a device, even if its clock is set back. */
  reviewedAt: timestampSchema,
  /** The date on the corrected clock, in the learner's time zone. */
  localDate: z.iso.date(),
  /** Set if the clock was known to be wrong, so that the true date can be later than `localDate`. */
  isDateUncertain: z.literal(true).optional(),
  rating: z.enum(REVIEW_RATINGS),
  isUndone: z.boolean().default(false),
  /** When a guest's or a backdated review was added to the account. A reset compares with this. */
  mergedAt: timestampSchema.optional(),
});
export type Review = z.infer<typeof reviewSchema>;

/** Two copies differ only if one was undone, or had a future timestamp clamped. */
export function mergeReviews(left: Review, right: Review): Review {
  const isUndone = left.isUndone || right.isUndone;
  const comparison =
    compareStrings(left.reviewedAt, right.reviewedAt) ||
    compareValues({ ...left, isUndone }, { ...right, isUndone });
  return { ...(comparison <= 0 ? left : right), isUndone };
}

/** The copy's ID is a hash of `review.id` and `wordId`, so the copies of two devices merge into one. */
export function copyReview(review: Review, wordId: string): Review {
  const id = [1, 2, 3, 4]
    .map((seed) => MurmurHash3(`${review.id}/${wordId}`, seed).result())
    .map((hash) => hash.toString(16).padStart(8, '0'))
    .join('')
    .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  return { ...review, id, wordId };
}

export function mapReviewTimestamps(review: Review, mapTimestamp: TimestampMapper): Review {
  const mapped = { ...review, reviewedAt: mapTimestamp(review.reviewedAt) };
  return review.mergedAt ? { ...mapped, mergedAt: mapTimestamp(review.mergedAt) } : mapped;
}

/** False if `review` is undone, or was in the log when the schedule was reset at `resetAt`. */
export function isReviewActive(review: Review, resetAt: Timestamp = ''): boolean {
  return !review.isUndone && (review.mergedAt ?? review.reviewedAt) > resetAt;
}
