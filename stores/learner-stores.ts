import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/services';
import type { DeviceDatabase } from '@/services/storage/device-database';

import { createChangeClock, type ChangeClock } from './change-clock';
import { createFlashcardStore, type FlashcardStore } from './flashcard-store';
import { createHistoryStore, type HistoryStore } from './history-store';
import { createOwnershipStore, type OwnershipStore } from './ownership-store';
import { loadDeckStore } from './persistence/deck-store';
import { loadQueryCache, type QueryCache } from './persistence/query-cache';
import { loadSyncStateStore, type SyncStateStore } from './persistence/sync-state-store';
import {
  listChangeTimestamps,
  loadSyncedCollections,
  type SyncedCollections,
} from './persistence/synced-collections';
import { createProgressStore, type ProgressStore } from './progress-store';
import { createQuizStore, type QuizStore } from './quiz-store';
import { createReviewRecorder, type ReviewRecorder } from './review-recorder';
import { createSettingsStore, type SettingsStore } from './settings-store';
import { createStudyDayStore, type StudyDayStore } from './study-day-store';

export const GUEST_OWNER_ID = 'guest';

/** The data of one owner: the guest or an account. */
export interface LearnerStores {
  ownerId: string;
  collections: SyncedCollections;
  syncState: SyncStateStore;
  clock: ChangeClock;
  progress: ProgressStore;
  settings: SettingsStore;
  studyDays: StudyDayStore;
  recordReview: ReviewRecorder;
  flashcards: FlashcardStore;
  /** A separate deck for search results, so that a search leaves the main deck where it was. */
  searchFlashcards: FlashcardStore;
  history: HistoryStore;
  quizzes: QuizStore;
  queryCache: QueryCache;
  ownership: OwnershipStore;
  /** Unsent text by field. It is not persisted. */
  drafts: StoreApi<Record<string, string>>;
}

export async function loadLearnerStores(
  services: Services,
  database: DeviceDatabase,
  ownerId: string,
): Promise<LearnerStores> {
  const [collections, syncState, queryCache, deck, searchDeck] = await Promise.all([
    loadSyncedCollections(database, ownerId),
    loadSyncStateStore(database, ownerId),
    loadQueryCache(services.storage, ownerId),
    loadDeckStore(database, `${ownerId}/deck`),
    loadDeckStore(database, `${ownerId}/searchDeck`),
  ]);
  const clock = createChangeClock(services.getCurrentTime, syncState);
  listChangeTimestamps(collections).forEach(clock.advanceTo);
  const ownership = createOwnershipStore(queryCache.queryClient);
  const progress = createProgressStore(collections, clock, ownership);
  const studyDays = createStudyDayStore(services, collections.studyDays);
  const recordReview = createReviewRecorder(services, clock, progress, studyDays);
  const flashcards = createFlashcardStore(services, deck, progress, recordReview);
  const searchFlashcards = createFlashcardStore(services, searchDeck, progress, recordReview);
  // Undo must not restore a mark that a reset has cleared since the swipe.
  collections.resets.subscribe(flashcards.clearUndoStack);
  collections.resets.subscribe(searchFlashcards.clearUndoStack);

  return {
    ownerId,
    collections,
    syncState,
    clock,
    progress,
    settings: createSettingsStore(collections, clock),
    studyDays,
    recordReview,
    flashcards,
    searchFlashcards,
    history: createHistoryStore(collections, clock, services.audioCache),
    quizzes: createQuizStore(services, collections, clock, progress, recordReview),
    queryCache,
    ownership,
    drafts: createStore(() => ({})),
  };
}
