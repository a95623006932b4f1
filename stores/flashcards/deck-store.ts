import type { DeviceDatabase } from '@/services/storage/device-database';
import type { DeckQuery } from '@/shared/flashcards/deck';
import { createValueStore } from '@/stores/persistence/value-store';
import { createDerivedStore, type ReadonlyStore } from '@/stores/readonly-store';

interface Deck {
  id: string;
  query: DeckQuery;
  wordIds: string[];
  /** True for a deck made of the previous deck's unmastered words. */
  isRepeat: boolean;
}

interface DeckPosition {
  cardIndex: number;
  masteredCount: number;
}

const EMPTY_DECK: Deck = {
  id: '',
  query: { exam: null, filter: 'all', searchText: '', order: 'importance' },
  wordIds: [],
  isRepeat: false,
};
const INITIAL_POSITION: DeckPosition = { cardIndex: 0, masteredCount: 0 };

export type DeckState = Deck & DeckPosition;

export interface DeckStore extends ReadonlyStore<DeckState> {
  loadDeck: () => Promise<void>;
  /** A change of `id` moves the position to the first card. */
  updateDeck: (changes: Partial<Deck>) => void;
  setPosition: (position: DeckPosition) => void;
}

/** The position is stored apart from `wordIds`, so a swipe writes only a few bytes. */
export function createDeckStore(
  database: DeviceDatabase,
  ownerId: string,
  collection: 'deck' | 'searchDeck' | 'groupDeck',
): DeckStore {
  const deck = createValueStore(database, { ownerId, collection }, EMPTY_DECK);
  const position = createValueStore(
    database,
    { ownerId, collection: `${collection}Position` },
    { deckId: EMPTY_DECK.id, ...INITIAL_POSITION },
  );

  const store = createDerivedStore([deck, position], (): DeckState => {
    const { deckId, ...storedPosition } = position.getState();
    const isPositionOfDeck = deckId === deck.getState().id;
    return { ...deck.getState(), ...(isPositionOfDeck ? storedPosition : INITIAL_POSITION) };
  });

  return {
    ...store,
    async loadDeck() {
      await Promise.all([deck.loadValue(), position.loadValue()]);
    },
    updateDeck: deck.updateValue,
    setPosition: (newPosition) =>
      position.updateValue({ ...newPosition, deckId: deck.getState().id }),
  };
}
