import type { Timestamp } from '@/shared/time/timestamp';

import type { RecordScope } from './record-queries';
import type { SqlStatement } from './sqlite';

/** One statement for any number of records, because each statement costs three native calls. */
export function buildUpsert(
  { ownerId, collection }: RecordScope,
  entries: [id: string, record: unknown][],
  isUnsent: boolean,
): SqlStatement {
  return {
    sql: 'REPLACE INTO records SELECT ?, ?, value ->> 0, value -> 1, ? FROM json_each(?)',
    parameters: [ownerId, collection, Number(isUnsent), JSON.stringify(entries)],
  };
}

export function buildRecordDeletion(
  { ownerId, collection }: RecordScope,
  ids: readonly string[],
): SqlStatement {
  return {
    sql: 'DELETE FROM records WHERE owner_id = ? AND collection = ? AND id IN (SELECT value FROM json_each(?))',
    parameters: [ownerId, collection, JSON.stringify(ids)],
  };
}

/** Deletes the records whose `createdAt` is at or before `timestamp`. */
export function buildDeletionUpTo(
  { ownerId, collection }: RecordScope,
  timestamp: Timestamp,
): SqlStatement {
  return {
    sql: `DELETE FROM records WHERE owner_id = ? AND collection = ? AND json ->> 'createdAt' <= ?`,
    parameters: [ownerId, collection, timestamp],
  };
}

export function buildCollectionDeletion({ ownerId, collection }: RecordScope): SqlStatement {
  return {
    sql: 'DELETE FROM records WHERE owner_id = ? AND collection = ?',
    parameters: [ownerId, collection],
  };
}

/** Deletes every row of the owner but the unsent records. */
export function buildSyncedDataDeletion(ownerId: string): SqlStatement {
  return { sql: 'DELETE FROM records WHERE owner_id = ? AND NOT is_unsent', parameters: [ownerId] };
}

export function buildOwnerDeletion(ownerId: string): SqlStatement {
  return { sql: 'DELETE FROM records WHERE owner_id = ?', parameters: [ownerId] };
}
