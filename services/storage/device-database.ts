import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from './key-value-storage';
import { createWriteQueue } from './write-queue';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

export interface StorageStatus {
  /** Keys whose value could not be read or validated. They are never overwritten. */
  unreadableKeys: string[];
  hasWriteFailure: boolean;
}

export interface ShardListing<Data> {
  /** The readable shards, by ascending index. */
  shards: { index: number; data: Data }[];
  /** An index above that of every stored shard, readable or not. */
  unusedIndex: number;
}

/** Stores each collection as versioned, validated shards under the keys `<path>/<index>`. */
export interface DeviceDatabase {
  status: StoreApi<StorageStatus>;
  /** Omits and reports an unreadable shard. Rejects only if the keys cannot be listed. */
  readShards: <Data>(path: string, schema: z.ZodType<Data>) => Promise<ShardListing<Data>>;
  /** Enqueues a write. `getData` runs when the write starts. */
  writeShard: (path: string, index: number, getData: () => unknown) => void;
  listAllKeys: () => Promise<readonly string[]>;
  /** Returns the unreadable keys below `path`, sorted. */
  listUnreadableKeys: (path: string) => string[];
  /** Enqueues the removal of `keys`. */
  removeKeys: (keys: string[]) => void;
  /** Enqueues the removal of every shard below `path`. */
  removePath: (path: string) => Promise<void>;
  /** Resolves when every enqueued write is stored. */
  flushWrites: () => Promise<void>;
  /** Like `flushWrites`, but resolves to false if a write fails. */
  tryFlushWrites: () => Promise<boolean>;
}

function filterKeysByPath(keys: readonly string[], path: string): string[] {
  return keys.filter((key) => key.startsWith(`${path}/`));
}

export function createDeviceDatabase(storage: KeyValueStorage): DeviceDatabase {
  const status = createStore<StorageStatus>(() => ({ unreadableKeys: [], hasWriteFailure: false }));
  const writeQueue = createWriteQueue(storage, (hasWriteFailure) =>
    status.setState({ hasWriteFailure }),
  );

  let keyListing: Promise<readonly string[]> | undefined;

  /** The collections load together, and share one listing. */
  function listAllKeys(): Promise<readonly string[]> {
    keyListing ??= storage.getAllKeys().finally(() => (keyListing = undefined));
    return keyListing;
  }

  function removeKeys(keys: string[]): void {
    keys.forEach((key) => writeQueue.enqueueWrite(key, () => null));
    status.setState(({ unreadableKeys }) => ({
      unreadableKeys: unreadableKeys.filter((key) => !keys.includes(key)),
    }));
  }

  async function readValue<Data>(key: string, schema: z.ZodType<Data>): Promise<Data | undefined> {
    try {
      const envelope = envelopeSchema.parse(JSON.parse((await storage.getItem(key)) ?? ''));
      return schema.parse(envelope.data);
    } catch {
      status.setState(({ unreadableKeys }) => ({ unreadableKeys: [...unreadableKeys, key] }));
      return undefined;
    }
  }

  return {
    status,
    async readShards(path, schema) {
      const indexes = filterKeysByPath(await listAllKeys(), path)
        .map((key) => Number(key.slice(path.length + 1)))
        .sort((left, right) => left - right);
      const shards = await Promise.all(
        indexes.map(async (index) => {
          const data = await readValue(`${path}/${index}`, schema);
          return data === undefined ? [] : [{ index, data }];
        }),
      );
      return { shards: shards.flat(), unusedIndex: (indexes.at(-1) ?? -1) + 1 };
    },
    writeShard(path, index, getData) {
      writeQueue.enqueueWrite(`${path}/${index}`, () =>
        JSON.stringify({ version: FORMAT_VERSION, data: getData() }),
      );
    },
    listAllKeys,
    listUnreadableKeys: (path) => filterKeysByPath(status.getState().unreadableKeys, path).sort(),
    removeKeys,
    async removePath(path) {
      const pendingKeys = filterKeysByPath(writeQueue.listPendingKeys(), path);
      removeKeys([...pendingKeys, ...filterKeysByPath(await storage.getAllKeys(), path)]);
    },
    flushWrites: writeQueue.flushWrites,
    tryFlushWrites: () =>
      writeQueue.flushWrites().then(
        () => true,
        () => false,
      ),
  };
}
