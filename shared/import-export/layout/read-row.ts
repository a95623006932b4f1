import { MAX_HEADWORD_LENGTH } from '@/shared/my-words/custom-word';

import { skipRow, type ImportEntry, type ParsedLine } from '../import-entry';
import type { Table } from '../import-source';
import { isPartOfSpeechLabel, type EntryColumns } from './columns';
import { isCommentRow } from './header';
import type { Layout } from './infer-layout';
import { findClozeAnswer, toPlainText } from './plain-text';
import {
  hasLetter,
  listWordsInText,
  parsePartOfSpeech,
  removeListMarker,
  splitCell,
} from './split-cell';

/** A label such as `Week 1:` before a run of words. */
const GROUP_PREFIX = /^[a-z]+ \d+(:|$)/i;
const ALTERNATIVE_WORDS = /^[^\s/]+( \/ [^\s/]+)+$/;

function readCell(cell: string, layout: Layout): ImportEntry {
  const text = toPlainText(cell);
  const clozeAnswer = findClozeAnswer(cell);
  return clozeAnswer
    ? { term: clozeAnswer, meaning: '', partOfSpeech: null, sentence: text, note: '' }
    : { ...splitCell(text, layout.isNumberedList), sentence: '', note: '' };
}

function joinMeaningParts(parts: string[], { separator }: Table): string {
  const punctuation = separator || ',';
  return parts.filter(Boolean).join(/^[,;]$/.test(punctuation) ? `${punctuation} ` : punctuation);
}

function readEntry(
  cells: string[],
  columns: EntryColumns,
  table: Table,
  layout: Layout,
): ImportEntry {
  const getText = (index: number | undefined): string => {
    const cell = index === undefined ? undefined : cells[index];
    return cell ? toPlainText(cell) : '';
  };
  const entry = readCell(cells[columns.word] ?? '', layout);
  const meaning = layout.hasUnquotedMeanings
    ? joinMeaningParts([entry.meaning, ...cells.slice(columns.meaning).map(toPlainText)], table)
    : getText(columns.meaning);
  const isLabelOnly = isPartOfSpeechLabel(meaning);
  const hasMeaningCell = meaning !== '' && !isLabelOnly;
  // The text after the term in its own cell is the meaning only if no other cell holds one.
  const remark = hasMeaningCell && !meaning.includes(entry.meaning) ? entry.meaning : '';

  return {
    term: entry.term,
    meaning: hasMeaningCell ? meaning : entry.meaning,
    partOfSpeech:
      parsePartOfSpeech(isLabelOnly ? meaning : getText(columns.partOfSpeech)) ??
      entry.partOfSpeech,
    sentence: getText(columns.sentence) || entry.sentence,
    note: [remark, getText(columns.note)].filter(Boolean).join('\n'),
  };
}

/** Gives each word of `affect / effect` an entry, with its part of a meaning that has as many slashes. */
function splitAlternatives(entry: ImportEntry): ImportEntry[] {
  if (entry.term.length > MAX_HEADWORD_LENGTH || !ALTERNATIVE_WORDS.test(entry.term))
    return [entry];
  const terms = entry.term.split(' / ');
  const meanings = entry.meaning.split('/').map((meaning) => meaning.trim());
  const pairedMeanings = meanings.length === terms.length ? meanings : [];
  return terms.map((term, index) => ({
    ...entry,
    term,
    meaning: pairedMeanings[index] ?? entry.meaning,
  }));
}

function listEntries(cells: string[], table: Table, layout: Layout): ImportEntry[] {
  if (layout.wordColumn === 'everyCell') return cells.map((cell) => readCell(cell, layout));
  if (layout.wordColumn === 'everyWord') {
    const texts = cells.map((cell) =>
      removeListMarker(toPlainText(cell)).replace(GROUP_PREFIX, ''),
    );
    return texts
      .flatMap(listWordsInText)
      .map((term) => ({ term, meaning: '', partOfSpeech: null, sentence: '', note: '' }));
  }
  return layout.entryColumns.map((columns) => readEntry(cells, columns, table, layout));
}

/** Returns the entries of a row, or the reason why it has none. */
export function readRow(table: Table, rowIndex: number, layout: Layout): ParsedLine[] {
  const cells = table.rows[rowIndex] ?? [];
  const header = table.rows[layout.headerIndex];
  if (header?.every((label, index) => label === cells[index])) return [skipRow(cells, 'header')];
  if (!table.hasOnlyEntries && isCommentRow(cells)) return [skipRow(cells, 'comment')];
  if (rowIndex < layout.headerIndex) return [skipRow(cells, 'title')];

  const entries = listEntries(cells, table, layout)
    .flatMap(splitAlternatives)
    .filter(({ term }) => hasLetter(term));
  return entries.length > 0 ? entries : [skipRow(cells, 'no_term')];
}
