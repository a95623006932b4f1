import { createStore } from 'zustand/vanilla';

import type { ExamSelection } from '@/shared/catalog/exams';
import { listDeckWordIds, type DeckQuery } from '@/shared/deck/deck';

import type { LearnerContext } from './learner-context';
import type { DeckState, DeckStore } from './persistence/deck-store';
import type { ProgressStore } from './progress-store';
import { createDerivedStore, type ReadonlyStore } from './readonly-store';
import type { ReviewRecorder } from './review-recorder';

export type FlashcardState = DeckState & { canUndo: boolean };

/** A deck of the Flashcards tab. */
export interface FlashcardStore extends ReadonlyStore<FlashcardState> {
  /** Starts a new deck, with `changes` applied to the current query. */
  startDeck: (changes: Partial<DeckQuery>) => void;
  restartDeck: () => void;
  /** Continues another owner's deck at its position. */
  copyDeck: (source: DeckState) => void;
  /** Starts a new deck from the current deck's words that are not mastered. */
  repeatUnmastered: () => void;
  /**
   * Rebuilds a deck that is for another exam, or that has not begun and whose words have changed.
   * A deck that has begun only gains the bonus words unlocked since.
   */
  refreshDeck: (exam: ExamSelection) => void;
  swipeCard: (isMastered: boolean) => void;
  undoSwipe: () => void;
  clearUndoStack: () => void;
}

interface Swipe {
  isMastered: boolean;
  undoReview: () => void;
  previousSwipe: Swipe | null;
}

export function createFlashcardStore(
  { services: { catalog, random, createUuid }, database }: LearnerContext,
  deck: DeckStore,
  progress: ProgressStore,
  recordReview: ReviewRecorder,
): FlashcardStore {
  const undoStack = createStore<{ lastSwipe: Swipe | null }>(() => ({ lastSwipe: null }));
  const clearUndoStack = (): void => undoStack.setState({ lastSwipe: null });
  const store = createDerivedStore([deck, undoStack], () => ({
    ...deck.getState(),
    canUndo: undoStack.getState().lastSwipe !== null,
  }));

  const listWordIds = (query: DeckQuery): string[] =>
    listDeckWordIds(catalog, query, progress.getState(), random);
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

  function hasOutdatedWords(): boolean {
    const { query, wordIds } = deck.getState();
    const currentIds = new Set(listWordIds(query));
    return currentIds.size !== wordIds.length || wordIds.some((id) => !currentIds.has(id));
  }

  function appendUnlockedBonusWords(): void {
    const { query, wordIds } = deck.getState();
    const deckWordIds = new Set(wordIds);
    const newWordIds = listWordIds(query).filter(
      (id) => catalog.getWord(id)?.isBonus && !deckWordIds.has(id) && isUnmastered(id),
    );
    if (newWordIds.length > 0) deck.updateDeck({ wordIds: [...wordIds, ...newWordIds] });
  }

  function movePosition(step: 1 | -1, isMastered: boolean): void {
    const { cardIndex, masteredCount } = deck.getState();
    deck.setPosition({
      cardIndex: cardIndex + step,
      masteredCount: masteredCount + (isMastered ? step : 0),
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
    refreshDeck(exam) {
      const { query, cardIndex, isRepeat } = deck.getState();
      const hasBegun = cardIndex > 0 || isRepeat;
      if (query.exam !== exam || (!hasBegun && hasOutdatedWords())) startDeck({ exam });
      else if (hasBegun) appendUnlockedBonusWords();
    },
    swipeCard(isMastered) {
      const { wordIds, cardIndex } = deck.getState();
      const wordId = wordIds[cardIndex];
      if (!wordId) return;
      database.runTransaction(() => {
        const undoReview = recordReview(wordId, isMastered, 'flashcards');
        undoStack.setState(({ lastSwipe: previousSwipe }) => ({
          lastSwipe: { isMastered, undoReview, previousSwipe },
        }));
        movePosition(1, isMastered);
      });
    },
    undoSwipe() {
      const swipe = undoStack.getState().lastSwipe;
      if (!swipe) return;
      undoStack.setState({ lastSwipe: swipe.previousSwipe });
      database.runTransaction(() => {
        swipe.undoReview();
        movePosition(-1, swipe.isMastered);
      });
    },
  };
}
