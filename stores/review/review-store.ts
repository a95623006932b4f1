import { createStore } from 'zustand/vanilla';

import { selectRecords } from '@/services/storage/record-queries';
import { buildRecordDeletion, buildUpsert } from '@/services/storage/record-statements';
import type { WordReviewState } from '@/shared/progress/progress-view';
import { applyResets } from '@/shared/progress/resets';
import { isReviewActive, type Review, type ReviewRating } from '@/shared/review/review';
import type { ReviewState } from '@/shared/review/review-state';
import { applyReview, replayReviews } from '@/shared/review/scheduler';
import type { Timestamp } from '@/shared/time/timestamp';
import type { LearnerContext } from '@/stores/learner-context';
import { ImmutableMap } from '@/stores/persistence/immutable-map';
import { listRecords } from '@/stores/persistence/record-store';
import { getSingleton } from '@/stores/persistence/synced-collections';
import type { ReadonlyStore } from '@/stores/readonly-store';

interface AddedReview {
  reviewedAt: Timestamp;
  state: ReviewState;
  undoReview: () => void;
}

/** Some or all of a word's active reviews, and its state before them. */
interface WordLog {
  initialState: ReviewState | null;
  reviews: Set<Review>;
}

/** The result of replaying each word's reviews. It is stored, so that launch reads no log. */
export interface ReviewStore extends ReadonlyStore<{ states: ImmutableMap<WordReviewState> }> {
  loadStates: () => Promise<void>;
  addReview: (wordId: string, rating: ReviewRating) => AddedReview;
  /** Loads the reviews of `wordIds`. */
  loadLogs: (wordIds: readonly string[]) => Promise<void>;
  /** Recomputes the states of `wordIds`, whose logs must have been loaded. */
  replayLogs: (wordIds: readonly string[]) => void;
  /** Returns the words that have a state. */
  listWordIds: () => string[];
  deleteAllStates: () => void;
}

export function createReviewStore({
  services,
  database,
  ownerId,
  collections,
  clock,
}: LearnerContext): ReviewStore {
  const scope = { ownerId, collection: 'reviewStates' };
  const store = createStore(() => ({
    states: new ImmutableMap((state: WordReviewState) => state.wordId),
  }));
  /** The reviews added since launch or since their word's last replay, so that an undo needs no read. */
  const recentLogs = new Map<string, WordLog>();

  function listWordIds(): string[] {
    const states = store.getState().states.listValues();
    return states.map((state) => state.wordId);
  }

  function saveStates(newStates: WordReviewState[]): void {
    if (newStates.length === 0) return;
    const entries = newStates.map((state): [string, WordReviewState] => [state.wordId, state]);
    database.writeStatement(buildUpsert(scope, entries, false));
    store.setState(({ states }) => ({ states: states.withValues(newStates) }));
  }

  function deleteStates(wordIds: string[]): void {
    if (wordIds.length === 0) return;
    database.writeStatement(buildRecordDeletion(scope, wordIds));
    store.setState(({ states }) => ({ states: states.withoutKeys(wordIds) }));
  }

  function saveReplayedStates(logsByWordId: Map<string, WordLog>): void {
    const newStates: WordReviewState[] = [];
    const unstartedWordIds: string[] = [];
    logsByWordId.forEach(({ initialState, reviews }, wordId) => {
      const state = replayReviews(initialState, [...reviews]);
      if (state) newStates.push({ ...state, wordId });
      else unstartedWordIds.push(wordId);
    });
    database.runTransaction(() => {
      saveStates(newStates);
      deleteStates(unstartedWordIds);
    });
  }

  function getV1State(wordId: string): ReviewState | null {
    const progress = collections.progress.getState().records.get(wordId);
    return progress ? applyResets(progress, getSingleton(collections.resets) ?? {}).review : null;
  }

  function replayLogs(wordIds: readonly string[]): void {
    if (wordIds.length === 0) return;
    const logs = new Map<string, WordLog>();
    for (const wordId of wordIds) {
      logs.set(wordId, { initialState: getV1State(wordId), reviews: new Set() });
      recentLogs.delete(wordId);
    }
    const resetAt = getSingleton(collections.resets)?.review;
    for (const review of listRecords(collections.reviews)) {
      if (isReviewActive(review, resetAt)) logs.get(review.wordId)?.reviews.add(review);
    }
    saveReplayedStates(logs);
  }

  function undoReview(review: Review): void {
    const { wordId } = review;
    const recentLog = recentLogs.get(wordId);
    database.runTransaction(() => {
      collections.reviews.saveRecords([{ ...review, isUndone: true }]);
      if (recentLog?.reviews.has(review)) {
        recentLog.reviews.delete(review);
        saveReplayedStates(new Map([[wordId, recentLog]]));
      } else {
        // Since the review, a replay has loaded the word's log, or a reset has dropped the unloaded part.
        replayLogs([wordId]);
      }
    });
  }

  function addReview(wordId: string, rating: ReviewRating): AddedReview {
    const review: Review = {
      id: services.createUuid(),
      wordId,
      reviewedAt: clock.issueTimestamp(),
      localDate: clock.getToday(),
      ...(clock.isDateUncertain() && { isDateUncertain: true }),
      rating,
      isUndone: false,
    };
    const previousState = store.getState().states.get(wordId) ?? getV1State(wordId);
    const state = { ...applyReview(previousState, review), wordId };
    database.runTransaction(() => {
      collections.reviews.saveRecords([review]);
      saveStates([state]);
    });

    const recentLog = recentLogs.get(wordId) ?? { initialState: previousState, reviews: new Set() };
    recentLog.reviews.add(review);
    recentLogs.set(wordId, recentLog);
    return { reviewedAt: review.reviewedAt, state, undoReview: () => undoReview(review) };
  }

  return {
    ...store,
    addReview,
    replayLogs,
    listWordIds,
    async loadStates() {
      const { sent } = await selectRecords<WordReviewState>(database, scope, { type: 'all' });
      store.setState(({ states }) => ({ states: states.withValues(sent) }));
    },
    async loadLogs(wordIds) {
      if (wordIds.length > 0)
        await collections.reviews.loadRecords({ type: 'reviews_of_words', wordIds });
    },
    deleteAllStates() {
      recentLogs.clear();
      deleteStates(listWordIds());
    },
  };
}
