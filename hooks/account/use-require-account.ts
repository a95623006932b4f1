import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useRuntime } from '@/hooks/use-runtime';
import type { Account } from '@/stores/account/account';

type AccountAction = (account: Account) => void;

/** Runs `action` once the account holds the guest's data. Returns a function that cancels it. */
function runWhenRestored(account: Account, action: AccountAction): (() => void) | undefined {
  if (!account.sync.getState().isRestoring) {
    action(account);
    return undefined;
  }
  const unsubscribe = account.sync.subscribe(({ isRestoring }) => {
    if (isRestoring) return;
    unsubscribe();
    action(account);
  });
  return unsubscribe;
}

/**
 * Returns a function that runs an action as the account. A guest signs in first. The action is dropped
 * if they do not, or if they leave the screen before their progress has been restored. It must read
 * settings and progress from its `account`, because what the render captured can be the guest's.
 */
export function useRequireAccount(): (action: AccountAction) => void {
  const { session, overlay } = useRuntime();
  const deferredActionRef = useRef<AccountAction>(null);
  const cancelRef = useRef<() => void>(undefined);

  useFocusEffect(
    useCallback(() => {
      const { account } = session.getState();
      const action = deferredActionRef.current;
      deferredActionRef.current = null;
      if (!account || !action) return;
      if (account.sync.getState().isRestoring) overlay.showToast('Restoring your progress…');
      cancelRef.current = runWhenRestored(account, () => {
        overlay.hideToast();
        action(account);
      });
      return cancelRef.current;
    }, [session, overlay]),
  );

  return (action) => {
    cancelRef.current?.();
    const { account } = session.getState();
    if (account) return action(account);
    deferredActionRef.current = action;
    router.push('/sign-in');
  };
}
