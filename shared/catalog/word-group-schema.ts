import { z } from 'zod';

import { wordIdSchema } from './word-id';

const textSchema = z.string().min(1);
const groupIdSchema = z.string().regex(/^[a-z0-9-]+$/);

export const rootSchema = z.strictObject({
  id: groupIdSchema,
  kind: z.enum(['root', 'prefix', 'suffix']),
  /** The spellings that words use, the usual ones first. */
  forms: z.tuple([textSchema], textSchema),
  meaning: textSchema,
  origin: z.enum(['Latin', 'Greek', 'Old English', 'French']),
  wordIds: z.array(wordIdSchema).min(3),
});
export type Root = z.infer<typeof rootSchema>;

export const topicSchema = z.strictObject({
  id: groupIdSchema,
  /** The words of a `meaning` group are close in meaning; those of a `topic` share a subject. */
  kind: z.enum(['topic', 'meaning']),
  title: textSchema,
  description: textSchema,
  /** Most useful first. */
  wordIds: z.array(wordIdSchema).min(20),
});
export type Topic = z.infer<typeof topicSchema>;
