import type { Services } from '@/services/services';
import type { DeviceDatabase } from '@/services/storage/device-database';
import {
  buildCollectionDeletion,
  buildOwnerDeletion,
  buildSyncedDataDeletion,
} from '@/services/storage/record-statements';
import { AI_QUERY_COLLECTION } from '@/shared/sync/collections';
import { getQueryCacheKey } from '@/stores/persistence/query-cache';
import { SYNC_STATE_COLLECTION } from '@/stores/persistence/sync-state-store';

interface Device {
  services: Services;
  database: DeviceDatabase;
}

/** AsyncStorage holds an account's query cache, and any unreadable shard of version 1.0. */
async function removeStorageKeys({ storage, logger }: Services, prefix: string): Promise<void> {
  try {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
    for (const key of keys) await storage.removeItem(key);
  } catch (error) {
    logger.logError(`The keys under ${prefix} were not removed`, error);
  }
}

// Each function deletes the sync state last. While that is stored, the next launch repeats the removal.

/** After an expired session: removes the AI history, its audio, and the cursor that covers it. */
export function removeHistory({ services, database }: Device, ownerId: string): void {
  services.audioCache.deleteAllAudio();
  database.runTransaction(() => {
    for (const collection of [AI_QUERY_COLLECTION.name, SYNC_STATE_COLLECTION])
      database.writeStatement(buildCollectionDeletion({ ownerId, collection }));
  });
}

/** After sign-out: removes everything but the unsent records, which wait for the next sign-in. */
export async function removeSyncedData(
  { services, database }: Device,
  ownerId: string,
): Promise<void> {
  services.audioCache.deleteAllAudio();
  await removeStorageKeys(services, getQueryCacheKey(ownerId));
  database.writeStatement(buildSyncedDataDeletion(ownerId));
}

/** After the account has been deleted. */
export async function removeAllData(
  { services, database }: Device,
  ownerId: string,
): Promise<void> {
  services.audioCache.deleteAllAudio();
  await removeStorageKeys(services, `${ownerId}/`);
  database.writeStatement(buildOwnerDeletion(ownerId));
}
