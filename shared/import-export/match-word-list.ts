import type { Catalog } from '@/shared/catalog/catalog';
import { resolveTerm } from '@/shared/catalog/resolve-term';

import { extractTerm } from './extract-term';
import { ImportError, MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from './import-error';
import { countCatalogWords, parseListTable } from './list-table';
import { selectWordCells } from './word-cells';

export interface WordListMatch {
  matchedWordIds: string[];
  /** In lower case. */
  unmatchedTerms: string[];
}

/** In a list of lines such as `abate to lessen`, nothing marks where the term ends. */
function removeTrailingDefinitions(catalog: Catalog, terms: string[]): string[] {
  const firstWords = terms.map((term) => term.split(/[\s-]/)[0] ?? '');
  return countCatalogWords(catalog, firstWords) > 2 * countCatalogWords(catalog, terms)
    ? firstWords
    : terms;
}

/** Removes the leading capitalized phrases, such as `GRE week 1`, that are not catalog words. */
function removeTitles(catalog: Catalog, terms: string[]): string[] {
  const firstIndex = terms.findIndex((term) => !/^[A-Z]\S* /.test(term) || catalog.findWord(term));
  return terms.slice(Math.max(0, firstIndex));
}

/** Matches plain lines, CSV, TSV or an Anki or Quizlet export to the catalog. Throws `ImportError`. */
export function matchWordList(catalog: Catalog, text: string): WordListMatch {
  if (text.length > MAX_IMPORT_BYTES) throw new ImportError('too_large');
  const cells = selectWordCells(catalog, parseListTable(catalog, text));
  if (cells.length > MAX_IMPORT_ROWS) throw new ImportError('too_many_rows');

  const terms = cells.map(extractTerm).filter((term) => term !== '');
  const matchedWordIds = new Set<string>();
  const unmatchedTerms = new Set<string>();
  for (const term of removeTitles(catalog, removeTrailingDefinitions(catalog, terms))) {
    const word =
      resolveTerm(catalog, term) ?? resolveTerm(catalog, term.replace(/^(to|an?|the) /i, ''));
    if (word) matchedWordIds.add(word.id);
    else unmatchedTerms.add(term.toLowerCase().normalize());
  }
  return { matchedWordIds: [...matchedWordIds], unmatchedTerms: [...unmatchedTerms] };
}
