import Papa from 'papaparse';

import type { Catalog } from '@/shared/catalog/catalog';
import type { Word } from '@/shared/catalog/word-schema';
import { MAX_LIST_NAME_LENGTH, MY_WORDS_LIST_ID, type WordList } from '@/shared/my-words/word-list';
import type { ProgressView } from '@/shared/progress/progress-view';
import { shortenText } from '@/shared/text/shorten-text';

import {
  COLUMNS_PREFIX,
  EXPORT_COLUMNS,
  FORMULA_START,
  LIST_MARKER,
  STUDY_FIRST_FLAG,
  type ExportColumn,
} from './export-format';

const CSV_OPTIONS = { quotes: true, escapeFormulae: FORMULA_START };

export interface ExportContent {
  words: readonly Word[];
  lists: readonly WordList[];
}

function listMembers(lists: readonly WordList[]): Word[] {
  return lists.flatMap((list) => list.entries.map(({ word }) => word));
}

/** Selects every list, every custom word and every word that has a mark or a note. */
export function selectAllContent(catalog: Catalog, progressView: ProgressView): ExportContent {
  const lists = catalog.listWordLists();
  const members = new Set(listMembers(lists));
  const words = catalog.listWords(null).filter((word) => {
    const { favorite, bookmarked, mastered, seenAt, note } = progressView.getProgress(word.id);
    return (
      word.isCustom || members.has(word) || favorite || bookmarked || mastered || seenAt || note
    );
  });
  return { words, lists };
}

export function selectListContent(catalog: Catalog, listId: string): ExportContent {
  const lists = catalog.listWordLists().filter(({ id }) => id === listId);
  const customWords = listId === MY_WORDS_LIST_ID ? catalog.listCustomWords() : [];
  return { words: [...new Set([...listMembers(lists), ...customWords])], lists };
}

/** The file identifies a list by its name, so a repeated name gets a number. */
function makeNamesUnique(lists: readonly WordList[]): WordList[] {
  const usedNames = new Set<string>();
  return lists.map((list) => {
    const baseName = list.name.replace(/\s+/g, ' ');
    let name = baseName;
    for (let number = 2; usedNames.has(name); number += 1) {
      const suffix = ` (${number})`;
      name = shortenText(baseName, MAX_LIST_NAME_LENGTH - suffix.length) + suffix;
    }
    usedNames.add(name);
    return { ...list, name };
  });
}

/** Returns a line such as `Week 1 #3` for each list that a word is in. */
function indexListPositions(lists: WordList[]): Map<string, string[]> {
  const linesByWordId = new Map<string, string[]>();
  for (const { name, entries } of lists) {
    entries.forEach(({ word }, index) =>
      linesByWordId.set(word.id, [...(linesByWordId.get(word.id) ?? []), `${name} #${index + 1}`]),
    );
  }
  return linesByWordId;
}

function buildRow(word: Word, progressView: ProgressView, listPositions: string[] = []): string[] {
  const { favorite, bookmarked, mastered, seenAt, note } = progressView.getProgress(word.id);
  const formatFlag = (isSet: boolean | undefined): string => (isSet ? 'yes' : 'no');
  const isLocked = progressView.isLocked(word);
  const cells: Record<ExportColumn, string> = {
    Front: word.headword,
    Back: isLocked ? '' : word.definitions[0],
    'part of speech': isLocked ? '' : (word.partOfSpeech ?? ''),
    sentence: word.isCustom ? (word.examples[0] ?? '') : '',
    note,
    favorite: formatFlag(favorite),
    bookmarked: formatFlag(bookmarked),
    mastered: formatFlag(mastered),
    seen: formatFlag(seenAt !== null),
    'own word': formatFlag(word.isCustom),
    lists: listPositions.join('\n'),
  };
  return EXPORT_COLUMNS.map((column) => cells[column]);
}

/** Returns CSV with Anki's header lines. The byte order mark makes Excel read it as UTF-8. */
export function formatExportCsv(
  { words, lists }: ExportContent,
  progressView: ProgressView,
): string {
  const namedLists = makeNamesUnique(lists);
  const listPositions = indexListPositions(namedLists);
  const listLines = namedLists.map(({ name, studiedFirstSince }) => {
    const cells = [name, studiedFirstSince ? STUDY_FIRST_FLAG : ''];
    return `${LIST_MARKER},${Papa.unparse([cells], CSV_OPTIONS)}`;
  });
  const rows = words.map((word) => buildRow(word, progressView, listPositions.get(word.id)));
  return [
    `${Papa.BYTE_ORDER_MARK}#separator:Comma`,
    '#html:false',
    ...listLines,
    COLUMNS_PREFIX + EXPORT_COLUMNS.join(','),
    Papa.unparse(rows, CSV_OPTIONS),
  ].join('\r\n');
}
