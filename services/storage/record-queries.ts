import type { Timestamp } from '@/shared/time/timestamp';

import type { SqlExecutor } from './sql-executor';
import type { SqlStatement } from './sqlite';

/** The rows of one collection of one owner. */
export interface RecordScope {
  ownerId: string;
  collection: string;
}

export type RecordFilter =
  | { type: 'all' }
  | { type: 'unsent' }
  | { type: 'ids'; ids: readonly string[] }
  | { type: 'reviews_of_words'; wordIds: readonly string[] }
  /** The `count` records with the latest `createdAt`. */
  | { type: 'latest'; count: number }
  /** The `count` records with the latest `completedAt` that is at most `maxCompletedAt`. */
  | { type: 'latest_completed'; count: number; maxCompletedAt: Timestamp };

export interface StoredRecords<Item> {
  sent: Item[];
  unsent: Item[];
}

/** SQLite uses a partial index only if the query repeats the index's condition. */
function buildFilterClause(filter: RecordFilter): SqlStatement {
  switch (filter.type) {
    case 'all':
      return { sql: '', parameters: [] };
    case 'unsent':
      return { sql: 'AND is_unsent = 1', parameters: [] };
    case 'ids':
      return {
        sql: 'AND id IN (SELECT value FROM json_each(?))',
        parameters: [JSON.stringify(filter.ids)],
      };
    case 'reviews_of_words':
      return {
        sql: `AND collection = 'reviews' AND json ->> 'wordId' IN (SELECT value FROM json_each(?))`,
        parameters: [JSON.stringify(filter.wordIds)],
      };
    case 'latest':
      return {
        sql: `AND json ->> 'createdAt' IS NOT NULL ORDER BY json ->> 'createdAt' DESC LIMIT ?`,
        parameters: [filter.count],
      };
    case 'latest_completed':
      return {
        sql: `AND json ->> 'completedAt' <= ? ORDER BY json ->> 'completedAt' DESC LIMIT ?`,
        parameters: [filter.maxCompletedAt, filter.count],
      };
  }
}

/** Does not validate the records: they were validated when they were written. */
export async function selectRecords<Item>(
  executor: SqlExecutor,
  { ownerId, collection }: RecordScope,
  filter: RecordFilter,
): Promise<StoredRecords<Item>> {
  const clause = buildFilterClause(filter);
  // Two strings cross the native boundary and are parsed, instead of thousands of rows.
  const [row] = await executor.selectRows<{ sent: string | null; unsent: string | null }>({
    sql: `SELECT group_concat(json) FILTER (WHERE NOT is_unsent) AS sent,
                 group_concat(json) FILTER (WHERE is_unsent) AS unsent
          FROM (SELECT json, is_unsent FROM records WHERE owner_id = ? AND collection = ? ${clause.sql})`,
    parameters: [ownerId, collection, ...clause.parameters],
  });
  return {
    sent: JSON.parse(`[${row?.sent ?? ''}]`) as Item[],
    unsent: JSON.parse(`[${row?.unsent ?? ''}]`) as Item[],
  };
}

/** Returns the owners that have a record in `collection`. */
export async function selectOwnerIds(executor: SqlExecutor, collection: string): Promise<string[]> {
  const rows = await executor.selectRows<{ owner_id: string }>({
    sql: 'SELECT DISTINCT owner_id FROM records WHERE collection = ?',
    parameters: [collection],
  });
  return rows.map((row) => row.owner_id);
}

export async function hasRecords(executor: SqlExecutor, ownerId: string): Promise<boolean> {
  const rows = await executor.selectRows({
    sql: 'SELECT 1 FROM records WHERE owner_id = ? LIMIT 1',
    parameters: [ownerId],
  });
  return rows.length > 0;
}
