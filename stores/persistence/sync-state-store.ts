import type { DeviceDatabase } from '@/services/storage/device-database';
import type { Timestamp } from '@/shared/time/timestamp';

import { createValueStore, type ValueStore } from './value-store';

export const SYNC_STATE_COLLECTION = 'syncState';

interface SyncState {
  cursor: string | null;
  /** The version of the app that stored `cursor`. Another version can read more, so it starts over. */
  appVersion: string | null;
  /** What the pulls up to `cursor` could not read. See `PulledPage.unreadableKeys`. */
  unreadableKeys: string[];
  /** True once the first pull after sign-in has finished and the guest's data has been merged. */
  isRestored: boolean;
  /** The server's clock minus the device's, at the last pull. */
  serverOffsetMs: number;
  /** The latest time that the server has reported. */
  lastServerTime: Timestamp | null;
  /** When a pull and a push last both succeeded. */
  lastSyncedAt: Timestamp | null;
}

export type SyncStateStore = ValueStore<SyncState>;

export function createSyncStateStore(database: DeviceDatabase, ownerId: string): SyncStateStore {
  return createValueStore<SyncState>(
    database,
    { ownerId, collection: SYNC_STATE_COLLECTION },
    {
      cursor: null,
      appVersion: null,
      unreadableKeys: [],
      isRestored: false,
      serverOffsetMs: 0,
      lastServerTime: null,
      lastSyncedAt: null,
    },
  );
}
