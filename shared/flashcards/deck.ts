import { z } from 'zod';

import type { Catalog } from '@/shared/catalog/catalog';
import { compareWords } from '@/shared/catalog/word-schema';
import type { ProgressView } from '@/shared/progress/progress-view';
import { shuffleItems, type RandomGenerator } from '@/shared/random/shuffle';
import { listByImportance, wordQuerySchema } from '@/shared/words/word-query';

export const DECK_ORDERS = ['importance', 'alphabetical', 'shuffled'] as const;
export type DeckOrder = (typeof DECK_ORDERS)[number];

export const deckQuerySchema = wordQuerySchema.extend({ order: z.enum(DECK_ORDERS) });
export type DeckQuery = z.infer<typeof deckQuerySchema>;
export type DeckOptions = Pick<DeckQuery, 'filter' | 'order'>;

/** Returns the IDs of the unlocked words that match `query`, in `query.order`. */
export function listDeckWordIds(
  catalog: Catalog,
  query: DeckQuery,
  progressView: ProgressView,
  random: RandomGenerator,
): string[] {
  const words = listByImportance(catalog, query, progressView);
  const wordIds = words.map((word) => word.id);
  switch (query.order) {
    case 'importance':
      return wordIds;
    case 'alphabetical':
      return [...words].sort(compareWords).map((word) => word.id);
    case 'shuffled':
      return shuffleItems(wordIds, random);
  }
}
