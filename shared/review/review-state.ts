import { z } from 'zod';

/** The scheduling state of one word. Its dates are in the learner's time zone. */
export const reviewStateSchema = z.object({
  /** The FSRS memory state. `stability` is the number of days in which recall falls to 90%. */
  stability: z.number().min(0.001).max(36_500),
  difficulty: z.number().min(1).max(10),
  lastReviewDate: z.iso.date(),
  /** Equals `lastReviewDate` after a miss. */
  dueDate: z.iso.date(),
  missCount: z.int().nonnegative(),
});
export type ReviewState = z.infer<typeof reviewStateSchema>;
