import { fetchChanges } from '@/services/api/sync-api';
import type { PullResponse } from '@/shared/sync/sync-protocol';
import type { AccountContext } from '@/stores/account/account-context';
import type { SyncedCollections } from '@/stores/persistence/synced-collections';

import { adoptServerTime, storeResetEffects } from './adopt-server-time';

function applyPage(collections: SyncedCollections, page: PullResponse): void {
  collections.resets.applyServerRecords([page.resets]);
  collections.progress.applyServerRecords(page.progress);
  collections.quizSessions.applyServerRecords(page.quizSessions);
  collections.studyDays.applyServerRecords(page.studyDays);
  if (page.settings) collections.settings.applyServerRecords([page.settings]);
  // `historyClearedAt` covers every tombstone, so the device does not store them.
  if (page.historyClearedAt)
    collections.historyClearedAt.applyServerRecords([page.historyClearedAt]);
  collections.aiQueries.applyServerRecords(page.aiQueries.filter((query) => !query.deleted));
}

/** Fetches and stores every page after the stored cursor. A full disk does not make it fail. */
export async function pullChanges(context: AccountContext): Promise<void> {
  const { client, database, learner } = context;
  await storeResetEffects(context);

  let page: PullResponse | undefined;
  do {
    const requestSentAt = context.services.getCurrentTime();
    page = await fetchChanges(client, page?.cursor ?? learner.syncState.getState().cursor);
    adoptServerTime(context, page.serverTime, requestSentAt);
    applyPage(learner.collections, page);
    // The cursor must never be stored ahead of the records that it covers.
    if (await database.tryFlushWrites()) learner.syncState.updateValue({ cursor: page.cursor });
  } while (page.hasMore);
}
