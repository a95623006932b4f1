import { eq } from 'drizzle-orm';

import { ApiError } from '@/shared/api/api-error';
import { mergeResets } from '@/shared/progress/resets';
import { mergeSettings } from '@/shared/settings/settings';
import { clampChanges } from '@/shared/sync/clamp-changes';
import { PUSHED_COLLECTIONS, type CollectionDefinition } from '@/shared/sync/collections';
import { mergeIncomingRecords } from '@/shared/sync/merge-incoming';
import type { ChangeSet } from '@/shared/sync/sync-protocol';
import type { Timestamp } from '@/shared/time/timestamp';

import { selectRecords, upsertRecords } from './record-queries';
import { withUserLock, type Database, type QueryExecutor } from '../database/database';
import { users, type User } from '../database/schema';

export const MAX_RECORDS_PER_COLLECTION = 100_000;

/** Returns the collection's new record count, keyed by its name. */
async function mergeCollection<Item>(
  transaction: QueryExecutor,
  user: User,
  collection: CollectionDefinition<Item>,
  incoming: Item[],
): Promise<User['recordCounts']> {
  if (incoming.length === 0) return {};
  const { name, getId } = collection;
  const recordIds = [...new Set(incoming.map(getId))];
  const stored = await selectRecords(transaction, user.id, collection, recordIds);

  const recordCount = (user.recordCounts[name] ?? 0) + recordIds.length - stored.length;
  if (recordCount > MAX_RECORDS_PER_COLLECTION) {
    const message = `${name}: An account holds at most ${MAX_RECORDS_PER_COLLECTION} records`;
    throw new ApiError('invalid_request', message);
  }

  const changed = mergeIncomingRecords(collection, stored, incoming);
  await upsertRecords(transaction, user.id, collection, changed);
  return { [name]: recordCount };
}

/** Merges `changes` into the user's records in one transaction. */
export function pushChanges(
  database: Database,
  userId: string,
  changes: ChangeSet,
  serverTime: Timestamp,
): Promise<void> {
  const { settings, resets, ...records } = clampChanges(changes, serverTime);

  return withUserLock(database, userId, async (transaction, user) => {
    const recordCounts = { ...user.recordCounts };
    for (const collection of PUSHED_COLLECTIONS) {
      const counts = await mergeCollection(transaction, user, collection, records[collection.name]);
      Object.assign(recordCounts, counts);
    }
    await transaction
      .update(users)
      .set({
        recordCounts,
        resets: mergeResets(user.resets, resets ?? {}),
        settings: settings ? mergeSettings(user.settings ?? settings, settings) : user.settings,
      })
      .where(eq(users.id, userId));
  });
}
