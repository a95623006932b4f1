import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useRuntime } from '@/hooks/use-runtime';
import type { Account } from '@/stores/account/account';

type AccountAction = (account: Account) => void;

/** Returns a function that runs an action as the account. A guest signs in first, or the action is dropped. */
export function useRequireAccount(): (action: AccountAction) => void {
  const { session } = useRuntime();
  const deferredActionRef = useRef<AccountAction>(null);

  useFocusEffect(
    useCallback(() => {
      const { account } = session.getState();
      if (account) deferredActionRef.current?.(account);
      deferredActionRef.current = null;
    }, [session]),
  );

  return (action) => {
    const { account } = session.getState();
    if (account) return action(account);
    deferredActionRef.current = action;
    router.push('/sign-in');
  };
}
