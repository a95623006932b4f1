import { z } from 'zod';

import { uuidSchema } from '@/shared/api/uuid';
import { wordIdSchema } from '@/shared/catalog/word-id';
import { timestampSchema } from '@/shared/time/timestamp';

import { providerSchema } from './providers';

export const aiQuerySchema = z.object({
  id: uuidSchema,
  wordId: wordIdSchema.nullable(),
  provider: providerSchema,
  prompt: z.string(),
  response: z.string(),
  /** When the question reached the server. */
  createdAt: timestampSchema,
  /** True for a tombstone. */
  deleted: z.boolean(),
  /** The entry that this one follows up. */
  previousQueryId: uuidSchema.nullable(),
  /** True if `response` stopped at the token limit or the deadline. */
  isTruncated: z.boolean(),
});
export type AiQuery = z.infer<typeof aiQuerySchema>;

/** The values that turn an `AiQuery` into a tombstone. */
export const TOMBSTONE_FIELDS = {
  wordId: null,
  prompt: '',
  response: '',
  deleted: true,
  previousQueryId: null,
} satisfies Partial<AiQuery>;
