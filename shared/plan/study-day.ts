import { z } from 'zod';

import { uuidSchema } from '@/shared/api/uuid';
import { compareValues } from '@/shared/sync/compare-values';
import { createTextSchema } from '@/shared/text/text-schema';

/** Version 1.0 counted cards instead of time. */
const V1_CARD_DURATION_MS = 10_000;

/** `credit` sums the credit of each answer, which is from 0 to 1. */
const formatCountSchema = z.object({
  answerCount: z.int().nonnegative(),
  credit: z.number().nonnegative(),
});

/** The answers that one app process recorded on one local date. No other process writes it. */
export const studyDaySchema = z.object({
  id: uuidSchema,
  date: z.iso.date(),
  utcOffsetMinutes: z.int().min(-1440).max(1440),
  answerCount: z.int().nonnegative(),
  /** Those of the answers that were given in the daily plan. */
  planCardCount: z.int().nonnegative(),
  /** The active time in the daily plan. Read it with `getPlanMs`. */
  planMs: z.int().nonnegative().optional(),
  /** The questions that were answered, by `QuestionFormat`. */
  formatCounts: z.record(createTextSchema(64), formatCountSchema).optional(),
  /** Increases at each change, including an undo that lowers the counts. */
  version: z.int().nonnegative(),
});
export type StudyDay = z.infer<typeof studyDaySchema>;

export function getPlanMs({ planMs, planCardCount }: StudyDay): number {
  return planMs ?? planCardCount * V1_CARD_DURATION_MS;
}

export function mergeStudyDays(left: StudyDay, right: StudyDay): StudyDay {
  const comparison = left.version - right.version || compareValues(left, right);
  return comparison >= 0 ? left : right;
}
