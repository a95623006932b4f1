import type { SecureStorage } from '@/services/auth/session-storage';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';

/** Keeps the values unencrypted in `storage`. */
export function createFakeSecureStorage(storage: KeyValueStorage): SecureStorage {
  return {
    getItemAsync: (key) => storage.getItem(key),
    setItemAsync: (key, value) => storage.setItem(key, value),
    deleteItemAsync: (key) => storage.removeItem(key),
  };
}
