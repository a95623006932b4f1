import type { z } from 'zod';

import type { DeviceDatabase } from '@/services/storage/device-database';

interface ShardedMapOptions<Value> {
  schema: z.ZodType<Value>;
  /** The number of values in a full shard. */
  shardCapacity: number;
  getId: (value: Value) => string;
  /** A value is stored twice if it changed while its first shard was temporarily unreadable. */
  mergeDuplicates: (first: Value, second: Value) => Value;
}

/** A persisted map. A change rewrites one shard of bounded size, however large the map is. */
export interface ShardedMap<Value> {
  values: ReadonlyMap<string, Value>;
  saveValue: (value: Value) => void;
  deleteValue: (id: string) => void;
}

interface Shard {
  index: number;
  ids: Set<string>;
}

export async function loadShardedMap<Value>(
  database: DeviceDatabase,
  path: string,
  { schema, shardCapacity, getId, mergeDuplicates }: ShardedMapOptions<Value>,
): Promise<ShardedMap<Value>> {
  const listing = await database.readShards(path, schema.array());
  const values = new Map<string, Value>();
  const shardsById = new Map<string, Shard>();
  let lastShard: Shard | undefined;
  let unusedIndex = listing.unusedIndex;

  function writeShard({ index, ids }: Shard): void {
    database.writeShard(path, index, () => [...ids].map((id) => values.get(id)));
  }

  function getShardWithCapacity(): Shard {
    if (!lastShard || lastShard.ids.size >= shardCapacity) {
      lastShard = { index: unusedIndex, ids: new Set() };
      unusedIndex += 1;
    }
    return lastShard;
  }

  function indexValue(value: Value, shard: Shard): void {
    const id = getId(value);
    values.set(id, value);
    shardsById.set(id, shard);
    shard.ids.add(id);
  }

  function saveValue(value: Value): void {
    const shard = shardsById.get(getId(value)) ?? getShardWithCapacity();
    indexValue(value, shard);
    writeShard(shard);
  }

  function deleteValue(id: string): void {
    const shard = shardsById.get(id);
    if (!shard) return;
    values.delete(id);
    shardsById.delete(id);
    shard.ids.delete(id);
    writeShard(shard);
  }

  for (const { index, data } of listing.shards) {
    lastShard = { index, ids: new Set() };
    for (const value of data) {
      const duplicate = values.get(getId(value));
      if (duplicate) {
        saveValue(mergeDuplicates(duplicate, value));
        writeShard(lastShard);
      } else {
        indexValue(value, lastShard);
      }
    }
  }

  return { values, saveValue, deleteValue };
}
