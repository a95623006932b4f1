import { and, eq, isNull, sql } from 'drizzle-orm';

import { TOMBSTONE_FIELDS, type AiQuery } from '@/shared/assistant/ai-query';
import { AI_QUERY_COLLECTION } from '@/shared/sync/collections';
import type { Timestamp } from '@/shared/time/timestamp';

import { withUserLock, type Database } from '../database/database';
import { syncedRecords, users } from '../database/schema';
import { matchCollection, selectRecords } from '../sync/record-queries';

/** Turns the user's entries created at or before `clearedAt` into tombstones with no text. */
export function clearHistory(
  database: Database,
  userId: string,
  clearedAt: Timestamp,
  now: Timestamp,
): Promise<void> {
  return withUserLock(database, userId, async (transaction) => {
    await transaction
      .update(users)
      .set({ historyClearedAt: sql`greatest(${users.historyClearedAt}, ${clearedAt})` })
      .where(eq(users.id, userId));
    await transaction
      .update(syncedRecords)
      .set({
        record: sql`${syncedRecords.record}::jsonb || ${JSON.stringify(TOMBSTONE_FIELDS)}::jsonb`,
        revision: sql`default`,
        deletedAt: new Date(now),
      })
      .where(
        and(
          matchCollection(userId, AI_QUERY_COLLECTION.name),
          isNull(syncedRecords.deletedAt),
          sql`(${syncedRecords.record} ->> 'createdAt')::timestamptz <= ${clearedAt}`,
        ),
      );
  });
}

/** Returns the user's own entry, unless it has been cleared. */
export async function selectQuery(
  database: Database,
  userId: string,
  queryId: string,
): Promise<AiQuery | undefined> {
  const queries = await selectRecords(database, userId, AI_QUERY_COLLECTION, [queryId]);
  return queries.find((query) => !query.deleted);
}
