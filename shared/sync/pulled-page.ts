import { z } from 'zod';

import { resetsSchema } from '@/shared/progress/resets';
import { settingsSchema } from '@/shared/settings/settings';
import { timestampSchema } from '@/shared/time/timestamp';

import {
  getCompiledSchema,
  mapCollections,
  type AnyCollection,
  type RecordLists,
} from './collections';
import type { PullResponse } from './sync-protocol';

/** What this version of the app can read of a page. */
export interface PulledPage extends PullResponse {
  /** What it cannot read: the keys of records, and the names of whole fields such as `settings`. */
  unreadableKeys: string[];
}

export function getRecordKey({ name, getId }: AnyCollection, record: object): string {
  return `${name}/${getId(record)}`;
}

const pageEnvelopeSchema = z.looseObject({
  resets: resetsSchema,
  historyClearedAt: timestampSchema.nullable(),
  cursor: z.string(),
  hasMore: z.boolean(),
  serverTime: timestampSchema,
});

function readPage(envelope: z.infer<typeof pageEnvelopeSchema>): PulledPage {
  const unreadableKeys: string[] = [];

  const recordLists = mapCollections<RecordLists>((collection) => {
    const values = envelope[collection.name];
    if (!Array.isArray(values)) {
      unreadableKeys.push(collection.name);
      return [];
    }
    return values.flatMap((value: object | null) => {
      const { data: record } = getCompiledSchema(collection).safeParse(value);
      if (!record) unreadableKeys.push(getRecordKey(collection, value ?? {}));
      return record ?? [];
    });
  });

  const settings = settingsSchema.nullable().safeParse(envelope.settings);
  if (!settings.success) unreadableKeys.push('settings');

  return { ...envelope, ...recordLists, settings: settings.data ?? null, unreadableKeys };
}

/** Skips the records that a newer app has written in a shape that this one does not know. */
export const pulledPageSchema = pageEnvelopeSchema.transform(readPage);
