import { difference } from 'es-toolkit/array/difference';
import { union } from 'es-toolkit/array/union';

import { fetchChanges } from '@/services/api/sync-api';
import { SYNCED_COLLECTIONS } from '@/shared/sync/collections';
import { getRecordKey, type PulledPage } from '@/shared/sync/pulled-page';
import { throwIfSessionEnded, type AccountContext } from '@/stores/account/account-context';
import type { LearnerStores } from '@/stores/learner-stores';
import { listUnsentRecords } from '@/stores/persistence/record-store';
import { getRecordStore, getSingleton } from '@/stores/persistence/synced-collections';

import { correctClock } from './correct-clock';
import { clearDisprovedMastery } from './disproved-mastery';

/** Returns the words whose review state can change when `page` is stored and the clock is corrected. */
function listWordIdsToReplay({ collections, reviews }: LearnerStores, page: PulledPage): string[] {
  const hasNewReset = (page.resets.review ?? '') > (getSingleton(collections.resets)?.review ?? '');
  const records = [
    ...page.reviews,
    ...page.progress.filter((record) => record.fieldUpdatedAt.review),
    ...listUnsentRecords(collections.reviews),
  ];
  const changedWordIds = records.map((record) => record.wordId);
  return union(changedWordIds, hasNewReset ? reviews.listWordIds() : []);
}

/** A key stops being unreadable when a page holds a readable value for it. */
function updateUnreadableKeys(previousKeys: string[], page: PulledPage): string[] {
  const keysInPage = SYNCED_COLLECTIONS.flatMap((collection) => [
    collection.name,
    ...page[collection.name].map((record) => getRecordKey(collection, record)),
  ]);
  return union(difference(previousKeys, [...keysInPage, 'settings']), page.unreadableKeys);
}

function storePage({ collections, history, syncState }: LearnerStores, page: PulledPage): void {
  collections.resets.applyServerRecords([page.resets]);
  if (page.settings) collections.settings.applyServerRecords([page.settings]);
  if (page.historyClearedAt) history.applyServerClear(page.historyClearedAt);

  const records = {
    ...page,
    aiQueries: page.aiQueries.filter((query) => !history.isCleared(query)),
  };
  for (const { name } of SYNCED_COLLECTIONS)
    getRecordStore(collections, name).applyServerRecords(records[name]);

  const unreadableKeys = updateUnreadableKeys(syncState.getState().unreadableKeys, page);
  syncState.updateValue({ cursor: page.cursor, unreadableKeys });
}

/** Makes a new version of the app pull from the start, because it can read what the last one skipped. */
export function resetCursorAfterUpdate({ services, syncState }: LearnerStores): void {
  const { appVersion } = services.config;
  if (syncState.getState().appVersion !== appVersion)
    syncState.updateValue({ appVersion, cursor: null, unreadableKeys: [] });
}

/** Fetches the page after the stored cursor, and stores both in one transaction. */
export async function pullNextPage(context: AccountContext): Promise<{ hasMore: boolean }> {
  const { client, database, learner, services } = context;
  const requestSentAt = services.getCurrentTime();
  const page = await fetchChanges(client, learner.syncState.getState().cursor);
  const responseReceivedAt = services.getCurrentTime();
  if (page.unreadableKeys.length > 0)
    services.logger.logError('A pull skipped unreadable records', page.unreadableKeys);

  const wordIds = listWordIdsToReplay(learner, page);
  await learner.reviews.loadLogs(wordIds);
  throwIfSessionEnded(context);
  const previousProgress = learner.progress.getState();
  database.runTransaction(() => {
    correctClock(learner, { requestSentAt, serverTime: page.serverTime, responseReceivedAt });
    learner.quizzes.recordLateAnswers(page.practiceSessions);
    storePage(learner, page);
    learner.reviews.replayLogs(wordIds);
    clearDisprovedMastery(learner, previousProgress, wordIds);
  });
  return page;
}
