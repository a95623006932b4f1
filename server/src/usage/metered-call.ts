import type { CollectionDefinition } from '@/shared/sync/collections';

import { completeCall, releaseCall, reserveCall } from './usage-queries';
import { withUserLock, type QueryExecutor } from '../database/database';
import type { User } from '../database/schema';
import type { ServerDependencies } from '../dependencies';
import { selectRecords, upsertRecords } from '../sync/record-queries';
import { ACCOUNT_QUOTA_BYTES, createQuotaError } from '../sync/storage-quota';

interface MeteredCall<Item> {
  collection: CollectionDefinition<Item>;
  recordId: string;
  /** False for a stored record that still awaits generation. */
  isGenerated: (record: Item) => boolean;
  /** `isDuplicate` is true if another request with the same `recordId` is in progress. */
  generateRecord: (reservation: { isDuplicate: boolean }) => Promise<Item>;
  /** Returns the record to store. It runs under the user's lock. */
  finalizeRecord?: (record: Item, user: User) => Item;
}

/**
 * Generates and stores a record as one of the user's daily AI calls.
 * A call that fails is not counted, and one that repeats `recordId` returns the stored record.
 */
export async function runMeteredCall<Item>(
  { database, getCurrentTime, logger }: ServerDependencies,
  userId: string,
  { collection, recordId, isGenerated, generateRecord, finalizeRecord }: MeteredCall<Item>,
): Promise<Item> {
  const call = { userId, callId: `${collection.name}/${recordId}`, startTime: getCurrentTime() };

  async function findStoredRecord(executor: QueryExecutor): Promise<Item | undefined> {
    return (await selectRecords(executor, userId, collection, [recordId])).find(isGenerated);
  }

  function storeRecord(generatedRecord: Item, isDuplicate: boolean): Promise<Item> {
    return withUserLock(database, userId, async (transaction, user) => {
      const duplicateResult = await findStoredRecord(transaction);
      if (duplicateResult) return duplicateResult;
      // The first request may have failed and released the shared reservation.
      if (isDuplicate) await reserveCall(transaction, call);
      const record = finalizeRecord?.(generatedRecord, user) ?? generatedRecord;
      await upsertRecords(transaction, userId, collection, [record]);
      await completeCall(transaction, call);
      return record;
    });
  }

  const reservation = await withUserLock(database, userId, async (transaction, user) => {
    const storedRecord = await findStoredRecord(transaction);
    if (storedRecord) return { storedRecord };
    // Checked only before generation, so that an answer that was streamed is stored and counted.
    if (user.storedByteCount >= ACCOUNT_QUOTA_BYTES) throw createQuotaError();
    return reserveCall(transaction, call);
  });
  if ('storedRecord' in reservation) return reservation.storedRecord;

  try {
    return await storeRecord(await generateRecord(reservation), reservation.isDuplicate);
  } catch (error) {
    // A duplicate shares the first request's reservation.
    if (!reservation.isDuplicate) {
      await releaseCall(database, call).catch((releaseError: unknown) =>
        logger.warn({ error: releaseError }, 'A reservation was not released and will expire'),
      );
    }
    throw error;
  }
}
