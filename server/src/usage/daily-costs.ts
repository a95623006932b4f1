import { and, eq, lte, sql } from 'drizzle-orm';

import { ApiError } from '@/shared/api/api-error';

import { selectTier } from './usage-queries';
import type { QueryExecutor } from '../database/database';
import { dailyCosts } from '../database/schema';

export const DAILY_FAILED_CALL_LIMIT = 40;
export const DAILY_SPEECH_CHARACTER_LIMITS = { free: 60_000, aiPlus: 300_000 };

export interface UserDay {
  userId: string;
  /** The UTC day. */
  date: string;
}

const PRIMARY_KEY = [dailyCosts.userId, dailyCosts.date];

export async function selectFailedCallCount(
  executor: QueryExecutor,
  { userId, date }: UserDay,
): Promise<number> {
  const [row] = await executor
    .select()
    .from(dailyCosts)
    .where(and(eq(dailyCosts.userId, userId), eq(dailyCosts.date, date)));
  return row?.failedCallCount ?? 0;
}

export async function incrementFailedCallCount(
  executor: QueryExecutor,
  day: UserDay,
): Promise<void> {
  await executor
    .insert(dailyCosts)
    .values({ ...day, failedCallCount: 1 })
    .onConflictDoUpdate({
      target: PRIMARY_KEY,
      set: { failedCallCount: sql`${dailyCosts.failedCallCount} + 1` },
    });
}

/** Adds `characterCount` to the day's total, or throws a 429 error if that would exceed the limit. */
export async function addSpeechCharacterCount(
  executor: QueryExecutor,
  day: UserDay,
  characterCount: number,
): Promise<void> {
  const limit = DAILY_SPEECH_CHARACTER_LIMITS[await selectTier(executor, day.userId)];
  const newTotal = sql`${dailyCosts.speechCharacterCount} + ${characterCount}`;
  const { rowCount } = await executor
    .insert(dailyCosts)
    .values({ ...day, speechCharacterCount: characterCount })
    .onConflictDoUpdate({
      target: PRIMARY_KEY,
      set: { speechCharacterCount: newTotal },
      setWhere: lte(newTotal, limit),
    });
  if (rowCount === 0)
    throw new ApiError('speech_limit_reached', `At most ${limit} characters of speech a day`);
}
