import type { ReactElement } from 'react';

import { useAutomaticSync } from '@/hooks/account/use-automatic-sync';
import { useExpiryRedirect } from '@/hooks/account/use-expiry-redirect';
import { useAccount } from '@/hooks/use-runtime';
import type { Account } from '@/stores/account/account';

/** Runs the work that belongs to no screen. It renders nothing. */
export function BackgroundTasks(): ReactElement | null {
  const account = useAccount();
  useExpiryRedirect();
  return account && <AccountTasks account={account} />;
}

function AccountTasks({ account }: { account: Account }): null {
  useAutomaticSync(account.sync);
  return null;
}
