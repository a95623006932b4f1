import { range } from 'es-toolkit/math/range';

import type { Catalog } from '@/shared/catalog/catalog';

import { getColumnRole, normalizeLabel, type ColumnRole } from './header';
import { toPlainText } from './plain-text';
import { countCatalogWords, extractTerm, getFraction, isShortText } from './sample';
import { hasLetter, listWordsInText, parsePartOfSpeech } from './split-cell';

const NUMBERED_TERM = /^\d+[.)]\s*[a-z]/i;
const PRONUNCIATION_OR_URL = /^(\/.*\/|\[.*\]|https?:\S+)$|^\S*[ˈˌəɪʊː]/;
const MAX_PART_OF_SPEECH_LENGTH = 25;
/** An inflected word keeps all but this many of its last letters. */
const MAX_CHANGED_LETTER_COUNT = 1;

/** The sampled cells of a column, and what its header or content says that they hold. */
export interface Column {
  index: number;
  label: string;
  cells: string[];
  role: ColumnRole | 'text';
}

/** The column indexes of the fields of one entry. */
export interface EntryColumns {
  word: number;
  meaning?: number;
  sentence?: number;
  partOfSpeech?: number;
  note?: number;
}

export function isPartOfSpeechLabel(text: string): boolean {
  if (text.length > MAX_PART_OF_SPEECH_LENGTH) return false;
  return hasLetter(text) && listWordsInText(text).every(parsePartOfSpeech);
}

function inferRole(cells: string[]): Column['role'] {
  const texts = cells.map(toPlainText).filter(Boolean);
  if (getFraction(texts, isPartOfSpeechLabel) > 0.5) return 'partOfSpeech';
  const isText = (text: string): boolean => hasLetter(text) && !PRONUNCIATION_OR_URL.test(text);
  const isTag = new Set(texts).size <= texts.length / 4 && texts.every(isShortText);
  return getFraction(texts, isText) >= 0.5 && !isTag ? 'text' : 'other';
}

export function listColumns(header: string[], rows: string[][]): Column[] {
  const columnCount = Math.max(header.length, ...rows.map((cells) => cells.length));
  return range(columnCount).map((index) => {
    const label = header[index] ?? '';
    const cells = rows.map((row) => row[index] ?? '');
    return { index, label, cells, role: getColumnRole(label) ?? inferRole(cells) };
  });
}

function isUnassigned({ role }: Column): boolean {
  return role === 'text' || role === 'side' || role === 'word';
}

function isNumbered({ cells }: Column): boolean {
  const numbers = cells
    .filter((cell) => NUMBERED_TERM.test(cell))
    .map((cell) => parseInt(cell, 10));
  return new Set(numbers).size > Math.max(1, cells.length / 2);
}

/** Returns the column of words, and any that repeats its label or its numbering. */
export function findWordColumns(catalog: Catalog, columns: Column[]): Column[] {
  const labelledColumns = columns.filter(({ role }) => role === 'word');
  const textColumns = columns.filter(isUnassigned);
  const candidates = [labelledColumns, textColumns].find((list) => list.length > 0) ?? columns;

  // A later column of synonyms can match more, so the first column that comes close wins.
  const wordCounts = candidates.map(({ cells }) => countCatalogWords(catalog, cells));
  const maxWordCount = Math.max(...wordCounts);
  const best = candidates.find(({ cells }, index) => {
    const shortfall = maxWordCount - (wordCounts[index] ?? 0);
    const hasTerms = getFraction(cells, (cell) => /^\D+$/.test(cell) && isShortText(cell)) > 0.8;
    return shortfall <= maxWordCount / 2 || (hasTerms && shortfall <= cells.length / 4);
  });
  if (!best) return [];

  return candidates.filter(
    (column) =>
      column === best ||
      (best.role === 'word' && normalizeLabel(column.label) === normalizeLabel(best.label)) ||
      (isNumbered(best) && isNumbered(column)),
  );
}

/** Returns the fraction of the filled cells of `column` that contain the term of their row. */
function getTermFraction(column: Column, terms: string[]): number {
  const containsTerm = column.cells.flatMap((cell, index) => {
    const term = terms[index] ?? '';
    const stem = term.length > 4 ? term.slice(0, -MAX_CHANGED_LETTER_COUNT) : term;
    return cell && stem ? [toPlainText(cell).toLowerCase().includes(stem)] : [];
  });
  return getFraction(containsTerm, Boolean);
}

/** Finds the other fields of `wordColumn` among `candidates`: by label, or else by content. */
export function findEntryColumns(wordColumn: Column, candidates: Column[]): EntryColumns {
  const listByRole = (role: ColumnRole): Column[] =>
    candidates.filter((column) => column.role === role && column.cells.some(Boolean));
  const terms = wordColumn.cells.map((cell) => extractTerm(cell).toLowerCase());
  const textColumns = candidates.filter(isUnassigned);
  // The back of a card can have the meaning on one line and an example on the next.
  const isExample = (column: Column): boolean =>
    getTermFraction(column, terms) > 0.6 &&
    getFraction(column.cells, (cell) => toPlainText(cell).includes('\n')) < 0.5;

  const [labelledMeaning, secondMeaning] = listByRole('meaning');
  const meaning =
    labelledMeaning ??
    candidates.find(({ role }) => role === 'meaning') ??
    textColumns.find((column) => !isExample(column)) ??
    textColumns[0];
  const sentence =
    listByRole('sentence')[0] ??
    textColumns.find(
      (column) => column !== meaning && isExample(column) && !column.cells.every(isShortText),
    );
  return {
    word: wordColumn.index,
    meaning: meaning?.index,
    sentence: sentence?.index,
    partOfSpeech: listByRole('partOfSpeech')[0]?.index,
    note: (candidates.find(({ role }) => role === 'note') ?? secondMeaning)?.index,
  };
}
