import Papa from 'papaparse';

import type { Catalog } from '@/shared/catalog/catalog';

import { extractTerm } from './extract-term';
import { ImportError, MAX_IMPORT_ROWS } from './import-error';

const DELIMITERS = ['\t', ',', ';', '|'];
/** The layout of a list is inferred from this many rows and columns. */
const SAMPLE_SIZE = 200;
export const MAX_TITLE_ROW_COUNT = 10;

const ANKI_METADATA_DIRECTIVE = /^#(?:deck|guid|notetype|tags) column:(\d+)/gm;

function parseRows(text: string, delimiter: string, maxRowCount: number): string[][] {
  const config = { delimiter, newline: '\n', comments: '#', preview: maxRowCount } as const;
  const { data, errors } = Papa.parse<string[]>(text, { ...config, fastMode: false });
  // Quizlet and typed lists do not escape quotation marks, so there they are ordinary characters.
  return errors.length === 0
    ? data
    : Papa.parse<string[]>(text, { ...config, fastMode: true }).data;
}

export function extractSampleTerms(rows: string[][]): string[][] {
  return rows.slice(0, SAMPLE_SIZE).map((cells) => cells.slice(0, SAMPLE_SIZE).map(extractTerm));
}

export function countCatalogWords(catalog: Catalog, terms: string[]): number {
  return new Set(terms.flatMap((term) => catalog.findWord(term) ?? [])).size;
}

/** Returns the delimiter that reveals a catalog word in the most rows and, on a tie, splits the most. */
function chooseDelimiter(catalog: Catalog, text: string): string {
  // Unlike the other delimiters, a tab is never punctuation.
  const sampleLines = text.split('\n', SAMPLE_SIZE).filter((line) => !line.startsWith('#'));
  if (sampleLines.filter((line) => /\t\S/.test(line)).length > sampleLines.length / 2) return '\t';

  const [best] = DELIMITERS.map((delimiter) => {
    const sampleRows = extractSampleTerms(parseRows(text, delimiter, SAMPLE_SIZE));
    const wordRowCount = sampleRows.filter((terms) => countCatalogWords(catalog, terms) > 0).length;
    return {
      delimiter,
      wordRowCount,
      splitRowCount: sampleRows.filter((terms) => terms.length > 1).length,
    };
  }).sort(
    (left, right) =>
      right.wordRowCount - left.wordRowCount || right.splitRowCount - left.splitRowCount,
  );
  return best?.delimiter ?? ',';
}

/** Gives `text` one row on each line, with no blank row and without Excel's `sep=` line. */
function normalizeLines(text: string): string {
  const lines = text
    .replace(/\r\n?/g, '\n')
    .replace(/^\ufeff?(sep=.\n)?/, '')
    .replace(/\n[\s,;|]*(\n|$)/g, '$1');
  // Quizlet can separate cards with semicolons.
  return lines.includes('\n') ? lines : lines.replaceAll(';', '\n');
}

/** Parses `text` into rows of cells, without `#` lines and Anki's metadata columns. */
export function parseListTable(catalog: Catalog, text: string): string[][] {
  const lines = normalizeLines(text);
  const maxRowCount = MAX_IMPORT_ROWS + MAX_TITLE_ROW_COUNT;
  const rows = parseRows(lines, chooseDelimiter(catalog, lines), maxRowCount + 1);
  if (rows.length > maxRowCount) throw new ImportError('too_many_rows');

  const metadataColumns = Array.from(
    lines.matchAll(ANKI_METADATA_DIRECTIVE),
    ([, column]) => Number(column) - 1,
  );
  return rows.map((cells) => cells.filter((_, index) => !metadataColumns.includes(index)));
}
