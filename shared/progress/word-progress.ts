import { z } from 'zod';

import { uuidSchema } from '@/shared/api/uuid';
import { wordIdSchema } from '@/shared/catalog/word-id';
import { initialReviewStateSchema, type InitialReviewState } from '@/shared/review/review-state';
import {
  createFieldTimestampsSchema,
  mapVersionTimestamps,
  mergeFields,
  resolveFieldTimestamps,
  type FieldTimestamps,
  type TimestampMapper,
} from '@/shared/sync/field-merge';
import { createTextSchema } from '@/shared/text/text-schema';
import { EPOCH_TIMESTAMP, timestampSchema, type Timestamp } from '@/shared/time/timestamp';

export const MAX_TYPED_NOTE_LENGTH = 500;
/** Leaves room for the notes of several devices to be joined. */
export const MAX_STORED_NOTE_LENGTH = 4000;

export interface ProgressFields {
  favorite: boolean;
  bookmarked: boolean;
  mastered: boolean;
  seenAt: Timestamp | null;
  unlocked: boolean;
  note: string;
  /** The state from before the review log. `ProgressView.getReviewState` gives the current one. */
  review: InitialReviewState | null;
}

export interface WordProgress extends ProgressFields {
  wordId: string;
  /** Identifies the edit that wrote `note`. One edit can upload several texts as the learner types. */
  noteEditId?: string | null;
  /** The synced text that `note` replaces. Only a record whose note is unsent has it. */
  replacedNote?: string;
  updatedAt: Timestamp;
  fieldUpdatedAt: FieldTimestamps<MergedField>;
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

type MergedField = keyof ProgressFields | 'noteEditId';
const PROGRESS_FIELDS = [...Object.keys(EMPTY_PROGRESS_FIELDS), 'noteEditId'] as MergedField[];

const noteSchema = createTextSchema(MAX_STORED_NOTE_LENGTH);

export const wordProgressSchema = z
  .object({
    wordId: wordIdSchema,
    favorite: z.boolean(),
    bookmarked: z.boolean(),
    mastered: z.boolean(),
    seenAt: timestampSchema.nullable().default(null),
    unlocked: z.boolean(),
    note: noteSchema.optional(),
    noteEditId: uuidSchema.nullish(),
    replacedNote: noteSchema.optional(),
    review: initialReviewStateSchema.nullish(),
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
  const { replacedNote, ...merged } = mergeFields(PROGRESS_FIELDS, left, right);
  return { ...merged, unlocked: left.unlocked || right.unlocked };
}

export function mapProgressTimestamps(
  record: WordProgress,
  mapTimestamp: TimestampMapper,
): WordProgress {
  const seenAt = record.seenAt && mapTimestamp(record.seenAt);
  return mapVersionTimestamps({ ...record, seenAt }, mapTimestamp);
}
