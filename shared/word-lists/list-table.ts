import Papa from 'papaparse';

import type { Catalog } from '@/shared/catalog/catalog';

import { extractTerm } from './extract-term';
import { ImportError, MAX_IMPORT_ROWS } from './import-error';

const DELIMITERS = ['\t', ',', ';', '|'];
export const SAMPLE_ROW_COUNT = 200;

function parseRows(text: string, delimiter: string, maxRowCount: number): string[][] {
  const config = { delimiter, newline: '\n', comments: '#', preview: maxRowCount } as const;
  const quoted = Papa.parse<string[]>(text, config);
  // Quizlet and typed lists do not escape quotation marks, so there they are ordinary characters.
  const { data } =
    quoted.errors.length === 0 ? quoted : Papa.parse<string[]>(text, { ...config, fastMode: true });
  return data;
}

export function countCatalogWords(catalog: Catalog, terms: string[]): number {
  return new Set(terms.flatMap((term) => catalog.findWord(term) ?? [])).size;
}

/** Returns the delimiter that reveals the most catalog words and, on a tie, the most cells. */
function chooseDelimiter(catalog: Catalog, text: string): string {
  const [best] = DELIMITERS.map((delimiter) => {
    const terms = parseRows(text, delimiter, SAMPLE_ROW_COUNT).flatMap((cells) =>
      cells.slice(0, SAMPLE_ROW_COUNT).map(extractTerm),
    );
    return { delimiter, wordCount: countCatalogWords(catalog, terms), cellCount: terms.length };
  }).sort((left, right) => right.wordCount - left.wordCount || right.cellCount - left.cellCount);
  return best?.delimiter ?? ',';
}

/** Parses `text` into rows of cells, without `#` lines and blank rows. */
export function parseListTable(catalog: Catalog, text: string): string[][] {
  // Excel's `sep=;` line is a directive too.
  const normalizedText = text
    .replace(/\r\n?/g, '\n')
    .replace(/^\ufeff?sep=.\n/, '')
    .replace(/\n+/g, '\n');
  const rows = parseRows(normalizedText, chooseDelimiter(catalog, normalizedText), Infinity).filter(
    (cells) => cells.some((cell) => cell.trim() !== ''),
  );
  if (rows.length > MAX_IMPORT_ROWS) throw new ImportError('too_many_rows');
  return rows;
}
