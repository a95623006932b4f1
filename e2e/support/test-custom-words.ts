import { toCustomWordId, type CustomEntry, type CustomWord } from '@/shared/my-words/custom-word';
import { MY_WORDS_LIST_ID, type ListMember } from '@/shared/my-words/word-list';
import { createVersionedRecord } from '@/shared/sync/field-merge';

import { createTimestamp } from './test-records';

export function createEntry(headword: string, meaning = 'A test meaning'): CustomEntry {
  return { headword, meaning, partOfSpeech: null, sentence: '' };
}

export function createCustomWord(headword: string, meaning?: string): CustomWord {
  const fields = { ...createEntry(headword, meaning), isDeleted: false };
  return { id: toCustomWordId(headword), ...createVersionedRecord(fields, createTimestamp(1)) };
}

/** Returns a member of "My words". */
export function createListMember(wordId: string, index = 0): ListMember {
  const addedAt = createTimestamp(1);
  return {
    listId: MY_WORDS_LIST_ID,
    wordId,
    ...createVersionedRecord({ addedAt, index, isDeleted: false }, addedAt),
  };
}
