import { z } from 'zod';

import type { Catalog } from '@/shared/catalog/catalog';
import type { ProgressView } from '@/shared/progress/progress-view';
import { shuffleItems, type RandomGenerator } from '@/shared/random/shuffle';
import { queryWords, wordQuerySchema } from '@/shared/words/word-query';

export const DECK_ORDERS = ['importance', 'alphabetical', 'shuffled'] as const;
export type DeckOrder = (typeof DECK_ORDERS)[number];

export const deckQuerySchema = wordQuerySchema.extend({ order: z.enum(DECK_ORDERS) });
export type DeckQuery = z.infer<typeof deckQuerySchema>;

/** Returns the IDs of the unlocked words that match `query`, in `query.order`. */
export function listDeckWordIds(
  catalog: Catalog,
  query: DeckQuery,
  view: ProgressView,
  random: RandomGenerator,
): string[] {
  const words = queryWords(catalog, query, view).filter((word) => !view.isLocked(word));
  const wordIds = words.map((word) => word.id);

  switch (query.order) {
    case 'alphabetical':
      return wordIds;
    case 'shuffled':
      return shuffleItems(wordIds, random);
    case 'importance': {
      const matches = new Set(words);
      const coreWords = catalog.listStudyOrder(query.exam).filter((word) => matches.has(word));
      const bonusWords = words.filter((word) => word.isBonus);
      return [...coreWords, ...bonusWords].map((word) => word.id);
    }
  }
}
