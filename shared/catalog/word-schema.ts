import { z } from 'zod';

import { compareStrings } from '@/shared/sync/compare-values';

import { examCodeSchema } from './exams';
import { wordIdSchema } from './word-id';

export const PARTS_OF_SPEECH = [
  'noun',
  'verb',
  'adjective',
  'adverb',
  'preposition',
  'conjunction',
] as const;
export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

const textSchema = z.string().min(1);

export const wordSchema = z.strictObject({
  id: wordIdSchema,
  headword: textSchema,
  /** US pronunciation in IPA, without slashes. */
  phonetic: textSchema.optional(),
  partOfSpeech: z.enum(PARTS_OF_SPEECH),
  /** The sense that exams test is first. */
  definitions: z.tuple([textSchema], textSchema),
  /** A common collocation, then a fill-the-blank sentence with the uninflected headword. */
  examples: z.tuple([textSchema, textSchema]),
  synonyms: z.array(textSchema),
  antonyms: z.array(textSchema),
  exams: z.array(examCodeSchema).min(1),
  isBonus: z.boolean(),
  audioUrl: z.url().optional(),
  /** British spellings. */
  spellingVariants: z.array(textSchema).optional(),
});
/** An entry of the bundled catalog. */
export type CatalogEntry = z.infer<typeof wordSchema>;

/** A catalog entry, or a learner's custom word, which has one definition and at most one example. */
export interface Word extends Omit<CatalogEntry, 'partOfSpeech' | 'examples'> {
  partOfSpeech?: PartOfSpeech;
  examples: string[];
  isCustom?: boolean;
  /** The headword in ID form. Only a custom word needs it, because its ID can be a hash. */
  sortKey?: string;
}

/** Returns the key by which `word` is sorted and searched. */
export function getSortKey(word: Word): string {
  return word.sortKey ?? word.id;
}

/** Orders words from A to Z. Other scripts follow Z. */
export function compareWords(left: Word, right: Word): number {
  return compareStrings(getSortKey(left), getSortKey(right)) || compareStrings(left.id, right.id);
}
