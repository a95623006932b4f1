import { z } from 'zod';

import { aiQuerySchema, type AiQuery } from '@/shared/assistant/ai-query';
import { mergeStudyDays, studyDaySchema, type StudyDay } from '@/shared/plan/study-day';
import {
  mergeProgress,
  wordProgressSchema,
  type WordProgress,
} from '@/shared/progress/word-progress';
import { mergeQuizSessions, quizSessionSchema, type QuizSession } from '@/shared/quiz/quiz-session';

/** How the app and the server validate, identify and merge one kind of record. */
export interface CollectionDefinition<Item> {
  name: string;
  schema: z.ZodType<Item>;
  getId: (record: Item) => string;
  mergeRecords: (left: Item, right: Item) => Item;
}

export const PROGRESS_COLLECTION: CollectionDefinition<WordProgress> = {
  name: 'progress',
  // Launch validates thousands of records, and a compiled schema is several times as fast on Hermes.
  schema: z.compile(wordProgressSchema),
  getId: (record) => record.wordId,
  mergeRecords: mergeProgress,
};

export const QUIZ_SESSION_COLLECTION: CollectionDefinition<QuizSession> = {
  name: 'quizSessions',
  schema: z.compile(quizSessionSchema),
  getId: (session) => session.id,
  mergeRecords: mergeQuizSessions,
};

export const STUDY_DAY_COLLECTION: CollectionDefinition<StudyDay> = {
  name: 'studyDays',
  schema: studyDaySchema,
  getId: (day) => day.id,
  mergeRecords: mergeStudyDays,
};

/** Only the server writes these records. */
export const AI_QUERY_COLLECTION: CollectionDefinition<AiQuery> = {
  name: 'aiQueries',
  schema: aiQuerySchema,
  getId: (query) => query.id,
  mergeRecords: (left, right) => (right.deleted ? right : left),
};
