import type { Catalog } from '@/shared/catalog/catalog';
import { countTypingErrors, findNearestWord } from '@/shared/dictionary/nearest-word';
import { MAX_HEADWORD_LENGTH } from '@/shared/my-words/custom-word';

import type { ImportEntry } from './import-entry';
import { getFraction } from './layout/sample';
import { matchTerm } from './match-term';

/** `Unit 3`, or the letter above a section. */
const SECTION_TITLE =
  /\b(chapter|day|group|lesson|level|list|page|part|section|set|unit|week) ?\d|^[a-z]$/i;
const LIST_TITLE = /\b(words|vocab(ulary)?|list)\b/i;
export const SINGLE_WORD = /^[a-z]+$/i;
/** A batch with more unknown words is in another language, and searching for each would be slow. */
const MAX_MISSPELLING_COUNT = 50;
const MIN_LENGTH_FOR_ONE_ERROR = 6;
const MIN_LENGTH_FOR_TWO_ERRORS = 9;

export type ImportProblem =
  | { type: 'possible_title' | 'no_meaning' | 'term_too_long' }
  | { type: 'misspelling' | 'unseparated_meaning'; suggestion: ImportEntry };

/** Reads `Abate to lessen` as a word and its meaning. */
function splitAfterFirstWord(entry: ImportEntry): ImportEntry | undefined {
  if (entry.meaning && entry.term.length <= MAX_HEADWORD_LENGTH) return undefined;
  const [, term, meaning] = /^((?:to )?[^\s,;.]+)[\s,;.]+(\S[^]*)/.exec(entry.term) ?? [];
  return term && meaning
    ? { ...entry, term, meaning: `${meaning} ${entry.meaning}`.trim() }
    : undefined;
}

/** A term that has a meaning is usually a rare word, so only a long one counts as a misspelling. */
function isLikelyMisspelling({ term, meaning }: ImportEntry, headword: string): boolean {
  if (!meaning) return true;
  const errorCount = countTypingErrors(term.toLowerCase(), headword);
  return term.length >= (errorCount === 1 ? MIN_LENGTH_FOR_ONE_ERROR : MIN_LENGTH_FOR_TWO_ERRORS);
}

/**
 * Returns a function that says why an unmatched entry of a batch may not be what it seems.
 * `unknownTerms` are in neither the catalog nor the dictionary.
 */
export function createProblemFinder(
  catalog: Catalog,
  entries: ImportEntry[],
  unknownTerms: Set<string>,
): (entry: ImportEntry) => ImportProblem | undefined {
  function startsWithCatalogWord(entry: ImportEntry): boolean {
    const suggestion = unknownTerms.has(entry.term) && splitAfterFirstWord(entry);
    return Boolean(suggestion && matchTerm(catalog, suggestion.term));
  }
  const isUnseparatedList = getFraction(entries, startsWithCatalogWord) > 0.5;
  const unknownWordCount = [...unknownTerms].filter((term) => SINGLE_WORD.test(term)).length;

  function isPossibleTitle(entry: ImportEntry): boolean {
    if (SECTION_TITLE.test(entry.term)) return true;
    if (entry !== entries[0] || !entry.term.includes(' ') || !unknownTerms.has(entry.term))
      return false;
    return LIST_TITLE.test(entry.term) || (!entry.meaning && !isUnseparatedList);
  }

  return (entry) => {
    if (isPossibleTitle(entry)) return { type: 'possible_title' };
    if (!unknownTerms.has(entry.term)) return undefined;

    const suggestion = splitAfterFirstWord(entry);
    if (suggestion && (isUnseparatedList || startsWithCatalogWord(entry)))
      return { type: 'unseparated_meaning', suggestion };

    if (!SINGLE_WORD.test(entry.term) || unknownWordCount > MAX_MISSPELLING_COUNT) return undefined;
    const nearestWord = findNearestWord(catalog, entry.term);
    if (!nearestWord || !isLikelyMisspelling(entry, nearestWord.headword)) return undefined;
    return { type: 'misspelling', suggestion: { ...entry, term: nearestWord.headword } };
  };
}
