import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { DeviceDatabase } from '@/services/storage/device-database';
import type { ReadonlyStore } from '@/stores/readonly-store';

export interface CollectionDefinition<Item> {
  schema: z.ZodType<Item>;
  /** The number of records in a full shard. One change rewrites one shard. */
  shardCapacity: number;
  getId: (record: Item) => string;
  mergeRecords: (left: Item, right: Item) => Item;
}

/** The store's state. Its functions get a new identity at each change, so results can be memoized. */
export interface RecordView<Item> {
  getRecord: (id: string) => Item | undefined;
  listRecords: () => Item[];
}

/** A persisted collection in which the cost of a change does not depend on the record count. */
export interface RecordStore<Item> extends ReadonlyStore<RecordView<Item>> {
  /** Stores local changes as unsent. */
  saveRecords: (records: Item[]) => void;
}

interface Entry<Item> {
  record: Item;
  /** True until the server acknowledges `record`. */
  isUnsent: boolean;
}

interface Shard<Item> {
  index: number;
  entries: Map<string, Entry<Item>>;
}

export async function loadRecordStore<Item>(
  database: DeviceDatabase,
  path: string,
  { schema, shardCapacity, getId, mergeRecords }: CollectionDefinition<Item>,
): Promise<RecordStore<Item>> {
  const shardSchema = z.array(z.object({ record: schema, isUnsent: z.boolean() }));
  const listing = await database.readShards<Entry<Item>[]>(path, shardSchema);

  const recordsById = new Map<string, Item>();
  const shardsById = new Map<string, Shard<Item>>();
  let lastShard: Shard<Item> | undefined;
  let unusedIndex = listing.unusedIndex;

  function writeShard(shard: Shard<Item>): void {
    database.writeShard(path, shard.index, () => [...shard.entries.values()]);
  }

  function getShardWithCapacity(): Shard<Item> {
    if (!lastShard || lastShard.entries.size >= shardCapacity) {
      lastShard = { index: unusedIndex, entries: new Map() };
      unusedIndex += 1;
    }
    return lastShard;
  }

  function indexEntry(entry: Entry<Item>, shard: Shard<Item>): void {
    const id = getId(entry.record);
    shard.entries.set(id, entry);
    shardsById.set(id, shard);
    recordsById.set(id, entry.record);
  }

  function saveEntry(entry: Entry<Item>): void {
    const shard = shardsById.get(getId(entry.record)) ?? getShardWithCapacity();
    indexEntry(entry, shard);
    writeShard(shard);
  }

  for (const { index, data } of listing.shards) {
    const shard: Shard<Item> = { index, entries: new Map() };
    lastShard = shard;
    for (const entry of data) {
      // A record is stored twice if it changed while its first shard was temporarily unreadable.
      const duplicate = recordsById.get(getId(entry.record));
      if (duplicate) {
        saveEntry({ record: mergeRecords(duplicate, entry.record), isUnsent: true });
        writeShard(shard);
      } else {
        indexEntry(entry, shard);
      }
    }
  }

  const createView = (): RecordView<Item> => ({
    getRecord: (id) => recordsById.get(id),
    listRecords: () => [...recordsById.values()],
  });
  const store = createStore(createView);

  return {
    ...store,
    saveRecords(records) {
      records.forEach((record) => saveEntry({ record, isUnsent: true }));
      store.setState(createView());
    },
  };
}
