import { z } from 'zod';

import { errorResponseSchema } from '@/shared/api/api-error';
import { uuidSchema } from '@/shared/api/uuid';
import { examCodeSchema } from '@/shared/catalog/exams';
import { wordIdSchema } from '@/shared/catalog/word-id';
import { MAX_QUESTION_COUNT, MIN_SOURCE_WORD_COUNT } from '@/shared/quiz/quiz-limits';
import { QUIZ_SOURCES } from '@/shared/quiz/quiz-session';
import { createTextSchema } from '@/shared/text/text-schema';
import { timestampSchema } from '@/shared/time/timestamp';

import { aiQuerySchema } from './ai-query';
import { providerSchema, voiceSchema } from './providers';
import { requestWordsSchema } from './request-words';

export const MAX_PROMPT_LENGTH = 4000;
export const MAX_SPEECH_CHUNK_LENGTH = 4000;
export const DAILY_AI_LIMITS = { free: 20, aiPlus: 200 };

export const askRequestSchema = z.object({
  /** A request that repeats an `id` is answered from storage and counts once. */
  id: uuidSchema.nullish(),
  provider: providerSchema,
  prompt: createTextSchema(MAX_PROMPT_LENGTH).regex(/\S/, 'Must not be blank'),
  wordId: wordIdSchema.nullish(),
  customWords: requestWordsSchema,
  previousQueryId: uuidSchema.nullish(),
});
export type AskRequest = z.infer<typeof askRequestSchema>;

/** The data of a server-sent event: any number of `text` events, then one `query` or `error`. */
export const answerEventSchema = z.union([
  z.object({ text: z.string() }),
  z.object({ query: aiQuerySchema }),
  errorResponseSchema,
]);
export type AnswerEvent = z.infer<typeof answerEventSchema>;

export const quizRequestSchema = z.object({
  id: uuidSchema.nullish(),
  provider: providerSchema,
  source: z.enum(QUIZ_SOURCES),
  wordIds: z
    .array(wordIdSchema)
    .min(MIN_SOURCE_WORD_COUNT)
    .max(MAX_QUESTION_COUNT)
    .refine((wordIds) => new Set(wordIds).size === wordIds.length, 'Must not repeat an ID'),
  customWords: requestWordsSchema,
  /** The exam whose question style to follow. */
  exam: examCodeSchema.nullish(),
});
export type QuizRequest = z.infer<typeof quizRequestSchema>;

export const speakRequestSchema = z.object({
  queryId: uuidSchema,
  voice: voiceSchema,
  text: createTextSchema(MAX_SPEECH_CHUNK_LENGTH).trim().min(1),
});
export type SpeakRequest = z.infer<typeof speakRequestSchema>;

export const usageSchema = z.object({
  aiCalls: z.int(),
  dailyLimit: z.int(),
  resetsAt: timestampSchema,
  /** The operators of the configured AI services, for the consent sheet. */
  serviceNames: z.array(z.string()),
});
export type Usage = z.infer<typeof usageSchema>;
