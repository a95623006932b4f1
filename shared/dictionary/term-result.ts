import type { Catalog } from '@/shared/catalog/catalog';
import { toWordId } from '@/shared/catalog/word-id';
import { getSortKey, type Word } from '@/shared/catalog/word-schema';

import type { DictionaryEntry } from './dictionary-entry';
import { findNearestWord } from './nearest-word';

export type TermResult =
  | { type: 'word'; word: Word }
  | { type: 'dictionary'; entry: DictionaryEntry }
  | { type: 'unknown'; nearestWord: Word | undefined };

/** Returns the result for a `term` that `resolveTerm` did not find, given the dictionary's `entry` for it. */
export function createTermResult(
  catalog: Catalog,
  term: string,
  entry: DictionaryEntry | undefined,
): TermResult {
  if (!entry) return { type: 'unknown', nearestWord: findNearestWord(catalog, term) };
  // Only the dictionary knows that "geese" is a form of the custom word "goose".
  const word = catalog.findWord(entry.headword);
  return word ? { type: 'word', word } : { type: 'dictionary', entry };
}

/** Returns `undefined` if `term` is the headword of `word`. */
export function formatSourceForm(word: Word, term: string): string | undefined {
  return toWordId(term) === getSortKey(word) ? undefined : `From “${term.trim()}”`;
}
