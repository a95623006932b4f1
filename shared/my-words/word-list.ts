import { z } from 'zod';

import { uuidSchema } from '@/shared/api/uuid';
import { wordIdSchema } from '@/shared/catalog/word-id';
import type { Word } from '@/shared/catalog/word-schema';
import {
  createFieldTimestampsSchema,
  createVersionedRecord,
  mergeFields,
} from '@/shared/sync/field-merge';
import { createTextSchema } from '@/shared/text/text-schema';
import { timestampSchema, type Timestamp } from '@/shared/time/timestamp';

export const MAX_LIST_NAME_LENGTH = 60;

/** The list that every learner has. It has no record, and shows every custom word beside its members. */
export const MY_WORDS_LIST_ID = '00000000-0000-0000-0000-000000000000';
export const MY_WORDS_LIST_NAME = 'My words';

const LIST_FIELDS = ['name', 'isStudiedFirst', 'isDeleted'] as const;

export const listRecordSchema = z.object({
  id: uuidSchema,
  name: createTextSchema(MAX_LIST_NAME_LENGTH).trim().min(1),
  isStudiedFirst: z.boolean(),
  isDeleted: z.boolean(),
  updatedAt: timestampSchema,
  fieldUpdatedAt: createFieldTimestampsSchema(LIST_FIELDS),
});
export type ListRecord = z.infer<typeof listRecordSchema>;
export type ListFields = Pick<ListRecord, (typeof LIST_FIELDS)[number]>;

export function mergeListRecords(left: ListRecord, right: ListRecord): ListRecord {
  return mergeFields(LIST_FIELDS, left, right);
}

const MEMBER_FIELDS = ['addedAt', 'index', 'isDeleted'] as const;

/** One record for each member, so that two devices can edit one list. */
export const listMemberSchema = z.object({
  listId: uuidSchema,
  wordId: wordIdSchema,
  addedAt: timestampSchema,
  /** The order among the members that were added together. */
  index: z.int().nonnegative(),
  isDeleted: z.boolean(),
  updatedAt: timestampSchema,
  fieldUpdatedAt: createFieldTimestampsSchema(MEMBER_FIELDS),
});
export type ListMember = z.infer<typeof listMemberSchema>;

export function getListMemberId({ listId, wordId }: Pick<ListMember, 'listId' | 'wordId'>): string {
  return `${listId}/${wordId}`;
}

/** Returns a member whose fields were all set at `timestamp`, so that it overrides any earlier removal. */
export function createMemberRecord(
  { listId, wordId, addedAt, index }: Pick<ListMember, 'listId' | 'wordId' | 'addedAt' | 'index'>,
  timestamp: Timestamp,
): ListMember {
  return {
    listId,
    wordId,
    ...createVersionedRecord({ addedAt, index, isDeleted: false }, timestamp),
  };
}

export function mergeListMembers(left: ListMember, right: ListMember): ListMember {
  return mergeFields(MEMBER_FIELDS, left, right);
}

/** A list as the screens and the plan see it. */
export interface WordList {
  id: string;
  name: string;
  /** When the list was put ahead in the plan, or `null` if it is not. */
  studiedFirstSince: Timestamp | null;
  /** In the order in which they were added. */
  entries: { word: Word; addedAt: Timestamp }[];
}

/** True if the plan puts the list's words ahead of the study order, as it always does for "My words". */
export function isListStudiedFirst({ id, studiedFirstSince }: WordList): boolean {
  return id === MY_WORDS_LIST_ID || studiedFirstSince !== null;
}

/** True for a custom word in "My words", which it leaves only by deletion. */
export function isPermanentMember(listId: string, word: Word): boolean {
  return listId === MY_WORDS_LIST_ID && word.isCustom === true;
}

/** Ignores letter case. */
export function findListByName(lists: readonly WordList[], name: string): WordList | undefined {
  return lists.find((list) => list.name.toLowerCase() === name.toLowerCase());
}

/** Returns the message for a `name` that is invalid, or that one of `otherLists` has. */
export function findListNameError(
  name: string,
  otherLists: readonly WordList[],
): string | undefined {
  const validName = listRecordSchema.shape.name.safeParse(name).data;
  if (!validName) return 'Type a name for the list.';
  const isUsed = findListByName(otherLists, validName) !== undefined;
  return isUsed ? 'You already have a list with this name.' : undefined;
}
