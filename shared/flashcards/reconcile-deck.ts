import type { Catalog } from '@/shared/catalog/catalog';
import type { ProgressView } from '@/shared/progress/progress-view';
import type { RandomGenerator } from '@/shared/random/shuffle';
import { listByImportance } from '@/shared/words/word-query';
import type { WordFilter } from '@/shared/words/word-selection';

import { listDeckWordIds, type DeckQuery } from './deck';

/** The filters that a word can stop matching because it was swiped. */
const SWIPE_DEPENDENT_FILTERS: readonly WordFilter[] = ['mastered', 'unmastered', 'unseen'];

interface DeckCards {
  wordIds: string[];
  cardIndex: number;
}

/**
 * Removes the cards that no longer match `query` and appends new matches. The deck's own swipes
 * remove no card. A repeat deck has only unmastered words ahead of `cardIndex`.
 */
export function reconcileDeck(
  catalog: Catalog,
  { query, wordIds, cardIndex, isRepeat }: DeckCards & { query: DeckQuery; isRepeat: boolean },
  progressView: ProgressView,
  random: RandomGenerator,
): DeckCards {
  const matchingIds = new Set(listDeckWordIds(catalog, query, progressView, random));
  const filter = SWIPE_DEPENDENT_FILTERS.includes(query.filter) ? 'all' : query.filter;
  const eligibleIds = new Set(
    listByImportance(catalog, { ...query, filter }, progressView).map((word) => word.id),
  );
  const deckIds = new Set(wordIds);
  const isUnmastered = (id: string): boolean => !progressView.getProgress(id).mastered;

  const swipedIds = wordIds.slice(0, cardIndex).filter((id) => eligibleIds.has(id));
  // Every card of a repeat deck was swiped in the deck before it.
  const remainingIds = wordIds
    .slice(cardIndex)
    .filter((id) => (isRepeat ? eligibleIds.has(id) && isUnmastered(id) : matchingIds.has(id)));
  const newIds = [...matchingIds].filter(
    (id) => !deckIds.has(id) && (!isRepeat || isUnmastered(id)),
  );

  return { wordIds: [...swipedIds, ...remainingIds, ...newIds], cardIndex: swipedIds.length };
}
