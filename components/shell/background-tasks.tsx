import type { ReactElement } from 'react';

import { useAutomaticSync } from '@/hooks/account/use-automatic-sync';
import { useExpiryRedirect } from '@/hooks/account/use-expiry-redirect';
import { useQueryRefresh } from '@/hooks/account/use-query-refresh';
import { useSessionRevocation } from '@/hooks/account/use-session-revocation';
import { useReminderUpdates } from '@/hooks/plan/use-reminder-updates';
import { useEntitlementUpdates } from '@/hooks/upgrades/use-entitlement-updates';
import { useAccount } from '@/hooks/use-runtime';
import { useWidgetUpdates } from '@/hooks/widgets/use-widget-updates';
import type { Account } from '@/stores/account/account';

/** Runs the work that belongs to no screen. It renders nothing. */
export function BackgroundTasks(): ReactElement | null {
  const account = useAccount();
  useExpiryRedirect();
  useSessionRevocation();
  useWidgetUpdates();
  useReminderUpdates();
  return account && <AccountTasks account={account} />;
}

function AccountTasks({ account }: { account: Account }): null {
  useAutomaticSync(account.sync);
  useQueryRefresh(account.learner.queryCache.queryClient);
  useEntitlementUpdates(account);
  return null;
}
