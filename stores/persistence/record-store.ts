import { dequal } from 'dequal/lite';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { DeviceDatabase } from '@/services/storage/device-database';
import type { CollectionDefinition } from '@/shared/sync/collections';
import type { ReadonlyStore } from '@/stores/readonly-store';

import { loadShardedMap } from './sharded-map';

/** The store's state. Its functions get a new identity at each change, so results can be memoized. */
export interface RecordView<Item> {
  getRecord: (id: string) => Item | undefined;
  listRecords: () => Item[];
  unsentCount: number;
}

/** A persisted collection that tracks which records the server has not yet acknowledged. */
export interface RecordStore<Item> extends ReadonlyStore<RecordView<Item>> {
  /** Stores local changes as unsent. Throws if the server's schema would reject one. */
  saveRecords: (records: Item[]) => void;
  /** Stores the server's copies. Each is merged with an unsent record and replaces any other. */
  applyServerRecords: (records: Item[]) => void;
  deleteRecords: (records: Item[]) => void;
  listUnsentRecords: () => Item[];
  /** Marks `records` as sent, except those that have changed since they were listed. */
  acknowledgeRecords: (records: Item[]) => void;
}

/** A record and its unsent flag are one stored value, so no crash can separate them. */
interface Entry<Item> {
  record: Item;
  isUnsent: boolean;
}

export async function loadRecordStore<Item>(
  database: DeviceDatabase,
  ownerId: string,
  { name, schema, getId, mergeRecords }: CollectionDefinition<Item>,
  shardCapacity: number,
): Promise<RecordStore<Item>> {
  const entries = await loadShardedMap<Entry<Item>>(database, `${ownerId}/${name}`, {
    schema: z.object({ record: schema, isUnsent: z.boolean() }),
    shardCapacity,
    getId: (entry) => getId(entry.record),
    mergeDuplicates: (first, second) => ({
      record: mergeRecords(first.record, second.record),
      isUnsent: first.isUnsent || second.isUnsent,
    }),
  });
  const unsentRecords = new Map<string, Item>();
  entries.values.forEach(({ record, isUnsent }, id) => {
    if (isUnsent) unsentRecords.set(id, record);
  });

  const createView = (): RecordView<Item> => ({
    getRecord: (id) => entries.values.get(id)?.record,
    listRecords: () => Array.from(entries.values.values(), (entry) => entry.record),
    unsentCount: unsentRecords.size,
  });
  const store = createStore(createView);

  function saveEntries(newEntries: Entry<Item>[]): void {
    const changedEntries = newEntries.filter(
      (entry) => !dequal(entry, entries.values.get(getId(entry.record))),
    );
    for (const entry of changedEntries) {
      entries.saveValue(entry);
      if (entry.isUnsent) unsentRecords.set(getId(entry.record), entry.record);
      else unsentRecords.delete(getId(entry.record));
    }
    if (changedEntries.length > 0) store.setState(createView());
  }

  function mergeServerRecord(record: Item): Entry<Item> {
    const unsentRecord = unsentRecords.get(getId(record));
    return unsentRecord
      ? { record: mergeRecords(unsentRecord, record), isUnsent: true }
      : { record, isUnsent: false };
  }

  return {
    ...store,
    saveRecords: (records) =>
      saveEntries(records.map((record) => ({ record: schema.parse(record), isUnsent: true }))),
    applyServerRecords: (records) => saveEntries(records.map(mergeServerRecord)),
    deleteRecords(records) {
      for (const id of records.map(getId)) {
        entries.deleteValue(id);
        unsentRecords.delete(id);
      }
      if (records.length > 0) store.setState(createView());
    },
    listUnsentRecords: () => [...unsentRecords.values()],
    acknowledgeRecords(records) {
      const unchanged = records.filter((record) => unsentRecords.get(getId(record)) === record);
      saveEntries(unchanged.map((record) => ({ record, isUnsent: false })));
    },
  };
}
