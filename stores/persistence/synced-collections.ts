import type { DeviceDatabase } from '@/services/storage/device-database';
import { mergeResets, resetsSchema, type Resets } from '@/shared/progress/resets';
import {
  mergeProgress,
  wordProgressSchema,
  type WordProgress,
} from '@/shared/progress/word-progress';
import { mergeSettings, settingsSchema, type Settings } from '@/shared/settings/settings';
import type { Timestamp } from '@/shared/time/timestamp';

import { loadRecordStore, type RecordStore } from './record-store';

/** The record ID in a collection that holds one record. */
export const SINGLETON_ID = 'singleton';

export interface SyncedCollections {
  progress: RecordStore<WordProgress>;
  resets: RecordStore<Resets>;
  settings: RecordStore<Settings>;
}

export async function loadSyncedCollections(
  database: DeviceDatabase,
  ownerId: string,
): Promise<SyncedCollections> {
  const [progress, resets, settings] = await Promise.all([
    loadRecordStore(database, `${ownerId}/progress`, {
      schema: wordProgressSchema,
      shardCapacity: 50,
      getId: (record) => record.wordId,
      mergeRecords: mergeProgress,
    }),
    loadRecordStore(database, `${ownerId}/resets`, {
      schema: resetsSchema,
      shardCapacity: 1,
      getId: () => SINGLETON_ID,
      mergeRecords: mergeResets,
    }),
    loadRecordStore(database, `${ownerId}/settings`, {
      schema: settingsSchema,
      shardCapacity: 1,
      getId: () => SINGLETON_ID,
      mergeRecords: mergeSettings,
    }),
  ]);
  return { progress, resets, settings };
}

/** Returns the time of the last change to each record and reset. */
export function listChangeTimestamps({
  progress,
  resets,
  settings,
}: SyncedCollections): Timestamp[] {
  const records = [...progress.getState().listRecords(), ...settings.getState().listRecords()];
  return [
    ...records.map((record) => record.updatedAt),
    ...Object.values(resets.getState().getRecord(SINGLETON_ID) ?? {}),
  ];
}
