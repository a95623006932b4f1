import { pickBy } from 'es-toolkit/object/pickBy';

import { toRequestWord, type RequestWord } from '@/shared/assistant/request-words';
import { toCustomWordId, type CustomEntry, type CustomWord } from '@/shared/my-words/custom-word';
import {
  createMemberRecord,
  getListMemberId,
  type ListFields,
  type ListMember,
  type ListRecord,
} from '@/shared/my-words/word-list';
import { changeFields, createVersionedRecord } from '@/shared/sync/field-merge';
import type { LearnerContext } from '@/stores/learner-context';

/** Changes the learner's custom words and lists. `LearnerContext.words` shows the result. */
export interface MyWordsStore {
  /** Adds or replaces the words with these headwords, and returns their IDs. */
  saveCustomWords: (entries: readonly CustomEntry[]) => string[];
  /** Writes only the fields that differ, so that another device's edit of the others is kept. */
  changeCustomWord: (wordId: string, entry: Partial<CustomEntry>) => void;
  setCustomWordDeleted: (wordId: string, isDeleted: boolean) => void;
  /** Deletes the word, and records that its data belongs to `replacementId`. */
  replaceCustomWord: (wordId: string, replacementId: string) => void;
  /** Returns the custom words among `wordIds` for an AI request. A retry can name a deleted one. */
  listRequestWords: (wordIds: readonly string[]) => RequestWord[];
  /** Returns the new list's ID. */
  createList: (fields: Omit<ListFields, 'isDeleted'>) => string;
  changeList: (listId: string, changes: Partial<ListFields>) => void;
  /** A word that is already in the list keeps its position. */
  addToList: (listId: string, wordIds: readonly string[]) => void;
  removeFromList: (listId: string, wordId: string) => void;
}

export function createMyWordsStore({ services, collections, clock }: LearnerContext): MyWordsStore {
  const { customWords, lists, listMembers } = collections;
  const getMember = (listId: string, wordId: string): ListMember | undefined =>
    listMembers.getState().records.get(getListMemberId({ listId, wordId }));

  return {
    saveCustomWords(entries) {
      const timestamp = clock.issueTimestamp();
      const records = entries.map(({ headword, meaning, partOfSpeech, sentence }): CustomWord => ({
        id: toCustomWordId(headword),
        ...createVersionedRecord(
          { headword, meaning, partOfSpeech, sentence, isDeleted: false },
          timestamp,
        ),
      }));
      customWords.saveRecords(records);
      return records.map((record) => record.id);
    },
    changeCustomWord(wordId, entry) {
      const record = customWords.getState().records.get(wordId);
      if (!record) return;
      const changes = pickBy(entry, (value, field) => value !== record[field]);
      customWords.saveRecords([changeFields(record, changes, clock.issueTimestamp())]);
    },
    setCustomWordDeleted(wordId, isDeleted) {
      const record = customWords.getState().records.get(wordId);
      if (!record) return;
      const changes = { isDeleted, replacement: null };
      customWords.saveRecords([changeFields(record, changes, clock.issueTimestamp())]);
    },
    replaceCustomWord(wordId, replacementId) {
      const record = customWords.getState().records.get(wordId);
      if (!record) return;
      const { meaning, sentence } = record;
      const changes = {
        isDeleted: true,
        replacement: { wordId: replacementId, meaning, sentence },
      };
      customWords.saveRecords([changeFields(record, changes, clock.issueTimestamp())]);
    },
    listRequestWords: (wordIds) =>
      wordIds
        .flatMap((wordId) => customWords.getState().records.get(wordId) ?? [])
        .map(toRequestWord),
    createList(fields) {
      const record: ListRecord = {
        id: services.createUuid(),
        ...createVersionedRecord({ ...fields, isDeleted: false }, clock.issueTimestamp()),
      };
      lists.saveRecords([record]);
      return record.id;
    },
    changeList(listId, changes) {
      const record = lists.getState().records.get(listId);
      if (record) lists.saveRecords([changeFields(record, changes, clock.issueTimestamp())]);
    },
    addToList(listId, wordIds) {
      const addedAt = clock.issueTimestamp();
      listMembers.saveRecords(
        [...new Set(wordIds)]
          .filter((wordId) => getMember(listId, wordId)?.isDeleted !== false)
          .map((wordId, index) => createMemberRecord({ listId, wordId, addedAt, index }, addedAt)),
      );
    },
    removeFromList(listId, wordId) {
      const member = getMember(listId, wordId);
      if (member)
        listMembers.saveRecords([
          changeFields(member, { isDeleted: true }, clock.issueTimestamp()),
        ]);
    },
  };
}
