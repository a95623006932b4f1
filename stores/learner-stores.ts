import type { Services } from '@/services/services';
import type { DeviceDatabase } from '@/services/storage/device-database';
import { createWordSource } from '@/shared/my-words/word-source';
import { INITIAL_PLAN_SESSION, type PlanSession } from '@/shared/plan/plan-session';
import type { PlanSettings } from '@/shared/plan/plan-settings';

import { createHistoryStore, type HistoryStore } from './assistant/history-store';
import { createChangeClock } from './change-clock';
import { createDraftStore, type DraftStore } from './draft-store';
import { createDeckStore } from './flashcards/deck-store';
import { createFlashcardStore, type FlashcardStore } from './flashcards/flashcard-store';
import type { LearnerContext } from './learner-context';
import { createMyWordsStore, type MyWordsStore } from './my-words/my-words-store';
import { loadQueryCache, type QueryCache } from './persistence/query-cache';
import { listRecords } from './persistence/record-store';
import { createSyncStateStore } from './persistence/sync-state-store';
import {
  createSyncedCollections,
  DEVICE_COLLECTIONS,
  getRecordStore,
  getSingleton,
} from './persistence/synced-collections';
import { createValueStore, type ValueStore } from './persistence/value-store';
import { createPlanOverviewStore, type PlanOverviewStore } from './plan/plan-overview-store';
import { createStudyDayStore, type StudyDayStore } from './plan/study-day-store';
import { createProgressStore, type ProgressStore } from './progress/progress-store';
import {
  createQuestionResultStore,
  type QuestionResultStore,
} from './questions/question-result-store';
import { createQuizStore, type QuizStore } from './quiz/quiz-store';
import { createDerivedStore } from './readonly-store';
import { createReviewRecorder, type ReviewRecorder } from './review/review-recorder';
import { createReviewStore, type ReviewStore } from './review/review-store';
import { createSettingsStore, type SettingsStore } from './settings/settings-store';
import { createOwnershipStore, type OwnershipStore } from './upgrades/ownership-store';

export const GUEST_OWNER_ID = 'guest';

interface PlanConflict {
  /** The guest's plan, while it differs from the account's and the learner has not chosen. */
  guestPlan: PlanSettings | null;
}

/** The data of one owner: the guest or an account. */
export interface LearnerStores extends LearnerContext {
  myWords: MyWordsStore;
  progress: ProgressStore;
  reviews: ReviewStore;
  settings: SettingsStore;
  planConflict: ValueStore<PlanConflict>;
  planSession: ValueStore<PlanSession>;
  planOverview: PlanOverviewStore;
  studyDays: StudyDayStore;
  recordReview: ReviewRecorder;
  flashcards: FlashcardStore;
  /** A separate deck for search results, so that a search leaves the main deck where it was. */
  searchFlashcards: FlashcardStore;
  /** The deck of the word group that was studied last. */
  groupFlashcards: FlashcardStore;
  history: HistoryStore;
  questionResults: QuestionResultStore;
  quizzes: QuizStore;
  queryCache: QueryCache;
  ownership: OwnershipStore;
  drafts: DraftStore;
}

/** Makes the next change later than every stored one, even if the device clock has been set back. */
function advanceClock(
  { collections, syncState, clock }: LearnerContext,
  reviews: ReviewStore,
): void {
  for (const { name } of DEVICE_COLLECTIONS) {
    for (const record of listRecords<{ updatedAt?: string }>(getRecordStore(collections, name)))
      clock.advanceTo(record.updatedAt ?? '');
  }
  for (const state of reviews.getState().states.listValues())
    clock.advanceTo(state.lastReviewedAt ?? '');
  Object.values(getSingleton(collections.resets) ?? {}).forEach(clock.advanceTo);
  clock.advanceTo(syncState.getState().lastServerTime ?? '');
}

export async function loadLearnerStores(
  services: Services,
  database: DeviceDatabase,
  ownerId: string,
): Promise<LearnerStores> {
  const collections = createSyncedCollections(database, ownerId);
  const syncState = createSyncStateStore(database, ownerId);
  const clock = createChangeClock(services.getCurrentTime, syncState);
  const { customWords, lists, listMembers } = collections;
  const words = createDerivedStore([customWords, lists, listMembers], () =>
    createWordSource(services.catalog, {
      customWords: listRecords(customWords),
      lists: listRecords(lists),
      listMembers: listRecords(listMembers),
    }),
  );
  const context = { services, database, ownerId, collections, syncState, clock, words };
  const reviews = createReviewStore(context);
  const deck = createDeckStore(database, ownerId, 'deck');
  const searchDeck = createDeckStore(database, ownerId, 'searchDeck');
  const groupDeck = createDeckStore(database, ownerId, 'groupDeck');
  const drafts = createDraftStore(database, ownerId);
  const planConflict = createValueStore<PlanConflict>(
    database,
    { ownerId, collection: 'planConflict' },
    { guestPlan: null },
  );
  const planSession = createValueStore(
    database,
    { ownerId, collection: 'planSession' },
    INITIAL_PLAN_SESSION,
  );

  const [queryCache] = await Promise.all([
    loadQueryCache(services, ownerId),
    syncState.loadValue(),
    planConflict.loadValue(),
    drafts.loadDrafts(),
    planSession.loadValue(),
    reviews.loadStates(),
    deck.loadDeck(),
    searchDeck.loadDeck(),
    groupDeck.loadDeck(),
    ...DEVICE_COLLECTIONS.filter(({ isLazy }) => !isLazy).map(({ name }) =>
      collections[name].loadRecords({ type: 'all' }),
    ),
  ]);
  advanceClock(context, reviews);

  const ownership = createOwnershipStore(queryCache.queryClient);
  const progress = createProgressStore(context, reviews, ownership);
  const settings = createSettingsStore(context);
  const studyDays = createStudyDayStore(context);
  const questionResults = createQuestionResultStore(context, studyDays);
  const recordReview = createReviewRecorder(context, reviews, progress, studyDays);
  const flashcards = createFlashcardStore(context, deck, progress, recordReview);
  const searchFlashcards = createFlashcardStore(context, searchDeck, progress, recordReview);
  const groupFlashcards = createFlashcardStore(context, groupDeck, progress, recordReview);
  // Undo must not restore a mark that a reset has cleared since the swipe.
  collections.resets.subscribe(flashcards.clearUndoStack);
  collections.resets.subscribe(searchFlashcards.clearUndoStack);
  collections.resets.subscribe(groupFlashcards.clearUndoStack);

  return {
    ...context,
    myWords: createMyWordsStore(context),
    progress,
    reviews,
    settings,
    planConflict,
    planSession,
    planOverview: createPlanOverviewStore(context, progress, settings, studyDays),
    studyDays,
    recordReview,
    flashcards,
    searchFlashcards,
    groupFlashcards,
    history: createHistoryStore(context),
    questionResults,
    quizzes: createQuizStore(context, { progress, settings, questionResults, recordReview }),
    queryCache,
    ownership,
    drafts,
  };
}
