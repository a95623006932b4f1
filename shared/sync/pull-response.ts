import { applyResets } from '@/shared/progress/resets';
import type { Timestamp } from '@/shared/time/timestamp';

import { mapCollections, type RecordLists } from './collections';
import { iterateRequestBatches } from './request-batches';
import type { PullResponse } from './sync-protocol';

export interface SyncedRow {
  collection: string;
  record: unknown;
  revision: number;
}

/** The values that every page of a pull carries. */
export type AccountState = Pick<PullResponse, 'settings' | 'resets' | 'historyClearedAt'> & {
  userId: string;
};

/** Builds one page from `changedRows`, the rows after `cursor` in revision order. */
export function buildPullResponse(
  { userId, settings, resets, historyClearedAt }: AccountState,
  changedRows: SyncedRow[],
  cursor: number,
  serverTime: Timestamp,
): PullResponse {
  const [pageRows = []] = iterateRequestBatches(
    changedRows.map((row) => ({ ...row, record: { userId, ...(row.record as object) } })),
  );
  const recordLists = mapCollections<RecordLists>(({ name }) =>
    pageRows.filter((row) => row.collection === name).map((row) => row.record),
  );

  return {
    ...recordLists,
    progress: recordLists.progress.map((record) => applyResets(record, resets)),
    settings,
    resets,
    historyClearedAt,
    cursor: String(pageRows.at(-1)?.revision ?? cursor),
    hasMore: changedRows.length > pageRows.length,
    serverTime,
  };
}
