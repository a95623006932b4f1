import type { Catalog } from '@/shared/catalog/catalog';
import { toWord, type CustomEntry } from '@/shared/my-words/custom-word';
import { MAX_LIST_NAME_LENGTH } from '@/shared/my-words/word-list';
import type { ProgressView } from '@/shared/progress/progress-view';
import { MAX_STORED_NOTE_LENGTH, type ProgressFields } from '@/shared/progress/word-progress';
import { shortenText } from '@/shared/text/shorten-text';
import type { Timestamp } from '@/shared/time/timestamp';

import type { ListSettings } from './import-entry';
import type { ImportPreview } from './import-preview';
import type { ImportItem } from './match-entries';

export const DEFAULT_LIST_NAME = 'Imported words';
const MARKS = ['favorite', 'bookmarked', 'mastered'] as const;

/** Wordlark's own export ignores these: it names its own lists, and its notes are always kept. */
export interface ImportSettings {
  list: ListSettings;
  shouldKeepNotes: boolean;
}

export interface ImportChanges {
  customEntries: CustomEntry[];
  progressChanges: [wordId: string, changes: Partial<ProgressFields>][];
  lists: (ListSettings & { wordIds: string[] })[];
}

export type ReadyItem = Exclude<ImportItem, { status: 'toCheck' }>;

export function toListName(text: string): string {
  return shortenText(text.trim(), MAX_LIST_NAME_LENGTH).trim() || DEFAULT_LIST_NAME;
}

/** Returns the file's texts about `item` that the word's own entry does not hold. */
export function listNoteTexts(item: ReadyItem, shouldKeepNotes: boolean): string[] {
  const { meaning, sentence, note, exportedState } = item.entry;
  if (item.status === 'custom' || exportedState?.isCustom === false) return note ? [note] : [];
  if (!shouldKeepNotes && !exportedState) return [];
  const entryTexts = [...item.word.definitions, ...item.word.examples];
  return [meaning, sentence, note].filter((text) => text && !entryTexts.includes(text));
}

/** The result starts with `note`, so shortening it never cuts what the learner wrote. */
export function appendToNote(note: string, texts: string[]): string {
  return texts.reduce(
    (joined, text) =>
      joined.includes(text) ? joined : [joined, text].filter(Boolean).join('\n\n'),
    note,
  );
}

function buildProgressChanges(
  item: ReadyItem,
  progress: ProgressFields,
  { shouldKeepNotes }: ImportSettings,
  timestamp: Timestamp,
): Partial<ProgressFields> {
  const changes: Partial<ProgressFields> = {};
  const note = appendToNote(progress.note, listNoteTexts(item, shouldKeepNotes));
  if (note !== progress.note && progress.note.length < MAX_STORED_NOTE_LENGTH)
    changes.note = shortenText(note, MAX_STORED_NOTE_LENGTH);

  const { exportedState } = item.entry;
  for (const mark of MARKS) if (exportedState?.[mark] && !progress[mark]) changes[mark] = true;
  if (exportedState?.isSeen && !progress.seenAt) changes.seenAt = timestamp;
  return changes;
}

function buildExportedLists(items: ReadyItem[], lists: ListSettings[]): ImportChanges['lists'] {
  const listsByName = new Map(
    lists.map((list) => [list.name, { ...list, wordIds: [] as string[] }]),
  );
  const members = items
    .flatMap(({ wordId, entry }) =>
      (entry.exportedState?.listPositions ?? []).map((position) => ({ ...position, wordId })),
    )
    .sort((left, right) => left.position - right.position);
  for (const { listName, wordId } of members) {
    const list = listsByName.get(listName) ?? {
      name: listName,
      isStudiedFirst: false,
      wordIds: [],
    };
    list.wordIds.push(wordId);
    listsByName.set(listName, list);
  }
  return [...listsByName.values()];
}

/** Returns what importing `preview` adds. It never removes or replaces a learner's data. */
export function buildImportChanges(
  { items, format }: ImportPreview,
  settings: ImportSettings,
  { getProgress, getWord }: Pick<ProgressView & Catalog, 'getProgress' | 'getWord'>,
  timestamp: Timestamp,
): ImportChanges {
  const readyItems = items.filter((item) => item.status !== 'toCheck');
  const customEntries = new Map<string, CustomEntry>();
  const progressChanges = new Map<string, Partial<ProgressFields>>();

  for (const readyItem of readyItems) {
    const { id, entry, wordId } = readyItem;
    // An earlier item, or a sync since the preview, can have added a custom word with this ID.
    const earlierEntry = customEntries.get(wordId);
    const word = earlierEntry ? toWord({ ...earlierEntry, id: wordId }) : getWord(wordId);
    const item: ReadyItem = word ? { id, entry, wordId, status: 'matched', word } : readyItem;
    if (item.status === 'custom') customEntries.set(wordId, item.customEntry);

    const earlierChanges = progressChanges.get(wordId);
    const progress = { ...getProgress(wordId), ...earlierChanges };
    const changes = buildProgressChanges(item, progress, settings, timestamp);
    if (Object.keys(changes).length > 0)
      progressChanges.set(wordId, { ...earlierChanges, ...changes });
  }

  const lists =
    format.type === 'export'
      ? buildExportedLists(readyItems, format.lists)
      : [{ ...settings.list, wordIds: readyItems.map(({ wordId }) => wordId) }];
  return {
    customEntries: [...customEntries.values()],
    progressChanges: [...progressChanges],
    lists: lists.map((list) => ({ ...list, name: toListName(list.name) })),
  };
}
