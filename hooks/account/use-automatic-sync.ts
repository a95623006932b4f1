import { clamp } from 'es-toolkit/math/clamp';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useIsOnline } from '@/hooks/use-is-online';
import { useStoredData } from '@/hooks/use-stored-data';
import type { SyncStatus, SyncStore } from '@/stores/sync/sync-store';

export const SYNC_DELAY_MS = 2000;
const ANSWER_SYNC_DELAY_MS = 60_000;
const MAX_SYNC_DELAY_MS = 300_000;

/** Returns the delay before the next sync, which doubles after each failure, or `null` if none is due. */
function getSyncDelayMs(status: SyncStatus): number | null {
  const { isSyncing, isRestoring, isBatchingAnswers, failureCount } = status;
  const hasPushableChanges = status.unsentCount > status.heldCount;
  if (isSyncing || (!hasPushableChanges && failureCount === 0)) return null;
  const minDelayMs = isBatchingAnswers && !isRestoring ? ANSWER_SYNC_DELAY_MS : SYNC_DELAY_MS;
  return clamp(SYNC_DELAY_MS * 2 ** failureCount, minDelayMs, MAX_SYNC_DELAY_MS);
}

/** Syncs at launch, on reconnect, on foreground and background, and shortly after a change. */
export function useAutomaticSync(sync: SyncStore): void {
  const isOnline = useIsOnline();
  useStoredData(sync.loadUnsentRecords);

  useEffect(() => {
    if (!isOnline) return;
    let timer: ReturnType<typeof setTimeout> | undefined;

    const unsubscribe = sync.subscribe((status, previousStatus) => {
      const delayMs = getSyncDelayMs(status);
      if (delayMs === getSyncDelayMs(previousStatus)) return;
      clearTimeout(timer);
      if (delayMs !== null) timer = setTimeout(sync.syncInBackground, delayMs);
    });
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') sync.syncInBackground();
    });
    sync.syncInBackground();

    return () => {
      clearTimeout(timer);
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [sync, isOnline]);
}
