import { useStore } from 'zustand';

import { useAccount, useLearnerStores } from '@/hooks/use-runtime';

/** True from sign-in until the account's data has arrived and the guest's has been merged. */
export function useIsRestoring(): boolean {
  const isRestored = useStore(useLearnerStores().syncState, (state) => state.isRestored);
  return useAccount() !== null && !isRestored;
}
