import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { DeviceDatabase } from '@/services/storage/device-database';
import type { ReadonlyStore } from '@/stores/readonly-store';

/** One persisted object that is not synced. */
export interface ValueStore<Value> extends ReadonlyStore<Value> {
  updateValue: (changes: Partial<Value>) => void;
}

export async function loadValueStore<Value extends object>(
  database: DeviceDatabase,
  path: string,
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>,
): Promise<ValueStore<Value>> {
  const { shards, unusedIndex } = await database.readShards(path, schema);
  const shard = shards.at(-1) ?? { index: unusedIndex, data: defaultValue };
  const store = createStore<Value>(() => shard.data);

  return {
    ...store,
    updateValue(changes) {
      database.writeShard(path, shard.index, store.getState);
      store.setState(changes);
    },
  };
}
