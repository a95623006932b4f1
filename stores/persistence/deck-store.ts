import { z } from 'zod';

import type { DeviceDatabase } from '@/services/storage/device-database';
import { deckQuerySchema } from '@/shared/deck/deck';
import { createDerivedStore, type ReadonlyStore } from '@/stores/readonly-store';

import { loadValueStore } from './value-store';

const deckSchema = z.object({
  id: z.string(),
  query: deckQuerySchema,
  wordIds: z.array(z.string()),
  /** True for a deck made of the previous deck's unmastered words. */
  isRepeat: z.boolean(),
});
type Deck = z.infer<typeof deckSchema>;

const positionSchema = z.object({
  deckId: z.string(),
  cardIndex: z.int().nonnegative(),
  masteredCount: z.int().nonnegative(),
});
type DeckPosition = Omit<z.infer<typeof positionSchema>, 'deckId'>;

const EMPTY_DECK: Deck = {
  id: '',
  query: { exam: null, filter: 'all', searchText: '', order: 'importance' },
  wordIds: [],
  isRepeat: false,
};
const INITIAL_POSITION: DeckPosition = { cardIndex: 0, masteredCount: 0 };

export type DeckState = Deck & DeckPosition;

export interface DeckStore extends ReadonlyStore<DeckState> {
  /** A change of `id` moves the position to the first card. */
  updateDeck: (changes: Partial<Deck>) => void;
  setPosition: (position: DeckPosition) => void;
}

/** The position is stored apart from `wordIds`, so a swipe writes only a few bytes. */
export async function loadDeckStore(database: DeviceDatabase, path: string): Promise<DeckStore> {
  const [deck, position] = await Promise.all([
    loadValueStore(database, path, deckSchema, EMPTY_DECK),
    loadValueStore(database, `${path}Position`, positionSchema, {
      deckId: EMPTY_DECK.id,
      ...INITIAL_POSITION,
    }),
  ]);

  const store = createDerivedStore([deck, position], (): DeckState => {
    const { deckId, ...storedPosition } = position.getState();
    const isPositionOfDeck = deckId === deck.getState().id;
    return { ...deck.getState(), ...(isPositionOfDeck ? storedPosition : INITIAL_POSITION) };
  });

  return {
    ...store,
    updateDeck: deck.updateValue,
    setPosition: (newPosition) =>
      position.updateValue({ ...newPosition, deckId: deck.getState().id }),
  };
}
