import type { AudioCache } from '@/services/audio/audio-cache';
import type { DeviceDatabase } from '@/services/storage/device-database';
import { AI_QUERY_COLLECTION } from '@/shared/sync/collections';
import { loadSyncStateStore } from '@/stores/persistence/sync-state-store';

export function getHistoryPath(ownerId: string): string {
  return `${ownerId}/${AI_QUERY_COLLECTION.name}`;
}

export function removeHistory(
  database: DeviceDatabase,
  audioCache: AudioCache,
  ownerId: string,
): Promise<void> {
  audioCache.deleteAllAudio();
  return database.removePath(getHistoryPath(ownerId));
}

/** Removes the history that an interrupted sign-in or sign-out has left under another owner. */
export async function removeSignedOutHistory(
  database: DeviceDatabase,
  audioCache: AudioCache,
  currentOwnerId: string,
): Promise<void> {
  const ownerIds = new Set<string>();
  for (const key of await database.listAllKeys()) {
    const [ownerId = ''] = key.split('/');
    if (ownerId !== currentOwnerId && key.startsWith(getHistoryPath(ownerId)))
      ownerIds.add(ownerId);
  }
  for (const ownerId of ownerIds) {
    // If the session was only unreadable, the account opens again without a sign-in's full pull.
    const syncState = await loadSyncStateStore(database, ownerId);
    syncState.updateValue({ cursor: null });
    await removeHistory(database, audioCache, ownerId);
  }
}
