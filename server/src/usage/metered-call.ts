import { retry } from 'es-toolkit/function/retry';
import { delay } from 'es-toolkit/promise/delay';

import { ApiError, hasErrorCode } from '@/shared/api/api-error';
import type { CollectionDefinition } from '@/shared/sync/collections';
import { toUtcDate } from '@/shared/time/local-date';

import { incrementFailedCallCount } from './daily-costs';
import {
  completeCall,
  releaseCall,
  renewReservation,
  RESERVATION_RENEWAL_INTERVAL_MS,
  reserveCall,
  selectCallStatus,
} from './reservations';
import { isDatabaseOutage, withUserLock, type QueryExecutor } from '../database/database';
import type { User } from '../database/schema';
import type { ServerDependencies } from '../dependencies';
import { selectRecords, upsertRecords } from '../sync/record-queries';
import { ACCOUNT_QUOTA_BYTES, createQuotaError } from '../sync/storage-quota';

const DUPLICATE_POLL_INTERVAL_MS = 500;
const STORE_RETRY_OPTIONS = {
  retries: 3,
  delay: 400,
  shouldRetry: (error: unknown) =>
    isDatabaseOutage(error) || hasErrorCode(error, ['service_unavailable']),
};

interface MeteredCall<Item> {
  collection: CollectionDefinition<Item>;
  recordId: string;
  /** False for a stored record that still awaits generation. */
  isGenerated: (record: Item) => boolean;
  /** `signal` aborts at the request's deadline. */
  generateRecord: (signal: AbortSignal) => Promise<Item>;
  /** Returns what to store instead if `user` has deleted `record` during its generation. */
  createTombstone?: (record: Item, user: User) => Item | undefined;
}

type ReservationResult<Item> = 'reserved' | 'duplicate' | { storedRecord: Item };

/**
 * Generates and stores a record as one of the user's daily AI calls. A call that fails is not counted.
 * A request that repeats `recordId`, on any instance, waits for the first one and shares its outcome.
 */
export async function runMeteredCall<Item>(
  { database, getCurrentTime, logger, aiTimeoutMs }: ServerDependencies,
  userId: string,
  { collection, recordId, isGenerated, generateRecord, createTombstone }: MeteredCall<Item>,
): Promise<Item> {
  const date = toUtcDate(getCurrentTime());
  const call = { userId, date, callId: `${collection.name}/${recordId}` };
  const signal = AbortSignal.timeout(aiTimeoutMs);

  async function findStoredRecord(executor: QueryExecutor): Promise<Item | undefined> {
    return (await selectRecords(executor, userId, collection, [recordId])).find(isGenerated);
  }

  function requestReservation({ hasWaited = false } = {}): Promise<ReservationResult<Item>> {
    return withUserLock(database, userId, async (transaction, user) => {
      const storedRecord = await findStoredRecord(transaction);
      if (storedRecord) return { storedRecord };

      const status = await selectCallStatus(transaction, call, getCurrentTime());
      if (status === 'reserved') return 'duplicate';
      if (status === 'completed')
        throw new ApiError('invalid_request', 'id: Belongs to a call whose result was replaced');
      if (status === 'absent' && hasWaited)
        throw new ApiError('upstream_failed', 'The first request with this id failed');
      // Checked only before generation, so that an answer that was streamed is stored and counted.
      if (user.storedByteCount >= ACCOUNT_QUOTA_BYTES) throw createQuotaError();
      await reserveCall(transaction, call, getCurrentTime());
      return 'reserved';
    });
  }

  function storeRecord(generatedRecord: Item): Promise<Item> {
    return withUserLock(database, userId, async (transaction, user) => {
      // An attempt whose connection dropped may have committed.
      const storedRecord = await findStoredRecord(transaction);
      if (storedRecord) return storedRecord;
      const tombstone = createTombstone?.(generatedRecord, user);
      const record = tombstone ?? generatedRecord;
      const deletedAt = tombstone ? new Date(getCurrentTime()) : null;
      await upsertRecords(transaction, userId, collection, [record], deletedAt);
      await completeCall(transaction, call);
      return record;
    });
  }

  function recordFailure(error: unknown): Promise<void> {
    return withUserLock(database, userId, async (transaction) => {
      await releaseCall(transaction, call);
      if (hasErrorCode(error, ['upstream_failed', 'upstream_timeout']))
        await incrementFailedCallCount(transaction, { userId, date });
    });
  }

  function logReservationError(error: unknown): void {
    logger.warn({ error }, 'A reservation was not updated and can expire');
  }

  let reservation = await requestReservation();
  while (reservation === 'duplicate') {
    await delay(DUPLICATE_POLL_INTERVAL_MS);
    if (signal.aborted)
      throw new ApiError('upstream_timeout', 'The first request with this id is still in progress');
    reservation = await requestReservation({ hasWaited: true });
  }
  if (reservation !== 'reserved') return reservation.storedRecord;

  const renewalTimer = setInterval(() => {
    renewReservation(database, call, getCurrentTime()).catch(logReservationError);
  }, RESERVATION_RENEWAL_INTERVAL_MS);
  try {
    const record = await generateRecord(signal);
    return await retry(() => storeRecord(record), STORE_RETRY_OPTIONS);
  } catch (error) {
    await recordFailure(error).catch(logReservationError);
    throw error;
  } finally {
    clearInterval(renewalTimer);
  }
}
