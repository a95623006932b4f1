import { and, eq, gt, sql, type SQL } from 'drizzle-orm';

import type { CollectionDefinition } from '@/shared/sync/collections';
import type { SyncedRow } from '@/shared/sync/pull-response';

import type { QueryExecutor } from '../database/database';
import { syncedRecords } from '../database/schema';

export function matchCollection(userId: string, collectionName: string): SQL | undefined {
  return and(eq(syncedRecords.userId, userId), eq(syncedRecords.collection, collectionName));
}

export async function selectRecords<Item>(
  executor: QueryExecutor,
  userId: string,
  collection: CollectionDefinition<Item>,
  recordIds: string[],
): Promise<Item[]> {
  // One primary key probe for each ID. For `= any(...)`, PostgreSQL scans all of a user's rows if its
  // statistics predate them.
  const { rows } = await executor.execute<{ record: Item | null }>(sql`
    select (
      select record from ${syncedRecords}
      where ${matchCollection(userId, collection.name)} and record_id = requested_id
    ) from unnest(${sql.param(recordIds)}::text[]) as requested_id`);
  return rows.flatMap(({ record }) => record ?? []);
}

/** Stores `records` with new revisions. `transaction` must hold the user's lock. */
export async function upsertRecords<Item>(
  transaction: QueryExecutor,
  userId: string,
  collection: CollectionDefinition<Item>,
  records: Item[],
): Promise<void> {
  // One JSON parameter is much faster to build and to parse than four parameters for each row.
  const recordsById = Object.fromEntries(records.map((item) => [collection.getId(item), item]));
  await transaction.execute(sql`
    insert into ${syncedRecords} (user_id, collection, record_id, record)
    select ${userId}, ${collection.name}, key, value from json_each(${JSON.stringify(recordsById)})
    on conflict (user_id, collection, record_id)
    do update set record = excluded.record, revision = excluded.revision, deleted_at = null`);
}

/** Returns up to `limit` of the user's rows with a revision above `cursor`, oldest first. */
export function selectChangedRows(
  executor: QueryExecutor,
  userId: string,
  cursor: number,
  limit: number,
): Promise<SyncedRow[]> {
  const { collection, record, revision } = syncedRecords;
  return executor
    .select({ collection, record, revision })
    .from(syncedRecords)
    .where(and(eq(syncedRecords.userId, userId), gt(revision, cursor)))
    .orderBy(revision)
    .limit(limit);
}
