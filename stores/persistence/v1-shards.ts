import { partition } from 'es-toolkit/array/partition';
import { z } from 'zod';

import { deckQuerySchema } from '@/shared/flashcards/deck';
import type { WordProgress } from '@/shared/progress/word-progress';
import {
  getCompiledSchema,
  PROGRESS_COLLECTION,
  type CollectionDefinition,
} from '@/shared/sync/collections';
import { timestampSchema } from '@/shared/time/timestamp';

import { DEVICE_COLLECTIONS } from './synced-collections';
import { SINGLETON_ID } from './value-store';

/** Version 1.0 stored `{ version: 1, data }` in AsyncStorage, under `<owner>/<collection>/<index>`. */
const SHARD_KEY_PATTERN = /^(?:([^/]+)\/)?([A-Za-z]+)\/(\d+)$/;

const envelopeSchema = z.object({ version: z.literal(1), data: z.unknown() });

const deckSchema = z.object({
  id: z.string(),
  query: deckQuerySchema,
  wordIds: z.array(z.string()),
  isRepeat: z.boolean(),
});
const deckPositionSchema = z.object({
  deckId: z.string(),
  cardIndex: z.int().nonnegative(),
  masteredCount: z.int().nonnegative(),
});

/** The shards whose `data` is one unsynced object. In the others it is a list of flagged records. */
const VALUE_SCHEMAS: Record<string, z.ZodType<object>> = {
  installation: z.object({
    hasCompletedOnboarding: z.boolean(),
    isReminderEnabled: z.boolean(),
    reminderTime: z.iso.time({ precision: -1 }),
    reportedUnreadableKeys: z.array(z.string()),
  }),
  syncState: z.object({
    cursor: z.string().nullable(),
    serverOffsetMs: z.number(),
    lastServerTime: timestampSchema.nullable(),
    lastSyncedAt: timestampSchema.nullable(),
    // Sign-in waited for the first pull.
    isRestored: z.boolean().default(true),
  }),
  deck: deckSchema,
  deckPosition: deckPositionSchema,
  searchDeck: deckSchema,
  searchDeckPosition: deckPositionSchema,
};

export interface ShardKey {
  key: string;
  /** `undefined` for the installation's own value. */
  ownerId: string | undefined;
  collection: string;
  index: number;
}

export interface ShardEntry {
  record: object;
  isUnsent: boolean;
}

/** Returns the shard keys among `keys`, by ascending index. */
export function parseShardKeys(keys: readonly string[]): ShardKey[] {
  return keys
    .flatMap((key) => {
      const [, ownerId, collection, index] = SHARD_KEY_PATTERN.exec(key) ?? [];
      return collection ? [{ key, ownerId, collection, index: Number(index) }] : [];
    })
    .sort((left, right) => left.index - right.index);
}

/** Returns `undefined` for a collection that is one unsynced value. */
function findDefinition(collection: string): CollectionDefinition<object> | undefined {
  return DEVICE_COLLECTIONS.find(({ name }) => name === collection);
}

/** Throws if `text` is not a valid shard of `collection`. */
export function parseShard(collection: string, text: string): ShardEntry[] {
  const { data } = envelopeSchema.parse(JSON.parse(text));
  const valueSchema = VALUE_SCHEMAS[collection];
  if (valueSchema) return [{ record: valueSchema.parse(data), isUnsent: false }];

  const definition = findDefinition(collection);
  const schema = definition ? getCompiledSchema(definition) : z.never();
  return z.array(z.object({ record: schema, isUnsent: z.boolean() })).parse(data);
}

export function getShardRecordId(collection: string, record: object): string {
  return findDefinition(collection)?.getId(record) ?? SINGLETON_ID;
}

/** Version 1.0 did not record which text an unsent note replaced, so any other text is kept too. */
function addReplacedNote(collection: string, entry: ShardEntry): ShardEntry {
  if (collection !== PROGRESS_COLLECTION.name || !entry.isUnsent) return entry;
  const progress = entry.record as WordProgress;
  return progress.note ? { ...entry, record: { replacedNote: '', ...progress } } : entry;
}

/** Returns one entry for each record, which is unsent if any copy is. Of two values, the later one stays. */
export function mergeShardEntries(collection: string, entries: ShardEntry[]): ShardEntry[] {
  const definition = findDefinition(collection);
  const entriesById = new Map<string, ShardEntry>();
  // A merge takes the unsent change as its second argument.
  const [unsentEntries, sentEntries] = partition(entries, (entry) => entry.isUnsent);
  for (const entry of [...sentEntries, ...unsentEntries]) {
    const { record: change, isUnsent } = addReplacedNote(collection, entry);
    const id = getShardRecordId(collection, change);
    const earlier = entriesById.get(id);
    const record = earlier && definition ? definition.mergeRecords(earlier.record, change) : change;
    entriesById.set(id, addReplacedNote(collection, { record, isUnsent }));
  }
  return [...entriesById.values()];
}
