import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useAutomaticSync } from '@/hooks/account/use-automatic-sync';
import { useExpiryRedirect } from '@/hooks/account/use-expiry-redirect';
import { useQueryManagers } from '@/hooks/account/use-query-managers';
import { useSessionRevocation } from '@/hooks/account/use-session-revocation';
import { usePlanConflictToast } from '@/hooks/plan/use-plan-conflict-toast';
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
  if (!account) return null;

  // A client refetches on foreground and reconnect only while a provider has it mounted.
  return (
    <QueryClientProvider client={account.learner.queryCache.queryClient}>
      <AccountTasks account={account} />
    </QueryClientProvider>
  );
}

function AccountTasks({ account }: { account: Account }): null {
  usePlanConflictToast();
  useAutomaticSync(account.sync);
  useQueryManagers();
  useEntitlementUpdates(account);
  return null;
}
