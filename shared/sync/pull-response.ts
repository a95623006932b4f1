import { applyResets } from '@/shared/progress/resets';
import type { Timestamp } from '@/shared/time/timestamp';

import {
  AI_QUERY_COLLECTION,
  PROGRESS_COLLECTION,
  QUIZ_SESSION_COLLECTION,
  STUDY_DAY_COLLECTION,
  type CollectionDefinition,
} from './collections';
import { MAX_RECORDS_PER_REQUEST, type PullResponse } from './sync-protocol';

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
  const pageRows = changedRows.slice(0, MAX_RECORDS_PER_REQUEST);
  const listRecords = <Item>({ name }: CollectionDefinition<Item>): Item[] =>
    pageRows
      .filter((row) => row.collection === name)
      .map((row) => ({ userId, ...(row.record as Item) }));

  return {
    progress: listRecords(PROGRESS_COLLECTION).map((record) => applyResets(record, resets)),
    quizSessions: listRecords(QUIZ_SESSION_COLLECTION),
    studyDays: listRecords(STUDY_DAY_COLLECTION),
    aiQueries: listRecords(AI_QUERY_COLLECTION),
    settings,
    resets,
    historyClearedAt,
    cursor: String(pageRows.at(-1)?.revision ?? cursor),
    hasMore: changedRows.length > pageRows.length,
    serverTime,
  };
}
