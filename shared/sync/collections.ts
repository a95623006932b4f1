import { memoize } from 'es-toolkit/function/memoize';
import { z } from 'zod';

import { aiQuerySchema, type AiQuery } from '@/shared/assistant/ai-query';
import { customWordSchema, mergeCustomWords, type CustomWord } from '@/shared/my-words/custom-word';
import {
  getListMemberId,
  listMemberSchema,
  listRecordSchema,
  mergeListMembers,
  mergeListRecords,
  type ListMember,
  type ListRecord,
} from '@/shared/my-words/word-list';
import { mergeStudyDays, studyDaySchema, type StudyDay } from '@/shared/plan/study-day';
import { mergeProgressChange, rebaseProgressChange } from '@/shared/progress/note-merge';
import {
  mapProgressTimestamps,
  wordProgressSchema,
  type WordProgress,
} from '@/shared/progress/word-progress';
import {
  mergeQuestionResults,
  questionResultSchema,
  type QuestionResult,
} from '@/shared/questions/question-result';
import {
  mapPracticeTimestamps,
  mergePracticeSessions,
  practiceSessionSchema,
  type PracticeSession,
} from '@/shared/quiz/practice-session';
import { mergeQuizSessions, quizSessionSchema, type QuizSession } from '@/shared/quiz/quiz-session';
import {
  mapReviewTimestamps,
  mergeReviews,
  reviewSchema,
  type Review,
} from '@/shared/review/review';

import { mapVersionTimestamps, type TimestampMapper } from './field-merge';

/** How the app and the server validate, identify and merge one kind of record. */
export interface CollectionDefinition<Item, Name extends string = string> {
  /** The field in a pull or push, and the collection's name in both databases. */
  name: Name;
  schema: z.ZodType<Item>;
  getId: (record: Item) => string;
  /** Merges a device's `change` into the server's copy. */
  mergeRecords: (stored: Item, change: Item) => Item;
  /** Merges a pulled record into the device's unsent `change`. The default is `mergeRecords`. */
  rebaseChange?: (pulled: Item, change: Item) => Item;
  /** Maps the timestamps that order changes, so that future ones can be clamped. */
  mapTimestamps?: (record: Item, mapTimestamp: TimestampMapper) => Item;
  /** True if only the server writes the records. */
  isPullOnly?: boolean;
  /** True if the device reads the records on demand, and not at launch. */
  isLazy?: boolean;
}

const compileSchema = memoize((schema: z.ZodType) => z.compile(schema));

/** For validating records in bulk. On Hermes, compiling takes about 10 ms and makes a schema several times as fast. */
export function getCompiledSchema<Item>({ schema }: CollectionDefinition<Item>): z.ZodType<Item> {
  return compileSchema(schema) as z.ZodType<Item>;
}

export const PROGRESS_COLLECTION: CollectionDefinition<WordProgress, 'progress'> = {
  name: 'progress',
  schema: wordProgressSchema,
  getId: (record) => record.wordId,
  mergeRecords: mergeProgressChange,
  rebaseChange: rebaseProgressChange,
  mapTimestamps: mapProgressTimestamps,
};

const CUSTOM_WORD_COLLECTION: CollectionDefinition<CustomWord, 'customWords'> = {
  name: 'customWords',
  schema: customWordSchema,
  getId: (word) => word.id,
  mergeRecords: mergeCustomWords,
  mapTimestamps: mapVersionTimestamps,
};

const LIST_COLLECTION: CollectionDefinition<ListRecord, 'lists'> = {
  name: 'lists',
  schema: listRecordSchema,
  getId: (list) => list.id,
  mergeRecords: mergeListRecords,
  mapTimestamps: mapVersionTimestamps,
};

