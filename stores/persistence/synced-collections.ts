import type { DeviceDatabase } from '@/services/storage/device-database';
import type { AiQuery } from '@/shared/assistant/ai-query';
import type { StudyDay } from '@/shared/plan/study-day';
import { mergeResets, resetsSchema, type Resets } from '@/shared/progress/resets';
import type { WordProgress } from '@/shared/progress/word-progress';
import type { QuizSession } from '@/shared/quiz/quiz-session';
import { mergeSettings, settingsSchema, type Settings } from '@/shared/settings/settings';
import {
  AI_QUERY_COLLECTION,
  PROGRESS_COLLECTION,
  QUIZ_SESSION_COLLECTION,
  STUDY_DAY_COLLECTION,
  type CollectionDefinition,
} from '@/shared/sync/collections';
import { getLaterTimestamp, timestampSchema, type Timestamp } from '@/shared/time/timestamp';

import { loadRecordStore, type RecordStore } from './record-store';

const SINGLETON_ID = 'singleton';

export type SyncedCollections = {
  progress: RecordStore<WordProgress>;
  quizSessions: RecordStore<QuizSession>;
  studyDays: RecordStore<StudyDay>;
  aiQueries: RecordStore<AiQuery>;
  // Each of the following holds at most one record. Read it with `getSingleton`.
  resets: RecordStore<Resets>;
  settings: RecordStore<Settings>;
  historyClearedAt: RecordStore<Timestamp>;
};

export function getSingleton<Item>(collection: RecordStore<Item>): Item | undefined {
  return collection.getState().getRecord(SINGLETON_ID);
}

export async function loadSyncedCollections(
  database: DeviceDatabase,
  ownerId: string,
): Promise<SyncedCollections> {
  const loadSingleton = <Item>(
    definition: Omit<CollectionDefinition<Item>, 'getId'>,
  ): Promise<RecordStore<Item>> =>
    loadRecordStore(database, ownerId, { ...definition, getId: () => SINGLETON_ID }, 1);

  // The shard capacities keep a typical shard under 30 kB.
  const [progress, quizSessions, studyDays, aiQueries, resets, settings, historyClearedAt] =
    await Promise.all([
      loadRecordStore(database, ownerId, PROGRESS_COLLECTION, 50),
      loadRecordStore(database, ownerId, QUIZ_SESSION_COLLECTION, 4),
      loadRecordStore(database, ownerId, STUDY_DAY_COLLECTION, 20),
      loadRecordStore(database, ownerId, AI_QUERY_COLLECTION, 10),
      loadSingleton({ name: 'resets', schema: resetsSchema, mergeRecords: mergeResets }),
      loadSingleton({ name: 'settings', schema: settingsSchema, mergeRecords: mergeSettings }),
      loadSingleton({
        name: 'historyClearedAt',
        schema: timestampSchema,
        mergeRecords: getLaterTimestamp,
      }),
    ]);
  return { progress, quizSessions, studyDays, aiQueries, resets, settings, historyClearedAt };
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
    ...Object.values(getSingleton(resets) ?? {}),
  ];
}
