import type { Services } from '@/services/services';
import type { DeviceDatabase } from '@/services/storage/device-database';
import type { Catalog } from '@/shared/catalog/catalog';

import type { ChangeClock } from './change-clock';
import type { SyncStateStore } from './persistence/sync-state-store';
import type { SyncedCollections } from './persistence/synced-collections';
import type { ReadonlyStore } from './readonly-store';

/** What every store of one owner is built on. */
export interface LearnerContext {
  services: Services;
  database: DeviceDatabase;
  ownerId: string;
  collections: SyncedCollections;
  syncState: SyncStateStore;
  clock: ChangeClock;
  /** The catalog with the learner's own words and lists. */
  words: ReadonlyStore<Catalog>;
}
