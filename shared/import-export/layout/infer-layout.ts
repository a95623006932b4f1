import type { Catalog } from '@/shared/catalog/catalog';

import type { ImportOptions, Table, WordColumn } from '../import-source';
import {
  findEntryColumns,
  findWordColumns,
  isPartOfSpeechLabel,
  listColumns,
  type Column,
  type EntryColumns,
} from './columns';
import { findHeaderIndex, isCommentRow } from './header';
import { countCatalogWords, extractTerm, getFraction, isShortText, SAMPLE_SIZE } from './sample';
import { hasLetter } from './split-cell';

export interface Layout {
  /** -1 if the table has no header. */
  headerIndex: number;
  columns: Column[];
  wordColumn: WordColumn;
  /** One item for each entry of a row. It is empty if every cell or word is an entry. */
  entryColumns: EntryColumns[];
  isNumberedList: boolean;
  /** True if the separator also occurs in meanings, which therefore take the rest of their line. */
  hasUnquotedMeanings: boolean;
}

/** True if nearly every cell is a term, as in `abate, candor, laconic`. */
function isWordGrid(catalog: Catalog, rows: string[][]): boolean {
  const cells = rows.flat().filter(hasLetter);
  if (cells.some(isPartOfSpeechLabel)) return false;
  if (getFraction(cells, (cell) => isShortText(extractTerm(cell))) < 0.8) return false;

  const splitRows = rows.map((row) => row.filter(hasLetter)).filter((row) => row.length > 1);
  if (rows.length === 1 && countCatalogWords(catalog, cells) > 1) return true;
  if (splitRows.length === 1) return splitRows.every((row) => row.length > 2);
  // Two words in a row can be a headword and its synonym.
  return (
    getFraction(splitRows, (row) => countCatalogWords(catalog, row) > 2) >= 0.5 &&
    countCatalogWords(catalog, cells) > 0.6 * cells.length
  );
}

/** Of several columns of words, each owns the columns up to the next. A single one owns them all. */
function assignColumns(columns: Column[], wordColumns: Column[]): EntryColumns[] {
  return wordColumns.map((wordColumn, position) => {
    const laterColumns = columns.slice(wordColumn.index + 1, wordColumns[position + 1]?.index);
    const earlierColumns = wordColumns.length === 1 ? columns.slice(0, wordColumn.index) : [];
    return findEntryColumns(wordColumn, [...laterColumns, ...earlierColumns]);
  });
}

/** The choice is made for the first entry of a row, and applies to the others at the same offset. */
function applyMeaningColumn(
  entryColumns: EntryColumns[],
  meaningColumn: ImportOptions['meaningColumn'],
): EntryColumns[] {
  if (meaningColumn === undefined) return entryColumns;
  const firstWordColumn = entryColumns[0]?.word ?? 0;
  return entryColumns.map(({ word, sentence, partOfSpeech, note }) => {
    const meaning = meaningColumn === 'none' ? undefined : word + meaningColumn - firstWordColumn;
    return {
      word,
      meaning,
      partOfSpeech,
      sentence: sentence === meaning ? undefined : sentence,
      note: note === meaning ? undefined : note,
    };
  });
}

/** The cells after a meaning are part of it if the header or some other line ends at the meaning. */
function hasUnquotedMeanings(
  table: Table,
  rows: string[][],
  { word, meaning }: EntryColumns,
): boolean {
  const { separator = '\t', hasFields } = table;
  if (separator === '\t' || meaning === undefined || meaning < word) return false;
  if (separator === ' ' || (separator === ',' && hasFields)) return true;
  return rows.some((row) => row.length === meaning + 1);
}

export function inferLayout(catalog: Catalog, table: Table, options: ImportOptions): Layout {
  const firstRowIndex = table.hasOnlyEntries
    ? 0
    : table.rows.findIndex((row) => !isCommentRow(row));
  const sampleRows = table.rows
    .slice(0, firstRowIndex + SAMPLE_SIZE)
    .map((cells) => cells.slice(0, SAMPLE_SIZE));
  const headerIndex = table.hasOnlyEntries ? -1 : findHeaderIndex(catalog, sampleRows);
  const rows = sampleRows.slice(headerIndex + 1).filter((cells) => !isCommentRow(cells));
  const columns = listColumns(sampleRows[headerIndex] ?? [], rows);

  const hasKnownColumns = headerIndex !== -1 || table.hasFields;
  const chosenColumn =
    options.wordColumn ?? (!hasKnownColumns && isWordGrid(catalog, rows) ? 'everyCell' : undefined);
  const wordColumns =
    chosenColumn === undefined
      ? findWordColumns(catalog, columns)
      : columns.filter(({ index }) => index === chosenColumn);
  const entryColumns = applyMeaningColumn(
    assignColumns(columns, wordColumns),
    options.meaningColumn,
  );

  const wordCells = (wordColumns[0]?.cells ?? rows.flat()).filter(Boolean);
  const header = sampleRows[headerIndex];
  return {
    headerIndex,
    columns,
    wordColumn: chosenColumn ?? wordColumns[0]?.index ?? 0,
    entryColumns,
    isNumberedList: getFraction(wordCells, (cell) => /^\(?\d/.test(cell)) > 0.5,
    hasUnquotedMeanings:
      entryColumns.length === 1 &&
      entryColumns.every((fields) => hasUnquotedMeanings(table, header ? [header] : rows, fields)),
  };
}
