import { z } from 'zod';

import { resetsSchema, type Resets } from '@/shared/progress/resets';
import { settingsSchema, type Settings } from '@/shared/settings/settings';
import { timestampSchema, type Timestamp } from '@/shared/time/timestamp';

import {
  getCompiledSchema,
  mapCollections,
  PUSHED_COLLECTIONS,
  type RecordLists,
} from './collections';

/** The most records in one push, and in one page of a pull. */
export const MAX_RECORDS_PER_REQUEST = 1000;
/** The most bytes of JSON in one page of a pull, and in one push that the app sends. */
export const MAX_BYTES_PER_REQUEST = 512_000;

export interface ChangeSet extends RecordLists {
  settings?: Settings | null;
  resets?: Resets | null;
}

export function createEmptyChangeSet(): ChangeSet {
  return mapCollections<RecordLists>(() => []);
}

const changeSetSchema = z
  .object({
    ...Object.fromEntries(
      PUSHED_COLLECTIONS.map((collection) => [
        collection.name,
        z.array(z.lazy(() => getCompiledSchema(collection))).default([]),
      ]),
    ),
    settings: settingsSchema.nullish(),
    resets: resetsSchema.nullish(),
  })
  .transform((changes): ChangeSet => ({ ...createEmptyChangeSet(), ...changes }));

/** Counts the records before it validates them, so that an oversized request is refused quickly. */
export const pushRequestSchema = z
  .looseObject({})
  .superRefine((body, context) => {
    let recordCount = 0;
    for (const { name } of PUSHED_COLLECTIONS) {
      const records = body[name];
      recordCount += Array.isArray(records) ? records.length : 0;
      if (recordCount > MAX_RECORDS_PER_REQUEST) {
        const message = `A request holds at most ${MAX_RECORDS_PER_REQUEST} records, got ${recordCount}`;
        return context.addIssue({ code: 'custom', path: [name], message });
      }
    }
  })
  .pipe(changeSetSchema);

export const pushResponseSchema = z.object({ serverTime: timestampSchema });

export const pullQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{0,15}$/)
    .default('')
    .transform(Number),
});

export interface PullResponse extends RecordLists {
  settings: Settings | null;
  resets: Resets;
  historyClearedAt: Timestamp | null;
  cursor: string;
  hasMore: boolean;
  serverTime: Timestamp;
}

export const clearHistoryQuerySchema = z.object({
  createdBefore: z.preprocess((value) => value || undefined, timestampSchema.optional()),
});
