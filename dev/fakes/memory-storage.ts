import type { KeyValueStorage } from '@/services/storage/key-value-storage';

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** The number of writes that succeed before the disk is full. */
  remainingWriteCount: number;
  writtenByteCount: number;
}

export function createMemoryStorage(entries: Iterable<[string, string]> = []): MemoryStorage {
  function countWrite(): void {
    if (storage.remainingWriteCount <= 0) throw new Error('database or disk is full');
    storage.remainingWriteCount -= 1;
  }

  const storage: MemoryStorage = {
    values: new Map(entries),
    remainingWriteCount: Infinity,
    writtenByteCount: 0,
    getAllKeys: async () => [...storage.values.keys()],
    getItem: async (key) => storage.values.get(key) ?? null,
    async setItem(key, value) {
      countWrite();
      storage.values.set(key, value);
      storage.writtenByteCount += value.length;
    },
    async removeItem(key) {
      countWrite();
      storage.values.delete(key);
    },
  };
  return storage;
}
