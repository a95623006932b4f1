import { z } from 'zod';

import type { Catalog } from '@/shared/catalog/catalog';
import { toWordId } from '@/shared/catalog/word-id';
import { getSortKey, type Word } from '@/shared/catalog/word-schema';
import type { ProgressView } from '@/shared/progress/progress-view';

import { listGroupWords, resolveWordGroup } from './word-group';
import { wordSelectionSchema, type WordFilter, type WordSelection } from './word-selection';

export const wordQuerySchema = wordSelectionSchema.extend({ searchText: z.string() });
export type WordQuery = z.infer<typeof wordQuerySchema>;

const FILTER_PREDICATES: Record<
  Exclude<WordFilter, 'all'>,
  (word: Word, progressView: ProgressView) => boolean
> = {
  favorites: (word, progressView) => progressView.getProgress(word.id).favorite,
  bookmarked: (word, progressView) => progressView.getProgress(word.id).bookmarked,
  mastered: (word, progressView) => progressView.getProgress(word.id).mastered,
  unmastered: (word, progressView) => !progressView.getProgress(word.id).mastered,
  unseen: (word, progressView) => !progressView.getProgress(word.id).seenAt,
  bonus: (word) => word.isBonus,
};

function filterWords(
  words: readonly Word[],
  filter: WordFilter,
  progressView: ProgressView,
): readonly Word[] {
  if (filter === 'all') return words;
  const matchesFilter = FILTER_PREDICATES[filter];
  return words.filter((word) => matchesFilter(word, progressView));
}

const HYPHEN_PATTERN = /[-\u2010-\u2014]/g;

/** Returns `text` without case, accents, apostrophes, spaces and hyphens. */
export function toSearchKey(text: string): string {
  return toWordId(text).replace(HYPHEN_PATTERN, '');
}

function hasPrefix(sortKey: string, prefix: string): boolean {
  // Comparing the first letter saves a string copy for most of the catalog.
  if (sortKey[0] !== prefix[0] && sortKey[0] !== '-') return false;
  return sortKey.replace(HYPHEN_PATTERN, '').startsWith(prefix);
}

/** Returns the words whose headword or British spelling starts with `searchText`. */
function searchWords(words: readonly Word[], searchText: string): readonly Word[] {
  const prefix = toSearchKey(searchText);
  if (prefix === '') return words;
  return words.filter(
    (word) =>
      hasPrefix(getSortKey(word), prefix) ||
      word.spellingVariants?.some((variant) => toSearchKey(variant).startsWith(prefix)),
  );
}

/** A group has its own order. An exam has the custom words, its core words in study order, then its bonus words. */
function listInStudyOrder(catalog: Catalog, { exam, group }: WordSelection): readonly Word[] {
  if (group) {
    const wordGroup = resolveWordGroup(catalog, group);
    return wordGroup ? listGroupWords(wordGroup, exam) : [];
  }
  const bonusWords = catalog.listWords(exam).filter((word) => word.isBonus);
  return catalog.listCustomWords().concat(catalog.listStudyOrder(exam), bonusWords);
}

function listAlphabetically(catalog: Catalog, selection: WordSelection): readonly Word[] {
  if (!selection.group) return catalog.listWords(selection.exam);
  const groupWords = new Set(listInStudyOrder(catalog, selection));
  return catalog.listWords(null).filter((word) => groupWords.has(word));
}

/** Returns the words that match `query`, locked ones included, from A to Z. */
export function queryWords(
  catalog: Catalog,
  query: WordQuery,
  progressView: ProgressView,
): readonly Word[] {
  const searchResults = searchWords(listAlphabetically(catalog, query), query.searchText);
  return filterWords(searchResults, query.filter, progressView);
}

/** Returns the unlocked words that match `query`, in study order. */
export function listByImportance(
  catalog: Catalog,
  query: WordQuery,
  progressView: ProgressView,
): readonly Word[] {
  const words = listInStudyOrder(catalog, query).filter((word) => !progressView.isLocked(word));
  return filterWords(searchWords(words, query.searchText), query.filter, progressView);
}
