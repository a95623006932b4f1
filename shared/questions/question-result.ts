import { z } from 'zod';

import { compareStrings, compareValues } from '@/shared/sync/compare-values';
import { timestampSchema } from '@/shared/time/timestamp';

/** The outcome of the latest answer to one question of the bank. */
export const questionResultSchema = z.object({
  questionId: z.string().regex(/^[a-z0-9-]{1,64}$/),
  isCorrect: z.boolean(),
  answeredAt: timestampSchema,
});
export type QuestionResult = z.infer<typeof questionResultSchema>;

/** Returns the later result. */
export function mergeQuestionResults(left: QuestionResult, right: QuestionResult): QuestionResult {
  const comparison =
    compareStrings(left.answeredAt, right.answeredAt) || compareValues(left, right);
  return comparison >= 0 ? left : right;
}
