import { z } from 'zod';

import { wordIdSchema } from './word-id';
import { PARTS_OF_SPEECH } from './word-schema';

const textSchema = z.string().min(1);

const wordFormSchema = z.strictObject({
  form: textSchema,
  partOfSpeech: z.enum(PARTS_OF_SPEECH),
  /** Set for an irregular inflection. Any other form is derived, and its meaning follows from the headword's. */
  inflection: z
    .enum([
      'plural',
      'past',
      'past participle',
      'past and past participle',
      'comparative',
      'superlative',
    ])
    .optional(),
});
export type WordForm = z.infer<typeof wordFormSchema>;

const morphemeSchema = z.strictObject({ text: textSchema, meaning: textSchema });
export type Morpheme = z.infer<typeof morphemeSchema>;

export const wordDetailsSchema = z.strictObject({
  id: wordIdSchema,
  wordForms: z.array(wordFormSchema).min(1).optional(),
  /** Received Pronunciation in IPA, without slashes. */
  britishPhonetic: textSchema.optional(),
  /** Capitals mark the part that sounds or looks like the headword. */
  mnemonic: textSchema.optional(),
  morphemes: z.array(morphemeSchema).min(1).optional(),
  collocations: z.array(textSchema).min(2).max(3).optional(),
  /** `distinction` starts with `word`, and tells it from the headword. */
  confusables: z
    .array(z.strictObject({ word: textSchema, distinction: textSchema }))
    .min(1)
    .optional(),
  /** Set if TOEFL or IELTS also needs the entry's second definition. */
  secondSenseCollocation: textSchema.optional(),
  /** Set if learners know the word in another sense than the exam's, so the plan checks a claim to know it. */
  hasFamiliarSense: z.literal(true).optional(),
});
export type WordDetails = z.infer<typeof wordDetailsSchema>;
