import { dequal } from 'dequal/lite';
import { createStore } from 'zustand/vanilla';

import { selectRecords } from '@/services/storage/record-queries';
import { buildRecordDeletion, buildUpsert } from '@/services/storage/record-statements';
import type { WordReviewState } from '@/shared/progress/progress-view';
import { applyResets } from '@/shared/progress/resets';
import { isReviewActive, type Review, type ReviewRating } from '@/shared/review/review';
import type { ReviewState } from '@/shared/review/review-state';
import { applyReview, replayReviews } from '@/shared/review/scheduler';

import type { LearnerContext } from './learner-context';
import { ImmutableMap } from './persistence/immutable-map';
import { listRecords } from './persistence/record-store';
import { getSingleton } from './persistence/synced-collections';
import type { ReadonlyStore } from './readonly-store';

interface AddedReview {
  state: ReviewState;
  undoReview: () => void;
}

/** The result of replaying each word's reviews. It is stored, so that launch reads no log. */
export interface ReviewStore extends ReadonlyStore<{ states: ImmutableMap<WordReviewState> }> {
  loadStates: () => Promise<void>;
  addReview: (wordId: string, rating: ReviewRating) => AddedReview;
  /** Loads the reviews of `wordIds`. */
  loadLogs: (wordIds: readonly string[]) => Promise<void>;
  /** Recomputes the states of `wordIds`, whose logs must have been loaded. */
  replayLogs: (wordIds: readonly string[]) => void;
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
  const store = createStore(() => ({ states: new ImmutableMap<WordReviewState>() }));
  const toEntries = (states: WordReviewState[]): [string, WordReviewState][] =>
    states.map((state) => [state.wordId, state]);

  function saveStates(newStates: WordReviewState[]): void {
    if (newStates.length === 0) return;
    database.writeStatement(buildUpsert(scope, toEntries(newStates), false));
    store.setState(({ states }) => ({ states: states.withEntries(toEntries(newStates)) }));
  }

  function deleteStates(wordIds: string[]): void {
    if (wordIds.length === 0) return;
    database.writeStatement(buildRecordDeletion(scope, wordIds));
    store.setState(({ states }) => ({ states: states.withoutKeys(wordIds) }));
  }

  function getInitialState(wordId: string): ReviewState | null {
    const progress = collections.progress.getState().records.get(wordId);
    return progress ? applyResets(progress, getSingleton(collections.resets) ?? {}).review : null;
  }

  async function loadLogs(wordIds: readonly string[]): Promise<void> {
    if (wordIds.length > 0)
      await collections.reviews.loadRecords({ type: 'reviews_of_words', wordIds });
  }

  function replayLogs(wordIds: readonly string[]): void {
    if (wordIds.length === 0) return;
    const resetAt = getSingleton(collections.resets)?.review;
    const logs = new Map(wordIds.map((wordId): [string, Review[]] => [wordId, []]));
    for (const review of listRecords(collections.reviews)) {
      if (isReviewActive(review, resetAt)) logs.get(review.wordId)?.push(review);
    }

    const newStates: WordReviewState[] = [];
    const unstartedWordIds: string[] = [];
    logs.forEach((log, wordId) => {
      const state = replayReviews(getInitialState(wordId), log);
      if (state) newStates.push({ ...state, wordId });
      else unstartedWordIds.push(wordId);
    });
    database.runTransaction(() => {
      saveStates(newStates);
      deleteStates(unstartedWordIds);
    });
  }

  /** Needed if the word has other reviews after this one, for example from a pull. */
  async function undoByReplay(review: Review): Promise<void> {
    await loadLogs([review.wordId]);
    database.runTransaction(() => {
      collections.reviews.saveRecords([{ ...review, isUndone: true }]);
      replayLogs([review.wordId]);
    });
  }

  function addReview(wordId: string, rating: ReviewRating): AddedReview {
    const review: Review = {
      id: services.createUuid(),
      wordId,
      reviewedAt: clock.issueTimestamp(),
      localDate: clock.getToday(),
      rating,
      isUndone: false,
    };
    const previousState = store.getState().states.get(wordId);
    const state = { ...applyReview(previousState ?? getInitialState(wordId), review), wordId };
    collections.reviews.saveRecords([review]);
    saveStates([state]);

    function undoReview(): void {
      if (!dequal(store.getState().states.get(wordId), state)) {
        undoByReplay(review).catch((error: unknown) =>
          services.logger.logError('The review log could not be read for an undo', error),
        );
        return;
      }
      collections.reviews.saveRecords([{ ...review, isUndone: true }]);
      if (previousState) saveStates([previousState]);
      else deleteStates([wordId]);
    }
    return { state, undoReview };
  }

  return {
    ...store,
    addReview,
    loadLogs,
    replayLogs,
    async loadStates() {
      const { sent } = await selectRecords<WordReviewState>(database, scope, { type: 'all' });
      store.setState(({ states }) => ({ states: states.withEntries(toEntries(sent)) }));
    },
    deleteAllStates() {
      const states = store.getState().states.listValues();
      deleteStates(states.map((state) => state.wordId));
    },
  };
}
