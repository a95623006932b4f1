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
  /** A separate deck for search results, so that a search leaves the main deck where it was. */
  searchFlashcards: FlashcardStore;
}

export async function loadLearnerStores(
  services: Services,
  database: DeviceDatabase,
  ownerId: string,
): Promise<LearnerStores> {
  const [collections, deck, searchDeck] = await Promise.all([
    loadSyncedCollections(database, ownerId),
    loadDeckStore(database, `${ownerId}/deck`),
    loadDeckStore(database, `${ownerId}/search-deck`),
  ]);
  const clock = createChangeClock(services.getCurrentTime);
  listChangeTimestamps(collections).forEach(clock.advanceTo);
  const progress = createProgressStore(collections, clock);
  const flashcards = createFlashcardStore(services, deck, progress);
  const searchFlashcards = createFlashcardStore(services, searchDeck, progress);
  // Undo must not restore a mark that a reset has cleared since the swipe.
  collections.resets.subscribe(flashcards.clearUndoStack);
  collections.resets.subscribe(searchFlashcards.clearUndoStack);

  return {
    ownerId,
    progress,
    settings: createSettingsStore(collections, clock),
    flashcards,
    searchFlashcards,
  };
}
