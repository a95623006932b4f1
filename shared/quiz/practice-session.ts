import { dequal } from 'dequal/lite';
import { z } from 'zod';

import { uuidSchema } from '@/shared/api/uuid';
import { answerSchema, questionSchema } from '@/shared/questions/question';
import { compareStrings, compareValues } from '@/shared/sync/compare-values';
import type { TimestampMapper } from '@/shared/sync/field-merge';
import {
  getEarlierTimestamp,
  getLaterTimestamp,
  timestampSchema,
  type Timestamp,
} from '@/shared/time/timestamp';

import { MAX_QUESTION_COUNT } from './quiz-limits';

export const PRACTICE_MODES = ['exam', 'drill', 'timed'] as const;
export type PracticeMode = (typeof PRACTICE_MODES)[number];

const quizItemSchema = z.object({
  /** A copy, so that the session outlives a change to the bank or to a custom word. */
  question: questionSchema,
  answer: answerSchema.nullable(),
  /** When `answer` last changed. In a timed set it can change back to `null`. */
  answeredAt: timestampSchema.nullable(),
  /** How long the question was on screen and open to an answer. */
  elapsedMs: z.int().min(0),
});
export type QuizItem = z.infer<typeof quizItemSchema>;

export const practiceSessionSchema = z
  .object({
    id: uuidSchema,
    mode: z.enum(PRACTICE_MODES),
    timeLimitMs: z.int().positive().nullable(),
    createdAt: timestampSchema,
    completedAt: timestampSchema.nullable(),
    items: z.array(quizItemSchema).min(1).max(MAX_QUESTION_COUNT),
  })
  .refine(({ mode, timeLimitMs }) => (mode === 'timed') === (timeLimitMs !== null), {
    path: ['timeLimitMs'],
    error: 'Must be a number if mode is "timed", and null otherwise',
  });
export type PracticeSession = z.infer<typeof practiceSessionSchema>;

/** Replaces the items. An untimed session is completed by its last answer. */
export function replaceItems(session: PracticeSession, items: QuizItem[]): PracticeSession {
  if (session.mode === 'timed') return { ...session, items };
  const timestamps = items.flatMap(({ answeredAt }) => answeredAt ?? []);
  const isCompleted = timestamps.length === items.length;
  return {
    ...session,
    items,
    completedAt: isCompleted ? timestamps.reduce(getLaterTimestamp) : null,
  };
}

/** Positive if `left` is earlier. Any timestamp is earlier than `null`. */
function compareByEarliest(left: Timestamp | null, right: Timestamp | null): number {
  return left && right ? compareStrings(right, left) : Number(!right) - Number(!left);
}

function mergeItems(left: QuizItem, right: QuizItem, mode: PracticeMode): QuizItem {
  const answerComparison =
    mode === 'timed'
      ? compareStrings(left.answeredAt ?? '', right.answeredAt ?? '')
      : compareByEarliest(left.answeredAt, right.answeredAt);
  const comparison =
    answerComparison ||
    Number(right.question.format === 'dictation') - Number(left.question.format === 'dictation') ||
    compareValues([left.answer, left.question], [right.answer, right.question]);
  return {
    ...(comparison >= 0 ? left : right),
    elapsedMs: Math.max(left.elapsedMs, right.elapsedMs),
  };
}

/** The values that no device changes. Copies that differ in them cannot be merged by question. */
function listConstantFields({ mode, timeLimitMs, items }: PracticeSession): unknown[] {
  return [mode, timeLimitMs, items.length];
}

/**
 * Merges question by question: the first answer wins, or the last in a timed set, and a replacement
 * wins over an unanswered dictation. A timed set ends when its first copy was finished.
 */
export function mergePracticeSessions(
  left: PracticeSession,
  right: PracticeSession,
): PracticeSession {
  const comparison = compareValues(listConstantFields(left), listConstantFields(right));
  if (comparison !== 0) return comparison > 0 ? left : right;
  const { completedAt } = compareByEarliest(left.completedAt, right.completedAt) > 0 ? left : right;
  return replaceItems(
    { ...left, createdAt: getEarlierTimestamp(left.createdAt, right.createdAt), completedAt },
    left.items.map((item, index) => mergeItems(item, right.items[index] ?? item, left.mode)),
  );
}

/** Returns the items whose answer a merge adds to a timed set that only one of the copies has finished. */
export function listLateItems(left: PracticeSession, right: PracticeSession): QuizItem[] {
  if (left.mode !== 'timed' || Boolean(left.completedAt) === Boolean(right.completedAt)) return [];
  const finished = left.completedAt ? left : right;
  return mergePracticeSessions(left, right).items.filter(
    ({ answer }, index) => !dequal(answer, finished.items[index]?.answer),
  );
}

export function mapPracticeTimestamps(
  session: PracticeSession,
  mapTimestamp: TimestampMapper,
): PracticeSession {
  return {
    ...session,
    createdAt: mapTimestamp(session.createdAt),
    completedAt: session.completedAt && mapTimestamp(session.completedAt),
    items: session.items.map((item) => ({
      ...item,
      answeredAt: item.answeredAt && mapTimestamp(item.answeredAt),
    })),
  };
}
