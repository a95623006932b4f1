import { z } from 'zod';

import { uuidSchema } from '@/shared/api/uuid';
import { compareValues } from '@/shared/sync/compare-values';

/** The answers that one app process recorded on one local date. No other process writes it. */
export const studyDaySchema = z.object({
  id: uuidSchema,
  date: z.iso.date(),
  utcOffsetMinutes: z.int().min(-1440).max(1440),
  answerCount: z.int().nonnegative(),
  /** The cards of the daily plan that these answers have used. */
  planCardCount: z.int().nonnegative(),
  /** Increases at each change, including an undo that lowers the counts. */
  version: z.int().nonnegative(),
});
export type StudyDay = z.infer<typeof studyDaySchema>;

export function mergeStudyDays(left: StudyDay, right: StudyDay): StudyDay {
  const comparison = left.version - right.version || compareValues(left, right);
  return comparison >= 0 ? left : right;
}
