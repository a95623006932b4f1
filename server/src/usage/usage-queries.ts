import { and, eq, gt, isNull, or } from 'drizzle-orm';

import { DAILY_AI_LIMITS, type Usage } from '@/shared/assistant/ai-protocol';
import { MILLISECONDS_PER_DAY, toUtcDate } from '@/shared/time/local-date';
import { toTimestamp } from '@/shared/time/timestamp';

import type { QueryExecutor } from '../database/database';
import { aiCalls } from '../database/schema';
import { selectEntitlements } from '../entitlements/entitlement-queries';

export async function selectTier(
  executor: QueryExecutor,
  userId: string,
): Promise<keyof typeof DAILY_AI_LIMITS> {
  const entitlements = await selectEntitlements(executor, userId);
  return entitlements.some(({ kind, active }) => kind === 'ai_plus' && active) ? 'aiPlus' : 'free';
}

/** Counts the user's completed and reserved calls on the UTC day of `now`. */
export async function selectUsage(
  executor: QueryExecutor,
  userId: string,
  now: number,
): Promise<Omit<Usage, 'serviceNames'>> {
  const date = toUtcDate(now);
  const isCounted = or(isNull(aiCalls.reservedUntil), gt(aiCalls.reservedUntil, new Date(now)));
  return {
    aiCalls: await executor.$count(
      aiCalls,
      and(eq(aiCalls.userId, userId), eq(aiCalls.date, date), isCounted),
    ),
    dailyLimit: DAILY_AI_LIMITS[await selectTier(executor, userId)],
    resetsAt: toTimestamp(Date.parse(date) + MILLISECONDS_PER_DAY),
  };
}
