import type { Services } from '@/services/services';
import type { DeviceDatabase } from '@/services/storage/device-database';

import type { ChangeClock } from './change-clock';
import type { SyncStateStore } from './persistence/sync-state-store';
import type { SyncedCollections } from './persistence/synced-collections';

/** What every store of one owner is built on. */
export interface LearnerContext {
  services: Services;
  database: DeviceDatabase;
  ownerId: string;
  collections: SyncedCollections;
  syncState: SyncStateStore;
  clock: ChangeClock;
}
