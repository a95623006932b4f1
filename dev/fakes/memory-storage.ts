import type { KeyValueStorage } from '@/services/storage/key-value-storage';

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
}

export function createMemoryStorage(entries: Iterable<[string, string]> = []): MemoryStorage {
  const values = new Map(entries);
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}
