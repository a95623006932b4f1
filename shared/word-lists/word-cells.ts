import type { Catalog } from '@/shared/catalog/catalog';

import { extractTerm } from './extract-term';
import { countCatalogWords, SAMPLE_ROW_COUNT } from './list-table';

const HEADWORD_HEADER =
  /^((english|gre|sat|vocab(ulary)?)[ _])?(head ?words?|words?|terms?|vocab(ulary)?|front|english)$/i;
const MAX_TITLE_ROW_COUNT = 10;

/** Finds a cell such as `Word` above the first catalog word. */
function findHeadwordHeader(
  catalog: Catalog,
  sampleRows: string[][],
): { rowIndex: number; columnIndex: number } | undefined {
  const hasSeveralCells = (terms: string[] = []): boolean => terms.filter(Boolean).length > 1;
  for (const [rowIndex, terms] of sampleRows.slice(0, MAX_TITLE_ROW_COUNT).entries()) {
    const columnIndex = terms.findIndex((term) => HEADWORD_HEADER.test(term));
    const isTableTitle = !hasSeveralCells(terms) && hasSeveralCells(sampleRows[rowIndex + 1]);
    if (isTableTitle) continue;
    if (columnIndex !== -1) return { rowIndex, columnIndex };
    if (countCatalogWords(catalog, terms) > 0) break;
  }
  return undefined;
}

/** True for a line or a grid in which nearly every cell is a word, such as `abate, candor, laconic`. */
function isWordGrid(catalog: Catalog, sampleRows: string[][]): boolean {
  const terms = sampleRows.flat().filter((term) => /[a-z]/i.test(term));
  const wordCount = countCatalogWords(catalog, terms);
  if (sampleRows.length === 1) return wordCount > 1;
  // Two words in a row can be a headword and its synonym.
  return wordCount > 2 * sampleRows.length && wordCount > 0.7 * terms.length;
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

/** A title is a capitalized phrase, such as `GRE week 1`, that is not a catalog word. */
function isTitle(catalog: Catalog, cell: string): boolean {
  const isCapitalizedPhrase = /^[A-Z]\S* /.test(extractTerm(cell)) || /^[A-Z]\w*: *\d/.test(cell);
  return cell.trim() === '' || (isCapitalizedPhrase && !catalog.findWord(extractTerm(cell)));
}

/** Returns the cells that hold the list's words, without the title and header rows. */
export function selectWordCells(catalog: Catalog, rows: string[][]): string[] {
  const sampleRows = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map((cells) => cells.slice(0, SAMPLE_ROW_COUNT).map(extractTerm));
  const getColumn = (columnIndex: number): string[] =>
    rows.map((cells) => cells[columnIndex] ?? '');

  const header = findHeadwordHeader(catalog, sampleRows);
  if (header) {
    const [headerCell, ...cells] = getColumn(header.columnIndex).slice(header.rowIndex);
    return cells.filter((cell) => cell !== headerCell);
  }
  if (isWordGrid(catalog, sampleRows)) return rows.flat();

  const cells = getColumn(findColumnWithMostWords(catalog, sampleRows));
  return cells.slice(
    Math.max(
      0,
      cells.findIndex((cell) => !isTitle(catalog, cell)),
    ),
  );
}
