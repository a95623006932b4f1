import { and, eq, gt, isNotNull, isNull, or, type SQL } from 'drizzle-orm';

import { ApiError } from '@/shared/api/api-error';
import { DAILY_AI_LIMITS, type Usage } from '@/shared/assistant/ai-protocol';
import { MILLISECONDS_PER_DAY, toUtcDate } from '@/shared/time/local-date';
import { toTimestamp } from '@/shared/time/timestamp';

import type { QueryExecutor } from '../database/database';
import { aiCalls } from '../database/schema';
import { selectEntitlements } from '../entitlements/entitlement-queries';

/** Longer than any call takes on a running server. */
const RESERVATION_DURATION_MS = 60_000;

export interface AiCall {
  userId: string;
  callId: string;
  startTime: number;
}

function matchCall({ userId, callId }: AiCall): SQL | undefined {
  return and(eq(aiCalls.userId, userId), eq(aiCalls.callId, callId));
}

async function upsertCall(
  transaction: QueryExecutor,
  call: AiCall,
  reservedUntil: Date | null,
): Promise<void> {
  const columns = {
    userId: call.userId,
    callId: call.callId,
    date: toUtcDate(call.startTime),
    reservedUntil,
  };
  await transaction
    .insert(aiCalls)
    .values(columns)
    .onConflictDoUpdate({ target: [aiCalls.userId, aiCalls.callId], set: columns });
}

async function selectDailyLimit(executor: QueryExecutor, userId: string): Promise<number> {
  const entitlements = await selectEntitlements(executor, userId);
  const hasAiPlus = entitlements.some(({ kind, active }) => kind === 'ai_plus' && active);
  return hasAiPlus ? DAILY_AI_LIMITS.aiPlus : DAILY_AI_LIMITS.free;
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
    dailyLimit: await selectDailyLimit(executor, userId),
    resetsAt: toTimestamp(Date.parse(date) + MILLISECONDS_PER_DAY),
  };
}

/** Reserves one of the day's calls or throws a 429 error. `transaction` must hold the user's lock. */
export async function reserveCall(
  transaction: QueryExecutor,
  call: AiCall,
): Promise<{ isDuplicate: boolean }> {
  const [existingCall] = await transaction.select().from(aiCalls).where(matchCall(call));
  if (existingCall?.reservedUntil === null) {
    throw new ApiError('invalid_request', 'id: Belongs to a call whose result was replaced');
  }
  const isDuplicate =
    existingCall !== undefined && existingCall.reservedUntil.getTime() > call.startTime;

  const usage = await selectUsage(transaction, call.userId, call.startTime);
  if (!isDuplicate && usage.aiCalls >= usage.dailyLimit) {
    throw new ApiError('ai_limit_reached', `aiCalls has reached dailyLimit (${usage.dailyLimit})`);
  }
  await upsertCall(transaction, call, new Date(call.startTime + RESERVATION_DURATION_MS));
  return { isDuplicate };
}

export function completeCall(transaction: QueryExecutor, call: AiCall): Promise<void> {
  return upsertCall(transaction, call, null);
}

export async function releaseCall(executor: QueryExecutor, call: AiCall): Promise<void> {
  await executor.delete(aiCalls).where(and(matchCall(call), isNotNull(aiCalls.reservedUntil)));
}
