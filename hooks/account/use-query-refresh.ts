import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { subscribeToForeground } from '@/hooks/subscribe-to-foreground';
import { useIsOnline } from '@/hooks/use-is-online';

/** Refetches the cached server values on reconnect and when the app returns to the foreground. */
export function useQueryRefresh(queryClient: QueryClient): void {
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    void queryClient.invalidateQueries();
    return subscribeToForeground(() => void queryClient.invalidateQueries());
  }, [queryClient, isOnline]);
}
