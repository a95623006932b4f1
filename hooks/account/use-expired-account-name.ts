import { useStore } from 'zustand';

import { useAccount, useRuntime } from '@/hooks/use-runtime';

/** Names the account whose session has expired, or returns `null` if there is none. */
export function useExpiredAccountName(): string | null {
  const lastUser = useStore(useRuntime().installation, (state) => state.lastUser);
  const account = useAccount();
  return lastUser && !account ? (lastUser.email ?? 'your account') : null;
}
