import { groupBy } from 'es-toolkit/array/groupBy';
import { memoize } from 'es-toolkit/function/memoize';
import { once } from 'es-toolkit/function/once';

import type { Catalog } from '@/shared/catalog/catalog';
import type { ExamSelection } from '@/shared/catalog/exams';
import { compareWords, type Word } from '@/shared/catalog/word-schema';
import { compareStrings } from '@/shared/sync/compare-values';

import { toCustomWordId, toWord, type CustomWord } from './custom-word';
import {
  MY_WORDS_LIST_ID,
  MY_WORDS_LIST_NAME,
  type ListMember,
  type ListRecord,
  type WordList,
} from './word-list';

interface MyWordRecords {
  customWords: readonly CustomWord[];
  lists: readonly ListRecord[];
  listMembers: readonly ListMember[];
}

/** Merges two sorted lists in one pass, which is much faster than sorting the catalog again. */
function mergeSortedWords(left: readonly Word[], right: readonly Word[]): readonly Word[] {
  if (right.length === 0) return left;
  const merged: Word[] = [];
  let rightIndex = 0;
  for (const word of left) {
    let rightWord = right[rightIndex];
    while (rightWord && compareWords(rightWord, word) < 0) {
      merged.push(rightWord);
      rightIndex += 1;
      rightWord = right[rightIndex];
    }
    merged.push(word);
  }
  return merged.concat(right.slice(rightIndex));
}

function buildWordLists(
  { lists, listMembers }: MyWordRecords,
  getWord: Catalog['getWord'],
): WordList[] {
  const members = listMembers
    .filter((member) => !member.isDeleted)
    .sort((left, right) => compareStrings(left.addedAt, right.addedAt) || left.index - right.index);
  const membersByListId = groupBy(members, (member) => member.listId);
  const listEntries = (listId: string): WordList['entries'] =>
    (membersByListId[listId] ?? []).flatMap(({ wordId, addedAt }) => {
      const word = getWord(wordId);
      return word ? [{ word, addedAt }] : [];
    });

  const namedLists = lists
    .filter((list) => !list.isDeleted)
    .sort((left, right) => compareStrings(left.name.toLowerCase(), right.name.toLowerCase()))
    .map(({ id, name, isStudiedFirst, updatedAt, fieldUpdatedAt }) => ({
      id,
      name,
      studiedFirstSince: isStudiedFirst ? (fieldUpdatedAt.isStudiedFirst ?? updatedAt) : null,
      entries: listEntries(id),
    }));
  return [
    {
      id: MY_WORDS_LIST_ID,
      name: MY_WORDS_LIST_NAME,
      studiedFirstSince: null,
      entries: listEntries(MY_WORDS_LIST_ID),
    },
    ...namedLists,
  ];
}

/** Returns `catalog` with a learner's words and lists. A catalog entry hides a custom word with its ID. */
export function createWordSource(catalog: Catalog, records: MyWordRecords): Catalog {
  const customWordsById = new Map<string, Word>();
  for (const record of records.customWords) {
    if (!record.isDeleted && !catalog.getWord(record.id))
      customWordsById.set(record.id, toWord(record));
  }
  const getWord = (wordId: string): Word | undefined =>
    catalog.getWord(wordId) ?? customWordsById.get(wordId);
  const listCustomWords = once(() => [...customWordsById.values()].sort(compareWords));

  return {
    ...catalog,
    getWord,
    findWord: (term) =>
      (customWordsById.size > 0 ? customWordsById.get(toCustomWordId(term)) : undefined) ??
      catalog.findWord(term),
    listWords: memoize((exam: ExamSelection) =>
      mergeSortedWords(catalog.listWords(exam), listCustomWords()),
    ),
    listCustomWords,
    listWordLists: once(() => buildWordLists(records, getWord)),
  };
}
