import { router } from 'expo-router';

import { useRequireAccount } from '@/hooks/account/use-require-account';

/** Returns a function that opens Upgrades. A guest signs in first. */
export function useOpenUpgrades(): () => void {
  const requireAccount = useRequireAccount();
  return () => requireAccount(() => router.push('/upgrades'));
}