const LIST_MEMBER_COLLECTION: CollectionDefinition<ListMember, 'listMembers'> = {
  name: 'listMembers',
  schema: listMemberSchema,
  getId: getListMemberId,
  mergeRecords: mergeListMembers,
  mapTimestamps: (member, mapTimestamp) =>
    mapVersionTimestamps({ ...member, addedAt: mapTimestamp(member.addedAt) }, mapTimestamp),
};

const REVIEW_COLLECTION: CollectionDefinition<Review, 'reviews'> = {
  name: 'reviews',
  schema: reviewSchema,
  getId: (review) => review.id,
  mergeRecords: mergeReviews,
  mapTimestamps: mapReviewTimestamps,
  isLazy: true,
};

export const QUIZ_SESSION_COLLECTION: CollectionDefinition<QuizSession, 'quizSessions'> = {
  name: 'quizSessions',
  schema: quizSessionSchema,
  getId: (session) => session.id,
  mergeRecords: mergeQuizSessions,
  isLazy: true,
};

const PRACTICE_SESSION_COLLECTION: CollectionDefinition<PracticeSession, 'practiceSessions'> = {
  name: 'practiceSessions',
  schema: practiceSessionSchema,
  getId: (session) => session.id,
  mergeRecords: mergePracticeSessions,
  mapTimestamps: mapPracticeTimestamps,
  isLazy: true,
};

const QUESTION_RESULT_COLLECTION: CollectionDefinition<QuestionResult, 'questionResults'> = {
  name: 'questionResults',
  schema: questionResultSchema,
  getId: (result) => result.questionId,
  mergeRecords: mergeQuestionResults,
  mapTimestamps: (result, mapTimestamp) => ({
    ...result,
    answeredAt: mapTimestamp(result.answeredAt),
  }),
  isLazy: true,
};

const STUDY_DAY_COLLECTION: CollectionDefinition<StudyDay, 'studyDays'> = {
  name: 'studyDays',
  schema: studyDaySchema,
  getId: (day) => day.id,
  mergeRecords: mergeStudyDays,
};

export const AI_QUERY_COLLECTION: CollectionDefinition<AiQuery, 'aiQueries'> = {
  name: 'aiQueries',
  schema: aiQuerySchema,
  getId: (query) => query.id,
  mergeRecords: (stored, change) => (change.deleted ? change : stored),
  isPullOnly: true,
  isLazy: true,
};

/** The protocol, both servers and the device iterate over this list. Pushes follow its order. */
const REGISTRY = [
  CUSTOM_WORD_COLLECTION,
  LIST_COLLECTION,
  LIST_MEMBER_COLLECTION,
  PROGRESS_COLLECTION,
  REVIEW_COLLECTION,
  STUDY_DAY_COLLECTION,
  QUIZ_SESSION_COLLECTION,
  PRACTICE_SESSION_COLLECTION,
  QUESTION_RESULT_COLLECTION,
  AI_QUERY_COLLECTION,
] as const;

/** The record type of each collection, by its name. */
export type RecordTypes = {
  [Definition in (typeof REGISTRY)[number] as Definition['name']]: z.infer<Definition['schema']>;
};
export type CollectionName = keyof RecordTypes;
export type RecordLists = { [Name in CollectionName]: RecordTypes[Name][] };

/** A definition whose record type is erased, for code that treats every collection alike. */
export type AnyCollection = CollectionDefinition<object, CollectionName>;

export const SYNCED_COLLECTIONS = REGISTRY as readonly unknown[] as readonly AnyCollection[];
export const PUSHED_COLLECTIONS = SYNCED_COLLECTIONS.filter(({ isPullOnly }) => !isPullOnly);

/** Builds an object with one value for each collection. The caller states the values' types. */
export function mapCollections<Result extends Record<CollectionName, unknown>>(
  createValue: (collection: AnyCollection) => unknown,
): Result {
  const entries = SYNCED_COLLECTIONS.map((collection) => [
    collection.name,
    createValue(collection),
  ]);
  return Object.fromEntries(entries) as Result;
}
