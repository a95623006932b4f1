import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useIsOnline } from '@/hooks/use-is-online';
import type { SyncStatus, SyncStore } from '@/stores/sync/sync-store';

export const SYNC_DELAY_MS = 2000;
const MAX_SYNC_DELAY_MS = 300_000;

/** Returns the delay before the next sync, which doubles after each failure, or `null` if none is due. */
function getSyncDelayMs({ isSyncing, unsentCount, failureCount }: SyncStatus): number | null {
  if (isSyncing || (unsentCount === 0 && failureCount === 0)) return null;
  return Math.min(SYNC_DELAY_MS * 2 ** failureCount, MAX_SYNC_DELAY_MS);
}

/** Syncs at launch, on reconnect, on foreground and background, and shortly after a change. */
export function useAutomaticSync(sync: SyncStore): void {
  const isOnline = useIsOnline();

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
