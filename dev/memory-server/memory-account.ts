import { TOMBSTONE_FIELDS } from '@/shared/assistant/ai-query';
import { mergeResets } from '@/shared/progress/resets';
import { mergeSettings } from '@/shared/settings/settings';
import { clampChanges } from '@/shared/sync/clamp-changes';
import {
  AI_QUERY_COLLECTION,
  PUSHED_COLLECTIONS,
  type CollectionDefinition,
} from '@/shared/sync/collections';
import { mergeIncomingRecords } from '@/shared/sync/merge-incoming';
import { buildPullResponse, type AccountState, type SyncedRow } from '@/shared/sync/pull-response';
import type { ChangeSet, PullResponse } from '@/shared/sync/sync-protocol';
import { getLaterTimestamp, type Timestamp } from '@/shared/time/timestamp';
import type { Entitlement } from '@/shared/upgrades/entitlement';

/** One account's synced data, on the same merge rules as the real server. */
export interface MemoryAccount {
  userId: string;
  entitlements: Entitlement[];
  mergeRecords: <Item>(collection: CollectionDefinition<Item>, records: Item[]) => void;
  pullChanges: (cursor: number, serverTime: Timestamp) => PullResponse;
  pushChanges: (changes: ChangeSet, serverTime: Timestamp) => void;
  clearHistory: (clearedAt: Timestamp) => void;
}

export function createMemoryAccount(userId: string): MemoryAccount {
  const state: AccountState = { userId, settings: null, resets: {}, historyClearedAt: null };
  const rows = new Map<string, SyncedRow>();
  let revision = 0;

  function listRecords<Item>({ name }: CollectionDefinition<Item>): Item[] {
    return [...rows.values()]
      .filter((row) => row.collection === name)
      .map((row) => row.record as Item);
  }

  function mergeRecords<Item>(collection: CollectionDefinition<Item>, records: Item[]): void {
    const { name, getId } = collection;
    const stored = records.flatMap((record) => rows.get(`${name}/${getId(record)}`)?.record ?? []);
    for (const record of mergeIncomingRecords(collection, stored as Item[], records)) {
      revision += 1;
      rows.set(`${name}/${getId(record)}`, { collection: name, record, revision });
    }
  }

  return {
    userId,
    entitlements: [],
    mergeRecords,
    pullChanges(cursor, serverTime) {
      const changedRows = [...rows.values()]
        .filter((row) => row.revision > cursor)
        .sort((left, right) => left.revision - right.revision);
      return buildPullResponse(state, changedRows, cursor, serverTime);
    },
    pushChanges(changes, serverTime) {
      const { settings, resets, ...records } = clampChanges(changes, serverTime);
      PUSHED_COLLECTIONS.forEach((collection) =>
        mergeRecords(collection, records[collection.name]),
      );
      if (resets) state.resets = mergeResets(state.resets, resets);
      if (settings) state.settings = mergeSettings(state.settings ?? settings, settings);
    },
    clearHistory(clearedAt) {
      state.historyClearedAt = getLaterTimestamp(state.historyClearedAt ?? clearedAt, clearedAt);
      const tombstones = listRecords(AI_QUERY_COLLECTION)
        .filter((query) => query.createdAt <= clearedAt)
        .map((query) => ({ ...query, ...TOMBSTONE_FIELDS }));
      mergeRecords(AI_QUERY_COLLECTION, tombstones);
    },
  };
}
