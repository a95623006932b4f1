import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/use-runtime';

/** Opens the sign-in screen when the server ends the session. */
export function useExpiryRedirect(): void {
  const hasExpired = useStore(useRuntime().session, (state) => state.expiryReason !== null);
  useEffect(() => {
    if (hasExpired) router.navigate('/sign-in');
  }, [hasExpired]);
}
