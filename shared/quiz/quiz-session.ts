import { z } from 'zod';

import { uuidSchema } from '@/shared/api/uuid';
import { providerSchema } from '@/shared/assistant/providers';
import { wordIdSchema } from '@/shared/catalog/word-id';
import { compareValues } from '@/shared/sync/compare-values';
import { createTextSchema } from '@/shared/text/text-schema';
import { EPOCH_TIMESTAMP, getLaterTimestamp, timestampSchema } from '@/shared/time/timestamp';

import { MAX_QUESTION_COUNT } from './quiz-limits';

const OPTION_COUNT = 4;

export const QUIZ_SOURCES = ['all', 'unmastered', 'favorites', 'bookmarked'] as const;
export type QuizSource = (typeof QUIZ_SOURCES)[number];

/** In the order in which a session can pass through them. A failed generation can be retried. */
const QUIZ_STATUSES = ['generating', 'failed', 'ready', 'in_progress', 'completed'] as const;

const optionIndexSchema = z
  .int()
  .min(0)
  .max(OPTION_COUNT - 1);
const countSchema = z.int().min(0).max(MAX_QUESTION_COUNT);

export const questionContentSchema = z.object({
  wordId: wordIdSchema,
  stem: createTextSchema(1000).trim().min(1),
  options: z.array(createTextSchema(200).trim().min(1)).length(OPTION_COUNT),
  correctIndex: optionIndexSchema,
  explanation: createTextSchema(1000).trim().min(1),
});
export type QuestionContent = z.infer<typeof questionContentSchema>;

const quizQuestionSchema = questionContentSchema.extend({
  sessionId: uuidSchema,
  index: countSchema,
  chosenIndex: optionIndexSchema.nullable().default(null),
  answeredAt: timestampSchema.nullable().default(null),
});
export type QuizQuestion = z.infer<typeof quizQuestionSchema>;

export const quizSessionSchema = z
  .object({
    id: uuidSchema,
    /** `null` for a practice that version 1.0 stored. */
    provider: providerSchema.nullable(),
    source: z.enum(QUIZ_SOURCES),
    questionCount: countSchema,
    status: z.enum(QUIZ_STATUSES),
    score: countSchema,
    createdAt: timestampSchema,
    completedAt: timestampSchema.nullable().default(null),
    /** The words to ask, which a retry of a failed generation sends again. */
    wordIds: z.array(wordIdSchema).max(MAX_QUESTION_COUNT).default([]),
    questions: z.array(quizQuestionSchema).max(MAX_QUESTION_COUNT).default([]),
  })
  .refine(({ score, questionCount }) => score <= questionCount, {
    path: ['score'],
    error: 'Must not exceed questionCount',
  });
export type QuizSession = z.infer<typeof quizSessionSchema>;

function countAnswers(session: QuizSession): number {
  return session.questions.filter((question) => question.chosenIndex !== null).length;
}

function getLastAnswerTime({ questions, completedAt }: QuizSession): number {
  const answerTimestamps = questions.flatMap((question) => question.answeredAt ?? []);
  return Date.parse(answerTimestamps.reduce(getLaterTimestamp, completedAt ?? EPOCH_TIMESTAMP));
}

/** Returns the copy with more answers; on a tie, the one whose last answer is earlier. */
export function mergeQuizSessions(left: QuizSession, right: QuizSession): QuizSession {
  const comparison =
    countAnswers(left) - countAnswers(right) ||
    QUIZ_STATUSES.indexOf(left.status) - QUIZ_STATUSES.indexOf(right.status) ||
    getLastAnswerTime(right) - getLastAnswerTime(left) ||
    compareValues(left, right);
  return comparison >= 0 ? left : right;
}
