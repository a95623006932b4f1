import type { Catalog } from '@/shared/catalog/catalog';

import { toPlainText } from './plain-text';
import { countCatalogWords, isShortText } from './sample';
import { listWordsInText, MAX_SCANNED_LENGTH } from './split-cell';

const MAX_TITLE_ROW_COUNT = 10;
const MAX_LABEL_WORD_COUNT = 4;

/** The first match wins. Either side of a card can hold the word. */
const LABEL_PATTERNS = {
  word: /^((english|gre|sat|ielts|toefl|new|key|target|vocab(ulary)?) )?((head ?)?words?|terms?|phrases?|idioms?|expressions?|vocab(ulary)?|english|单词|词汇|词组|短语|英文|英语|palabras?|término|expresión|vocabulario|ingl[eéê]s|mot|anglais|wort|englisch|слово|английский|शब्द)(( or)? phrases?)?$/,
  side: /^(front|back|question|answer)$/,
  sentence: /\b(examples?|sentences?|usage|context|ejemplo)\b|例句/,
  meaning:
    /\b(meanings?|definitions?|defs?|translations?|gloss|explanation|description|significado|traducción|definición|bedeutung)\b|释义|意思|中文|翻译|перевод|अर्थ/,
  partOfSpeech: /^(parts? of speech|pos|(word )?(class|type)|词性)$/,
  note: /^(my )?(notes?|comments?|mnemonics?)$/,
  other:
    /^(no|number|id|index|rank|stem|lemma|level|cefr|frequency|tags?|date|synonyms?|antonyms?|pronunciation|phonetics?|ipa|序号|音标)$/,
};
/** Heads one of several columns of words. */
const GROUP_LABEL = /^(group|day|week|list|set|unit|lesson) ?\d+$/i;

export type ColumnRole = keyof typeof LABEL_PATTERNS;

export function isCommentRow([firstCell = '']: string[]): boolean {
  return /^#+(?![#\d]|columns:|$)/.test(firstCell);
}

/** `#columns:Word_2 (English)` gives `word`. */
export function normalizeLabel(cell: string): string {
  const text = toPlainText(cell.slice(0, MAX_SCANNED_LENGTH)).replace(/^#columns:|\(.*\)/g, '');
  return listWordsInText(text.replace(/([a-z])-?([A-Z])/g, '$1 $2').replaceAll('-', ' '))
    .join(' ')
    .toLowerCase();
}

export function getColumnRole(headerCell: string): ColumnRole | undefined {
  if (GROUP_LABEL.test(headerCell)) return 'word';
  const label = normalizeLabel(headerCell);
  if (label.split(' ').length > MAX_LABEL_WORD_COUNT) return undefined;
  const roles = Object.keys(LABEL_PATTERNS) as ColumnRole[];
  return roles.find((role) => LABEL_PATTERNS[role].test(label));
}

function countFilledCells(cells: string[] = []): number {
  return cells.filter(Boolean).length;
}

function isHeaderRow(catalog: Catalog, cells: string[], nextCells: string[]): boolean {
  // A tag such as "vocab" or "Week 1" recurs in its column, and a label does not.
  const isLabel = (cell: string, index: number): boolean =>
    getColumnRole(cell) !== undefined &&
    normalizeLabel(cell) !== normalizeLabel(nextCells[index] ?? '');
  const roles = cells.filter(isLabel).map(getColumnRole);
  const otherCells = cells.filter((cell, index) => !isLabel(cell, index));
  const catalogWordCount = countCatalogWords(catalog, otherCells);

  if (roles.includes('word')) {
    if (roles.length > 1) return true;
    // Alone, `Unit 3` is a title.
    if (cells.some((cell) => GROUP_LABEL.test(cell))) return false;
    // In `abate, term, zeal` and `term, a period of time`, the label is an entry.
    const isAmongWords = catalogWordCount > 1 && countCatalogWords(catalog, nextCells) !== 1;
    return otherCells.every(isShortText) && !isAmongWords;
  }
  if (roles.filter((role) => role === 'side').length > 1) return true;
  return roles.includes('meaning') && catalogWordCount < roles.length;
}

/** Returns the index of the row of column labels, or -1. Only titles and comments are above it. */
export function findHeaderIndex(catalog: Catalog, rows: string[][]): number {
  let titleRowCount = 0;
  for (const [index, cells] of rows.entries()) {
    if (isCommentRow(cells)) continue;
    const laterRows = rows.slice(index + 1, index + 1 + MAX_TITLE_ROW_COUNT);
    const isTableTitle =
      countFilledCells(cells) === 1 &&
      laterRows.filter((row) => countFilledCells(row) > 1).length >=
        Math.max(1, laterRows.length / 2);
    if (!isTableTitle) {
      // With no row below them, a few labels among other cells are entries.
      const canBeHeader =
        laterRows.length > 0 || cells.filter(getColumnRole).length > Math.max(1, cells.length / 2);
      if (canBeHeader && isHeaderRow(catalog, cells, laterRows[0] ?? [])) return index;
      // `Source:` labels a line of metadata, and is no entry.
      const isMetadata = cells.some((cell) => cell.endsWith(':'));
      if (!isMetadata && countCatalogWords(catalog, cells) > 0) break;
    }
    titleRowCount += 1;
    if (titleRowCount > MAX_TITLE_ROW_COUNT) break;
  }
  return -1;
}
