import { z } from 'zod';

import { examCodeSchema } from '@/shared/catalog/exams';

export const WORD_FILTERS = [
  'all',
  'favorites',
  'bookmarked',
  'mastered',
  'unmastered',
  'unseen',
  'bonus',
] as const;
export type WordFilter = (typeof WORD_FILTERS)[number];

export const wordGroupKeySchema = z.object({
  type: z.enum(['level', 'list', 'topic', 'root']),
  id: z.string(),
});
export type WordGroupKey = z.infer<typeof wordGroupKeySchema>;

/** The words that are in `exam` and in `group`, and that match `filter`. */
export const wordSelectionSchema = z.object({
  exam: examCodeSchema.nullable(),
  filter: z.enum(WORD_FILTERS),
  group: wordGroupKeySchema.optional(),
});
export type WordSelection = z.infer<typeof wordSelectionSchema>;
