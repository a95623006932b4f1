import { z } from 'zod';

import { wordIdSchema } from '@/shared/catalog/word-id';
import { reviewStateSchema, type ReviewState } from '@/shared/review/review-state';
import {
  createFieldTimestampsSchema,
  mergeFields,
  resolveFieldTimestamps,
  type FieldTimestamps,
} from '@/shared/sync/field-merge';
import { createTextSchema } from '@/shared/text/text-schema';
import { EPOCH_TIMESTAMP, timestampSchema, type Timestamp } from '@/shared/time/timestamp';

export const MAX_NOTE_LENGTH = 500;

export interface ProgressFields {
  favorite: boolean;
  bookmarked: boolean;
  mastered: boolean;
  seenAt: Timestamp | null;
  unlocked: boolean;
  note: string;
  review: ReviewState | null;
}

export interface WordProgress extends ProgressFields {
  wordId: string;
  updatedAt: Timestamp;
  fieldUpdatedAt: FieldTimestamps<keyof ProgressFields>;
}

export const EMPTY_PROGRESS_FIELDS: ProgressFields = {
  favorite: false,
  bookmarked: false,
  mastered: false,
  seenAt: null,
  unlocked: false,
  note: '',
  review: null,
};

const PROGRESS_FIELDS = Object.keys(EMPTY_PROGRESS_FIELDS) as (keyof ProgressFields)[];

export const wordProgressSchema = z
  .object({
    wordId: wordIdSchema,
    favorite: z.boolean(),
    bookmarked: z.boolean(),
    mastered: z.boolean(),
    seenAt: timestampSchema.nullable().default(null),
    unlocked: z.boolean(),
    note: createTextSchema(MAX_NOTE_LENGTH).optional(),
    review: reviewStateSchema.nullish(),
    updatedAt: timestampSchema,
    fieldUpdatedAt: createFieldTimestampsSchema(PROGRESS_FIELDS).optional(),
  })
  .transform((record): WordProgress => ({
    ...record,
    note: record.note ?? '',
    review: record.review ?? null,
    fieldUpdatedAt: resolveFieldTimestamps(PROGRESS_FIELDS, record),
  }));

export function createEmptyProgress(wordId: string): WordProgress {
  return { wordId, ...EMPTY_PROGRESS_FIELDS, updatedAt: EPOCH_TIMESTAMP, fieldUpdatedAt: {} };
}

export function mergeProgress(left: WordProgress, right: WordProgress): WordProgress {
  return {
    ...mergeFields(PROGRESS_FIELDS, left, right),
    unlocked: left.unlocked || right.unlocked,
  };
}
