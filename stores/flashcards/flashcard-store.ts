import { dequal } from 'dequal/lite';
import { createStore } from 'zustand/vanilla';

import { listDeckWordIds, type DeckQuery } from '@/shared/flashcards/deck';
import { reconcileDeck } from '@/shared/flashcards/reconcile-deck';
import type { LearnerContext } from '@/stores/learner-context';
import type { ProgressStore } from '@/stores/progress/progress-store';
import { createDerivedStore, type ReadonlyStore } from '@/stores/readonly-store';
import type { ReviewRecorder } from '@/stores/review/review-recorder';

import type { DeckState, DeckStore } from './deck-store';

export type FlashcardState = DeckState & { canUndo: boolean };

/** A deck of flashcards, with its position and undo stack. */
export interface FlashcardStore extends ReadonlyStore<FlashcardState> {
  /** Starts a new deck, with `changes` applied to the current query. */
  startDeck: (changes: Partial<DeckQuery>) => void;
  restartDeck: () => void;
  /** Continues another owner's deck at its position. */
  copyDeck: (source: DeckState) => void;
  /** Starts a new deck from the current deck's words that are not mastered. */
  repeatUnmastered: () => void;
  /** Applies the changes made outside the deck. Starts a new deck if `changes` alters the query. */
  refreshDeck: (changes: Partial<DeckQuery>) => void;
  swipeCard: (isMastered: boolean) => void;
  undoSwipe: () => void;
  clearUndoStack: () => void;
}

interface Swipe {
  wordId: string;
  undoReview: () => void;
}

export function createFlashcardStore(
  { services: { random, createUuid }, database, words }: LearnerContext,
  deck: DeckStore,
  progress: ProgressStore,
  recordReview: ReviewRecorder,
): FlashcardStore {
  const undoStack = createStore<{ swipes: Swipe[] }>(() => ({ swipes: [] }));
  const clearUndoStack = (): void => undoStack.setState({ swipes: [] });
  const store = createDerivedStore([deck, undoStack], () => ({
    ...deck.getState(),
    canUndo: undoStack.getState().swipes.length > 0,
  }));

  const listWordIds = (query: DeckQuery): string[] =>
    listDeckWordIds(words.getState(), query, progress.getState(), random);
  const isUnmastered = (wordId: string): boolean =>
    !progress.getState().getProgress(wordId).mastered;

  function replaceDeck(query: DeckQuery, wordIds: string[], isRepeat: boolean): void {
    clearUndoStack();
    deck.updateDeck({ id: createUuid(), query, wordIds, isRepeat });
  }

  function startDeck(changes: Partial<DeckQuery>): void {
    const query = { ...deck.getState().query, ...changes };
    replaceDeck(query, listWordIds(query), false);
  }

  /** Recounts `masteredCount`, because a swiped word's mark can have changed since its swipe. */
  function moveToCard(cardIndex: number): void {
    const swipedIds = deck.getState().wordIds.slice(0, cardIndex);
    deck.setPosition({
      cardIndex,
      masteredCount: cardIndex - swipedIds.filter(isUnmastered).length,
    });
  }

  function refreshDeck(changes: Partial<DeckQuery>): void {
    const current = deck.getState();
    if (!dequal({ ...current.query, ...changes }, current.query)) return startDeck(changes);

    const { wordIds, cardIndex } = reconcileDeck(
      words.getState(),
      current,
      progress.getState(),
      random,
    );
    const hasBegun = current.cardIndex > 0 || current.isRepeat;
    // Before the first swipe, new matches are sorted in instead of appended.
    if (!hasBegun && !dequal(wordIds, current.wordIds)) return startDeck({});

    const deckIds = new Set(wordIds);
    undoStack.setState(({ swipes }) => ({
      swipes: swipes.filter(({ wordId }) => deckIds.has(wordId)),
    }));
    database.runTransaction(() => {
      deck.updateDeck({ wordIds });
      moveToCard(cardIndex);
    });
  }

  return {
    ...store,
    startDeck,
    restartDeck: () => startDeck({}),
    clearUndoStack,
    copyDeck({ query, wordIds, isRepeat, cardIndex, masteredCount }) {
      replaceDeck(query, wordIds, isRepeat);
      deck.setPosition({ cardIndex, masteredCount });
    },
    repeatUnmastered() {
      const { query, wordIds } = deck.getState();
      replaceDeck(query, wordIds.filter(isUnmastered), true);
    },
    refreshDeck,
    swipeCard(isMastered) {
      const { wordIds, cardIndex, masteredCount } = deck.getState();
      const wordId = wordIds[cardIndex];
      if (!wordId) return;
      database.runTransaction(() => {
        const undoReview = recordReview(wordId, isMastered, 'flashcards');
        undoStack.setState(({ swipes }) => ({ swipes: [...swipes, { wordId, undoReview }] }));
        deck.setPosition({
          cardIndex: cardIndex + 1,
          masteredCount: masteredCount + (isMastered ? 1 : 0),
        });
      });
    },
    undoSwipe() {
      const { swipes } = undoStack.getState();
      const swipe = swipes.at(-1);
      if (!swipe) return;
      undoStack.setState({ swipes: swipes.slice(0, -1) });
      database.runTransaction(() => {
        swipe.undoReview();
        moveToCard(deck.getState().cardIndex - 1);
      });
    },
  };
}
