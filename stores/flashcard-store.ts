import type { Services } from '@/services/services';
import type { ExamSelection } from '@/shared/catalog/exams';
import { listDeckWordIds, type DeckQuery } from '@/shared/deck/deck';
import type { ProgressFields } from '@/shared/progress/word-progress';

import type { DeckState, DeckStore } from './persistence/deck-store';
import type { ProgressStore } from './progress-store';
import { createDerivedStore, type ReadonlyStore } from './readonly-store';

export type FlashcardState = DeckState & { canUndo: boolean };

/** The deck of the Flashcards tab. */
export interface FlashcardStore extends ReadonlyStore<FlashcardState> {
  /** Starts a new deck, with `changes` applied to the current query. */
  startDeck: (changes: Partial<DeckQuery>) => void;
  /** Starts a new deck from the current deck's words that are not mastered. */
  repeatUnmastered: () => void;
  /** Rebuilds a deck that has not begun or is for another exam. A running deck only gains unlocked bonus words. */
  refreshDeck: (exam: ExamSelection) => void;
  swipeCard: (isMastered: boolean) => void;
  undoSwipe: () => void;
}

interface Swipe {
  wordId: string;
  isMastered: boolean;
  previousFields: Partial<ProgressFields>;
}

export function createFlashcardStore(
  { catalog, random, createUuid }: Services,
  deck: DeckStore,
  progress: ProgressStore,
): FlashcardStore {
  let undoStack: Swipe[] = [];
  const store = createDerivedStore([deck], () => ({
    ...deck.getState(),
    canUndo: undoStack.length > 0,
  }));

  const listWordIds = (query: DeckQuery): string[] =>
    listDeckWordIds(catalog, query, progress.getState(), random);
  const isUnmastered = (wordId: string): boolean =>
    !progress.getState().getProgress(wordId).mastered;

  function replaceDeck(query: DeckQuery, wordIds: string[], isRepeat: boolean): void {
    undoStack = [];
    deck.updateDeck({ id: createUuid(), query, wordIds, isRepeat });
  }

  function startDeck(changes: Partial<DeckQuery>): void {
    const query = { ...deck.getState().query, ...changes };
    replaceDeck(query, listWordIds(query), false);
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
    repeatUnmastered() {
      const { query, wordIds } = deck.getState();
      replaceDeck(query, wordIds.filter(isUnmastered), true);
    },
    refreshDeck(exam) {
      const { query, cardIndex, isRepeat } = deck.getState();
      const hasBegun = cardIndex > 0 || isRepeat;
      if (hasBegun && query.exam === exam) appendUnlockedBonusWords();
      else startDeck({ exam });
    },
    swipeCard(isMastered) {
      const { wordIds, cardIndex } = deck.getState();
      const wordId = wordIds[cardIndex];
      if (!wordId) return;
      const { mastered, seenAt } = progress.getState().getProgress(wordId);
      undoStack.push({ wordId, isMastered, previousFields: { mastered, seenAt } });
      progress.markSeen(wordId);
      progress.changeProgress(wordId, { mastered: isMastered });
      movePosition(1, isMastered);
    },
    undoSwipe() {
      const swipe = undoStack.pop();
      if (!swipe) return;
      progress.changeProgress(swipe.wordId, swipe.previousFields);
      movePosition(-1, swipe.isMastered);
    },
  };
}
