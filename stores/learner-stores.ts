import type { Services } from '@/services/services';
import type { DeviceDatabase } from '@/services/storage/device-database';

import { createChangeClock } from './change-clock';
import { createFlashcardStore, type FlashcardStore } from './flashcard-store';
import { loadDeckStore } from './persistence/deck-store';
import { listChangeTimestamps, loadSyncedCollections } from './persistence/synced-collections';
import { createProgressStore, type ProgressStore } from './progress-store';
import { createSettingsStore, type SettingsStore } from './settings-store';

export const GUEST_OWNER_ID = 'guest';

/** The data of one owner: the guest or an account. */
export interface LearnerStores {
  ownerId: string;
  progress: ProgressStore;
  settings: SettingsStore;
  flashcards: FlashcardStore;
}

export async function loadLearnerStores(
  services: Services,
  database: DeviceDatabase,
  ownerId: string,
): Promise<LearnerStores> {
  const [collections, deck] = await Promise.all([
    loadSyncedCollections(database, ownerId),
    loadDeckStore(database, ownerId),
  ]);
  const clock = createChangeClock(services.getCurrentTime);
  listChangeTimestamps(collections).forEach(clock.advanceTo);
  const progress = createProgressStore(collections, clock);

  return {
    ownerId,
    progress,
    settings: createSettingsStore(collections, clock),
    flashcards: createFlashcardStore(services, deck, progress),
  };
}
