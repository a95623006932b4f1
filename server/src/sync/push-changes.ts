import { eq } from 'drizzle-orm';

import { mergeResets } from '@/shared/progress/resets';
import { mergeSettings } from '@/shared/settings/settings';
import { clampChanges } from '@/shared/sync/clamp-changes';
import { PUSHED_COLLECTIONS, type CollectionDefinition } from '@/shared/sync/collections';
import { mergeIncomingRecords } from '@/shared/sync/merge-incoming';
import type { ChangeSet } from '@/shared/sync/sync-protocol';
import type { Timestamp } from '@/shared/time/timestamp';

import { selectRecords, upsertRecords } from './record-queries';
import { ACCOUNT_QUOTA_BYTES, createQuotaError } from './storage-quota';
import { requireUser, withUserLock, type Database, type QueryExecutor } from '../database/database';
import { users } from '../database/schema';

async function mergeCollection<Item>(
  transaction: QueryExecutor,
  userId: string,
  collection: CollectionDefinition<Item>,
  incoming: Item[],
): Promise<void> {
  if (incoming.length === 0) return;
  const recordIds = [...new Set(incoming.map(collection.getId))];
  const stored = await selectRecords(transaction, userId, collection, recordIds);
  const changed = mergeIncomingRecords(collection, stored, incoming);
  await upsertRecords(transaction, userId, collection, changed);
}

/** Merges `changes` in one transaction, which rolls back if it grows the account past its quota. */
export function pushChanges(
  database: Database,
  userId: string,
  changes: ChangeSet,
  serverTime: Timestamp,
): Promise<void> {
  const { settings, resets, ...records } = clampChanges(changes, serverTime);

  return withUserLock(database, userId, async (transaction, user) => {
    for (const collection of PUSHED_COLLECTIONS) {
      await mergeCollection(transaction, userId, collection, records[collection.name]);
    }
    const [updatedUser] = await transaction
      .update(users)
      .set({
        resets: mergeResets(user.resets, resets ?? {}),
        settings: settings ? mergeSettings(user.settings ?? settings, settings) : user.settings,
      })
      .where(eq(users.id, userId))
      .returning();

    const { storedByteCount } = requireUser(updatedUser);
    const hasGrown = storedByteCount > user.storedByteCount;
    if (hasGrown && storedByteCount > ACCOUNT_QUOTA_BYTES) throw createQuotaError();
  });
}
