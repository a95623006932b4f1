import { sumBy } from 'es-toolkit/math/sumBy';
import { createStore } from 'zustand/vanilla';

import { getRequestFailure } from '@/services/api/request-error';
import type { Timestamp } from '@/shared/time/timestamp';
import { throwIfSessionEnded, type AccountContext } from '@/stores/account/account-context';
import { mergeGuestData } from '@/stores/account/merge-guest-data';
import { createDerivedStore, type ReadonlyStore } from '@/stores/readonly-store';

import { moveReplacedWords } from './move-replaced-words';
import { pullNextPage } from './pull-changes';
import { countHeldChanges, pushChanges } from './push-changes';

interface SyncActivity {
  isSyncing: boolean;
  /** The number of consecutive syncs that have failed without making progress. */
  failureCount: number;
  /** Why the last sync failed. `null` if it did not. */
  lastError: unknown;
  /** True during a study session or quiz, whose answers sync together. */
  isBatchingAnswers: boolean;
}

export interface SyncStatus extends SyncActivity {
  /** True until the first pull after sign-in has finished. */
  isRestoring: boolean;
  unsentCount: number;
  /** How many of the unsent changes wait for an app update. */
  heldCount: number;
  /** True if a newer app has written records that this version cannot read. */
  needsAppUpdate: boolean;
  lastSyncedAt: Timestamp | null;
}

export interface SyncStore extends ReadonlyStore<SyncStatus> {
  /** Pulls and then pushes, after the sync in progress if there is one. Rejects if either fails. */
  runSync: () => Promise<void>;
  /** Like `runSync`, but reports a failure only through the status and the logger. */
  syncInBackground: () => void;
  /** Reads the unsent records that launch does not, so that `unsentCount` includes them. */
  loadUnsentRecords: () => Promise<void>;
  setAnswerBatching: (isBatchingAnswers: boolean) => void;
}

export function createSyncStore(context: AccountContext): SyncStore {
  const { syncState } = context.learner;
  const collections = Object.values(context.learner.collections);
  const activity = createStore<SyncActivity>(() => ({
    isSyncing: false,
    failureCount: 0,
    lastError: null,
    isBatchingAnswers: false,
  }));
  const status = createDerivedStore([activity, syncState, ...collections], (): SyncStatus => {
    const { isRestored, unreadableKeys, lastSyncedAt } = syncState.getState();
    return {
      ...activity.getState(),
      isRestoring: !isRestored,
      unsentCount: sumBy(collections, (store) => store.getState().unsentRecords.size),
      heldCount: countHeldChanges(context.learner),
      needsAppUpdate: unreadableKeys.length > 0,
      lastSyncedAt,
    };
  });

  let areUnsentRecordsLoaded = false;
  let lastSync: Promise<void> = Promise.resolve();
  let isSyncQueued = false;

  async function loadUnsentRecords(): Promise<void> {
    if (areUnsentRecordsLoaded) return;
    await Promise.all(collections.map((store) => store.loadRecords({ type: 'unsent' })));
    areUnsentRecordsLoaded = true;
  }

  async function exchangeChanges(): Promise<void> {
    await loadUnsentRecords();
    throwIfSessionEnded(context);
    // A long restore on a bad connection must not back off while it is still getting pages.
    while ((await pullNextPage(context)).hasMore) activity.setState({ failureCount: 0 });
    await moveReplacedWords(context);
    await mergeGuestData(context);
    throwIfSessionEnded(context);
    syncState.updateValue({ isRestored: true });
    await pushChanges(context);
    syncState.updateValue({ lastSyncedAt: syncState.getState().lastServerTime });
  }

  async function startQueuedSync(): Promise<void> {
    isSyncQueued = false;
    activity.setState({ isSyncing: true });
    try {
      await exchangeChanges();
      activity.setState({ isSyncing: false, failureCount: 0, lastError: null });
    } catch (error) {
      const failureCount = activity.getState().failureCount + 1;
      activity.setState({ isSyncing: false, failureCount, lastError: error });
      throw error;
    }
  }

  function runSync(): Promise<void> {
    if (!isSyncQueued) lastSync = lastSync.then(startQueuedSync, startQueuedSync);
    isSyncQueued = true;
    return lastSync;
  }

  return {
    ...status,
    runSync,
    loadUnsentRecords,
    syncInBackground() {
      runSync().catch((error: unknown) => {
        if (getRequestFailure(error) !== 'aborted')
          context.services.logger.logError('A sync failed', error);
      });
    },
    setAnswerBatching: (isBatchingAnswers) => activity.setState({ isBatchingAnswers }),
  };
}
