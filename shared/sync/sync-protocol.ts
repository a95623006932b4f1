import { z } from 'zod';

import { aiQuerySchema } from '@/shared/assistant/ai-query';
import { studyDaySchema } from '@/shared/plan/study-day';
import { resetsSchema } from '@/shared/progress/resets';
import { wordProgressSchema } from '@/shared/progress/word-progress';
import { quizSessionSchema } from '@/shared/quiz/quiz-session';
import { settingsSchema } from '@/shared/settings/settings';
import { timestampSchema } from '@/shared/time/timestamp';

/** The most records in one push, and in one page of a pull. */
export const MAX_RECORDS_PER_REQUEST = 1000;

const changeSetSchema = z.object({
  progress: z.array(wordProgressSchema).default([]),
  quizSessions: z.array(quizSessionSchema).default([]),
  studyDays: z.array(studyDaySchema).default([]),
  settings: settingsSchema.nullish(),
  resets: resetsSchema.nullish(),
});
export type ChangeSet = z.infer<typeof changeSetSchema>;

/** Counts the records before it validates them, so that an oversized request is refused quickly. */
export const pushRequestSchema = z
  .looseObject({})
  .superRefine((body, context) => {
    let recordCount = 0;
    for (const field of Object.keys(changeSetSchema.shape)) {
      const value = body[field];
      recordCount += Array.isArray(value) ? value.length : 0;
      if (recordCount > MAX_RECORDS_PER_REQUEST) {
        const message = `A request holds at most ${MAX_RECORDS_PER_REQUEST} records, got ${recordCount}`;
        return context.addIssue({ code: 'custom', path: [field], message });
      }
    }
  })
  .pipe(changeSetSchema);

export const pushResponseSchema = z.object({ serverTime: timestampSchema });

export const pullQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{0,15}$/)
    .default('')
    .transform(Number),
});

export const pullResponseSchema = z.object({
  progress: z.array(wordProgressSchema),
  quizSessions: z.array(quizSessionSchema),
  studyDays: z.array(studyDaySchema),
  aiQueries: z.array(aiQuerySchema),
  settings: settingsSchema.nullable(),
  resets: resetsSchema,
  historyClearedAt: timestampSchema.nullable(),
  cursor: z.string(),
  hasMore: z.boolean(),
  serverTime: timestampSchema,
});
export type PullResponse = z.infer<typeof pullResponseSchema>;

export const clearHistoryQuerySchema = z.object({
  createdBefore: z.preprocess((value) => value || undefined, timestampSchema.optional()),
});
