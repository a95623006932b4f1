import { createStore } from 'zustand/vanilla';

import type { Timestamp } from '@/shared/time/timestamp';
import type { AccountContext } from '@/stores/account/account-context';
import { createDerivedStore, type ReadonlyStore } from '@/stores/readonly-store';

import { pullChanges } from './pull-changes';
import { pushChanges } from './push-changes';

export interface SyncStatus {
  isSyncing: boolean;
  /** The number of consecutive syncs that have failed. */
  failureCount: number;
  unsentCount: number;
  lastSyncedAt: Timestamp | null;
}

export interface SyncStore extends ReadonlyStore<SyncStatus> {
  /** Pulls and then pushes, after the sync in progress if there is one. Rejects if either fails. */
  runSync: () => Promise<void>;
  /** Like `runSync`, but reports a failure only through `failureCount`. */
  syncInBackground: () => void;
}

export function createSyncStore(context: AccountContext): SyncStore {
  const { syncState } = context.learner;
  const collections = Object.values(context.learner.collections);
  const activity = createStore(() => ({ isSyncing: false, failureCount: 0 }));
  const status = createDerivedStore([activity, syncState, ...collections], () => ({
    ...activity.getState(),
    unsentCount: collections.reduce((sum, store) => sum + store.getState().unsentCount, 0),
    lastSyncedAt: syncState.getState().lastSyncedAt,
  }));

  let lastSync: Promise<void> = Promise.resolve();
  let isSyncQueued = false;

  async function pullAndPush(): Promise<void> {
    isSyncQueued = false;
    activity.setState({ isSyncing: true });
    try {
      await pullChanges(context);
      await pushChanges(context);
      syncState.updateValue({ lastSyncedAt: syncState.getState().lastServerTime });
      activity.setState({ isSyncing: false, failureCount: 0 });
    } catch (error) {
      activity.setState(({ failureCount }) => ({
        isSyncing: false,
        failureCount: failureCount + 1,
      }));
      throw error;
    }
  }

  function runSync(): Promise<void> {
    if (!isSyncQueued) lastSync = lastSync.then(pullAndPush, pullAndPush);
    isSyncQueued = true;
    return lastSync;
  }

  return { ...status, runSync, syncInBackground: () => void runSync().catch(() => undefined) };
}
