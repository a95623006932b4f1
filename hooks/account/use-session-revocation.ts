import { useEffect } from 'react';

import { subscribeToForeground } from '@/hooks/subscribe-to-foreground';
import { useIsOnline } from '@/hooks/use-is-online';
import { useRuntime } from '@/hooks/use-runtime';

/** Revokes a session that was signed out offline: at launch, on reconnect and on foreground. */
export function useSessionRevocation(): void {
  const { revokeInBackground } = useRuntime().session;
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    revokeInBackground();
    return subscribeToForeground(revokeInBackground);
  }, [revokeInBackground, isOnline]);
}
