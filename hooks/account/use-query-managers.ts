import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { subscribeToForeground } from '@/hooks/subscribe-to-foreground';
import { useIsOnline } from '@/hooks/use-is-online';

/** Gives react-query the phone's foreground and network events. By default it listens for a browser's. */
export function useQueryManagers(): void {
  const isOnline = useIsOnline();

  useEffect(() => focusManager.setEventListener(subscribeToForeground), []);
  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
}
