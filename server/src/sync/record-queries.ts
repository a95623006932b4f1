import { and, eq, gt, lt, sql, type SQL } from 'drizzle-orm';

import type { CollectionDefinition } from '@/shared/sync/collections';
import type { SyncedRow } from '@/shared/sync/pull-response';
import { MAX_BYTES_PER_REQUEST, MAX_RECORDS_PER_REQUEST } from '@/shared/sync/sync-protocol';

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

/**
 * Stores `records` with new revisions. `transaction` must hold the user's lock.
 * Tombstones need `deletedAt`, from which the purge counts their age.
 */
export async function upsertRecords<Item>(
  transaction: QueryExecutor,
  userId: string,
  collection: CollectionDefinition<Item>,
  records: Item[],
  deletedAt: Date | null = null,
): Promise<void> {
  // One JSON parameter is much faster to build and to parse than four parameters for each row.
  const recordsById = Object.fromEntries(records.map((item) => [collection.getId(item), item]));
  await transaction.execute(sql`
    insert into ${syncedRecords} (user_id, collection, record_id, record, deleted_at)
    select ${userId}, ${collection.name}, key, value, ${deletedAt}::timestamptz
    from json_each(${JSON.stringify(recordsById)})
    on conflict (user_id, collection, record_id)
    do update set
      record = excluded.record, revision = excluded.revision, deleted_at = excluded.deleted_at`);
}

/**
 * Returns the user's rows with a revision above `cursor`, oldest first, up to the one that fills a
 * page. `hasMoreRows` is true if others follow them.
 */
export async function selectChangedRows(
  executor: QueryExecutor,
  userId: string,
  cursor: number,
): Promise<{ changedRows: SyncedRow[]; hasMoreRows: boolean }> {
  const { collection, record, revision } = syncedRecords;
  const candidates = executor
    .select({
      collection,
      record,
      revision,
      byteOffset: sql`sum(byte_count) over (order by revision) - byte_count`.as('byte_offset'),
      hasNextRow: sql<boolean>`lead(revision) over (order by revision) is not null`.as(
        'has_next_row',
      ),
    })
    .from(syncedRecords)
    .where(and(eq(syncedRecords.userId, userId), gt(revision, cursor)))
    .orderBy(revision)
    .limit(MAX_RECORDS_PER_REQUEST)
    .as('candidates');
  const changedRows = await executor
    .select()
    .from(candidates)
    .where(lt(candidates.byteOffset, MAX_BYTES_PER_REQUEST))
    .orderBy(candidates.revision);
  return { changedRows, hasMoreRows: changedRows.at(-1)?.hasNextRow ?? false };
}
