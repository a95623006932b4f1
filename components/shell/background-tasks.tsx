import type { ReactElement } from 'react';

import { useAutomaticSync } from '@/hooks/account/use-automatic-sync';
import { useExpiryRedirect } from '@/hooks/account/use-expiry-redirect';
import { useQueryRefresh } from '@/hooks/account/use-query-refresh';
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
  useQueryRefresh(account.learner.queryCache.queryClient);
  return null;
}
