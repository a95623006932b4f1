import type { Catalog } from '@/shared/catalog/catalog';

import { extractTerm } from './extract-term';
import { ImportError, MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from './import-error';
import { parseListTable } from './list-table';
import { selectWordCells } from './word-cells';

export interface WordListMatch {
  matchedWordIds: string[];
  /** In lower case. */
  unmatchedTerms: string[];
}

/** Matches plain lines, CSV, TSV or an Anki or Quizlet export to the catalog. Throws `ImportError`. */
export function matchWordList(catalog: Catalog, text: string): WordListMatch {
  if (text.length > MAX_IMPORT_BYTES) throw new ImportError('too_large');
  if (text.includes('\0')) throw new ImportError('not_text');
  const cells = selectWordCells(catalog, parseListTable(catalog, text));
  if (cells.length > MAX_IMPORT_ROWS) throw new ImportError('too_many_rows');

  const matchedWordIds = new Set<string>();
  const unmatchedTerms = new Set<string>();
  for (const term of cells.map(extractTerm)) {
    const word = catalog.findWord(term) ?? catalog.findWord(term.replace(/^(to|an?|the) /i, ''));
    if (word) matchedWordIds.add(word.id);
    else if (term !== '') unmatchedTerms.add(term.toLowerCase().normalize());
  }
  return { matchedWordIds: [...matchedWordIds], unmatchedTerms: [...unmatchedTerms] };
}
