import { and, eq, gt, isNotNull, type SQL } from 'drizzle-orm';

import { ApiError } from '@/shared/api/api-error';

import { DAILY_FAILED_CALL_LIMIT, selectFailedCallCount, type UserDay } from './daily-costs';
import { selectUsage } from './usage-queries';
import type { QueryExecutor } from '../database/database';
import { aiCalls } from '../database/schema';

export const RESERVATION_RENEWAL_INTERVAL_MS = 2000;
/** Short, so that a retry can take over from an instance that has died. */
const RESERVATION_DURATION_MS = 3 * RESERVATION_RENEWAL_INTERVAL_MS;

interface AiCall extends UserDay {
  callId: string;
}

function matchCall({ userId, callId }: AiCall): SQL | undefined {
  return and(eq(aiCalls.userId, userId), eq(aiCalls.callId, callId));
}

function matchReservation(call: AiCall): SQL | undefined {
  return and(matchCall(call), isNotNull(aiCalls.reservedUntil));
}

async function upsertCall(
  transaction: QueryExecutor,
  call: AiCall,
  reservedUntil: Date | null,
): Promise<void> {
  const columns = { ...call, reservedUntil };
  await transaction
    .insert(aiCalls)
    .values(columns)
    .onConflictDoUpdate({ target: [aiCalls.userId, aiCalls.callId], set: columns });
}

export async function selectCallStatus(
  executor: QueryExecutor,
  call: AiCall,
  now: number,
): Promise<'absent' | 'reserved' | 'expired' | 'completed'> {
  const [row] = await executor.select().from(aiCalls).where(matchCall(call));
  if (!row) return 'absent';
  if (!row.reservedUntil) return 'completed';
  return row.reservedUntil.getTime() > now ? 'reserved' : 'expired';
}

/** Reserves one of the day's calls or throws a 429 error. `transaction` must hold the user's lock. */
export async function reserveCall(
  transaction: QueryExecutor,
  call: AiCall,
  now: number,
): Promise<void> {
  const usage = await selectUsage(transaction, call.userId, now);
  if (usage.aiCalls >= usage.dailyLimit)
    throw new ApiError('ai_limit_reached', `aiCalls has reached dailyLimit (${usage.dailyLimit})`);

  const failedCount = await selectFailedCallCount(transaction, call);
  if (failedCount >= DAILY_FAILED_CALL_LIMIT)
    throw new ApiError('ai_failure_limit_reached', `${failedCount} AI calls have failed today`);

  // Every call in progress can still fail.
  const reservedCount = await transaction.$count(
    aiCalls,
    and(eq(aiCalls.userId, call.userId), gt(aiCalls.reservedUntil, new Date(now))),
  );
  if (failedCount + reservedCount >= DAILY_FAILED_CALL_LIMIT)
    throw new ApiError('rate_limited', `${reservedCount} AI calls are in progress`);

  await upsertCall(transaction, call, new Date(now + RESERVATION_DURATION_MS));
}

export async function renewReservation(
  executor: QueryExecutor,
  call: AiCall,
  now: number,
): Promise<void> {
  const reservedUntil = new Date(now + RESERVATION_DURATION_MS);
  await executor.update(aiCalls).set({ reservedUntil }).where(matchReservation(call));
}

export function completeCall(transaction: QueryExecutor, call: AiCall): Promise<void> {
  return upsertCall(transaction, call, null);
}

export async function releaseCall(executor: QueryExecutor, call: AiCall): Promise<void> {
  await executor.delete(aiCalls).where(matchReservation(call));
}
