import { z } from 'zod';

import type { LocalDate } from '@/shared/time/local-date';
import type { Timestamp } from '@/shared/time/timestamp';

/** The `review` field that version 1.0 wrote into progress. A replay of the review log starts from it. */
export const initialReviewStateSchema = z.object({
  /** The FSRS memory state. `stability` is the number of days in which recall falls to 90%. */
  stability: z.number().min(0.001).max(36_500),
  difficulty: z.number().min(1).max(10),
  lastReviewDate: z.iso.date(),
  /** Equals `lastReviewDate` after a miss. */
  dueDate: z.iso.date(),
  missCount: z.int().nonnegative(),
});
export type InitialReviewState = z.infer<typeof initialReviewStateSchema>;

/** The scheduling state of one word. Its dates are in the learner's time zone. */
export interface ReviewState extends InitialReviewState {
  /** When the word was first recalled or known. `null` until then, and missing if that was in version 1.0. */
  firstRecallDate?: LocalDate | null;
  /** The `reviewedAt` of the last review. */
  lastReviewedAt?: Timestamp;
  /** The `isDateUncertain` of the last review. */
  isDateUncertain?: true;
  /** The stability before the reviews of `lastReviewDate`, if the word was started earlier. */
  priorStability?: number;
}
