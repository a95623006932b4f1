import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useIsOnline } from '@/hooks/use-is-online';

/** Refetches the cached server values on reconnect and when the app returns to the foreground. */
export function useQueryRefresh(queryClient: QueryClient): void {
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    void queryClient.invalidateQueries();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void queryClient.invalidateQueries();
    });
    return () => subscription.remove();
  }, [queryClient, isOnline]);
}
