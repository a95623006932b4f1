import MurmurHash3 from 'imurmurhash';
import { z } from 'zod';

import { EXAM_CODES } from '@/shared/catalog/exams';
import { toWordId, wordIdSchema } from '@/shared/catalog/word-id';
import { PARTS_OF_SPEECH, type Word } from '@/shared/catalog/word-schema';
import { joinNotes } from '@/shared/progress/note-merge';
import { createFieldTimestampsSchema, mergeFields } from '@/shared/sync/field-merge';
import { createTextSchema, truncateText } from '@/shared/text/text-schema';
import { timestampSchema } from '@/shared/time/timestamp';

export const MAX_HEADWORD_LENGTH = 100;
export const MAX_MEANING_LENGTH = 1000;
export const MAX_SENTENCE_LENGTH = 1000;

/** What the learner writes. */
export const customEntrySchema = z.object({
  headword: createTextSchema(MAX_HEADWORD_LENGTH).trim().min(1),
  meaning: createTextSchema(MAX_MEANING_LENGTH).trim().min(1),
  partOfSpeech: z.enum(PARTS_OF_SPEECH).nullable().default(null),
  /** Where the learner met the word, or empty. */
  sentence: createTextSchema(MAX_SENTENCE_LENGTH).trim().default(''),
});
export type CustomEntry = z.infer<typeof customEntrySchema>;

export const ENTRY_TEXT_FIELDS = ['meaning', 'sentence'] as const;
const MAX_TEXT_LENGTHS = { meaning: MAX_MEANING_LENGTH, sentence: MAX_SENTENCE_LENGTH };

/** Returns a text that contains `field` of both entries, as far as it fits. */
export function joinEntryTexts(
  field: (typeof ENTRY_TEXT_FIELDS)[number],
  first: CustomEntry,
  second: CustomEntry,
): string {
  return truncateText(joinNotes(first[field], second[field]), MAX_TEXT_LENGTHS[field]).trim();
}

/** `meaning` and `sentence` are the replaced word's when it was replaced, so a difference is an unseen edit. */
const replacementSchema = z.object({
  wordId: wordIdSchema,
  meaning: customEntrySchema.shape.meaning,
  sentence: customEntrySchema.shape.sentence,
});

const MERGED_FIELDS = [
  'headword',
  'meaning',
  'partOfSpeech',
  'sentence',
  'isDeleted',
  'replacement',
] as const;

export const customWordSchema = customEntrySchema.extend({
  id: wordIdSchema,
  /** A deleted word keeps its progress, so that it can be added again. */
  isDeleted: z.boolean(),
  /** Set if the word was deleted by a change of its headword. Ignored unless `isDeleted` is true. */
  replacement: replacementSchema.nullish(),
  updatedAt: timestampSchema,
  fieldUpdatedAt: createFieldTimestampsSchema(MERGED_FIELDS),
});
export type CustomWord = z.infer<typeof customWordSchema>;

export function mergeCustomWords(left: CustomWord, right: CustomWord): CustomWord {
  return mergeFields(MERGED_FIELDS, left, right);
}

const ASCII_HEADWORD_PATTERN = /^[a-z0-9][a-z0-9' -]{0,63}$/;

/** Two devices give one headword the same ID, which is also the ID that the catalog would give it. */
export function toCustomWordId(headword: string): string {
  const text = headword
    .trim()
    .toLowerCase()
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .replaceAll('’', "'");
  if (ASCII_HEADWORD_PATTERN.test(text)) return toWordId(text);
  const hashes = [1, 2].map((seed) => MurmurHash3(text, seed).result().toString(36));
  return `--${hashes.join('-')}`;
}

/** The inverse of `toWord`. */
export function toEntry({ headword, definitions, partOfSpeech, examples }: Word): CustomEntry {
  return {
    headword,
    meaning: definitions[0],
    partOfSpeech: partOfSpeech ?? null,
    sentence: examples[0] ?? '',
  };
}

const ALL_EXAMS = [...EXAM_CODES];

export function toWord({
  id,
  headword,
  meaning,
  partOfSpeech,
  sentence,
}: CustomEntry & { id: string }): Word {
  return {
    id,
    headword,
    partOfSpeech: partOfSpeech ?? undefined,
    definitions: [meaning],
    examples: sentence ? [sentence] : [],
    synonyms: [],
    antonyms: [],
    exams: ALL_EXAMS,
    isBonus: false,
    isCustom: true,
    sortKey: toWordId(headword),
  };
}
