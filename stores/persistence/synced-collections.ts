import type { DeviceDatabase } from '@/services/storage/device-database';
import { mergeResets, resetsSchema, type Resets } from '@/shared/progress/resets';
import { mergeSettings, settingsSchema, type Settings } from '@/shared/settings/settings';
import {
  SYNCED_COLLECTIONS,
  type CollectionDefinition,
  type RecordTypes,
} from '@/shared/sync/collections';
import { getLaterTimestamp, timestampSchema, type Timestamp } from '@/shared/time/timestamp';

import { createRecordStore, type RecordStore } from './record-store';
import { SINGLETON_ID } from './value-store';

/** The account's own fields, which the device stores as collections of one record. */
interface SingletonTypes {
  resets: Resets;
  settings: Settings;
  historyClearedAt: Timestamp;
}
type StoredTypes = RecordTypes & SingletonTypes;

export type SyncedCollections = { [Name in keyof StoredTypes]: RecordStore<StoredTypes[Name]> };

function defineSingleton<Item>(
  definition: Omit<CollectionDefinition<Item, keyof SingletonTypes>, 'getId'>,
): unknown {
  return { ...definition, getId: () => SINGLETON_ID };
}

/** Everything that the device syncs, with the record types erased. */
export const DEVICE_COLLECTIONS = [
  defineSingleton({ name: 'resets', schema: resetsSchema, mergeRecords: mergeResets }),
  defineSingleton({ name: 'settings', schema: settingsSchema, mergeRecords: mergeSettings }),
  defineSingleton({
    name: 'historyClearedAt',
    schema: timestampSchema,
    mergeRecords: getLaterTimestamp,
  }),
  ...SYNCED_COLLECTIONS,
] as CollectionDefinition<object, keyof StoredTypes>[];

export function createSyncedCollections(
  database: DeviceDatabase,
  ownerId: string,
): SyncedCollections {
  const entries = DEVICE_COLLECTIONS.map((definition) => [
    definition.name,
    createRecordStore(database, ownerId, definition),
  ]);
  return Object.fromEntries(entries) as SyncedCollections;
}

/** Returns a store with its record type erased, for code that treats every collection alike. */
export function getRecordStore(
  collections: SyncedCollections,
  name: keyof SyncedCollections,
): RecordStore<object> {
  return collections[name] as unknown as RecordStore<object>;
}

export function getSingleton<Item>(store: RecordStore<Item>): Item | undefined {
  return store.getState().records.get(SINGLETON_ID);
}

export function getUnsentSingleton<Item>(store: RecordStore<Item>): Item | undefined {
  return store.getState().unsentRecords.get(SINGLETON_ID);
}
