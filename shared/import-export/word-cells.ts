import type { Catalog } from '@/shared/catalog/catalog';

import { countCatalogWords, extractSampleTerms, MAX_TITLE_ROW_COUNT } from './list-table';

const HEADWORD_HEADER =
  /^((english|gre|sat|vocab(ulary)?)[ _])?(head ?words?|words?|terms?|vocab(ulary)?|front|english)$|^(group|day|week|list|set) \d+$/i;

/** Returns the index of a row with a cell such as `Word` above the first catalog word, or -1. */
function findHeaderRow(catalog: Catalog, sampleRows: string[][]): number {
  const hasSeveralCells = (terms: string[] = []): boolean => terms.filter(Boolean).length > 1;
  for (const [rowIndex, terms] of sampleRows.slice(0, MAX_TITLE_ROW_COUNT).entries()) {
    const isTableTitle = !hasSeveralCells(terms) && hasSeveralCells(sampleRows[rowIndex + 1]);
    if (isTableTitle) continue;
    // A tag such as "vocab" repeats in the next row, and a header does not.
    const isHeaderCell = (term: string, index: number): boolean =>
      HEADWORD_HEADER.test(term) && term !== sampleRows[rowIndex + 1]?.[index];
    if (terms.some(isHeaderCell)) return rowIndex;
    if (countCatalogWords(catalog, terms) > 0) break;
  }
  return -1;
}

/** True if nearly every cell is a word, as in `abate, candor, laconic`. */
function isWordGrid(catalog: Catalog, sampleRows: string[][]): boolean {
  const terms = sampleRows.flat().filter((term) => /[a-z]/i.test(term));
  const wordCount = countCatalogWords(catalog, terms);
  if (sampleRows.length === 1) return wordCount > 1;
  // Two words in a row can be a headword and its synonym.
  return (
    wordCount > 0.7 * terms.length && sampleRows.some((row) => countCatalogWords(catalog, row) > 2)
  );
}

function findColumnWithMostWords(catalog: Catalog, sampleRows: string[][]): number {
  const columnCount = Math.max(0, ...sampleRows.map((terms) => terms.length));
  const wordCounts = Array.from({ length: columnCount }, (_, columnIndex) =>
    countCatalogWords(
      catalog,
      sampleRows.map((terms) => terms[columnIndex] ?? ''),
    ),
  );
  // A later column of synonyms can match a few more, so the first column that comes close wins.
  const minWordCount = Math.max(...wordCounts) * 0.6;
  return wordCounts.findIndex((wordCount) => wordCount >= minWordCount);
}

/** Returns the cells that hold the list's words, without a header and the rows above it. */
export function selectWordCells(catalog: Catalog, rows: string[][]): string[] {
  const sampleRows = extractSampleTerms(rows);

  const headerIndex = findHeaderRow(catalog, sampleRows);
  if (headerIndex !== -1) {
    const isWordColumn = sampleRows[headerIndex]?.map((term) => HEADWORD_HEADER.test(term));
    return rows
      .slice(headerIndex)
      .flatMap((cells) =>
        cells.filter((cell, index) => isWordColumn?.[index] && cell !== rows[headerIndex]?.[index]),
      );
  }
  // In `abate - subside, wane, ebb`, the commas are part of a definition.
  const hasInlineDefinitions =
    rows.filter(([cell = '']) => /\S( [-–—] |: |\t)/.test(cell)).length > rows.length / 2;
  if (!hasInlineDefinitions && isWordGrid(catalog, sampleRows)) return rows.flat();

  const columnIndex = findColumnWithMostWords(catalog, sampleRows);
  return rows.map((cells) => cells[columnIndex] ?? '');
}
