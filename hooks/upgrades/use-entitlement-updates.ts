import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { subscribeToForeground } from '@/hooks/subscribe-to-foreground';
import { useIsOnline } from '@/hooks/use-is-online';
import { fetchEntitlements } from '@/services/api/entitlement-api';
import type { Account } from '@/stores/account/account';
import { QUERY_KEYS } from '@/stores/persistence/query-cache';
import { submitUnfinishedPurchases } from '@/stores/upgrades/purchases';

export const PURCHASE_RETRY_INTERVAL_MS = 60_000;

/** Keeps the entitlements current, and sends the server any purchase that it has not yet stored. */
export function useEntitlementUpdates(account: Account): void {
  const isOnline = useIsOnline();
  useQuery(
    { queryKey: QUERY_KEYS.entitlements, queryFn: () => fetchEntitlements(account.client) },
    account.learner.queryCache.queryClient,
  );

  useEffect(() => {
    if (!isOnline) return;
    // A purchase that fails stays unfinished, and the next trigger sends it again.
    const submitInBackground = (): void =>
      void submitUnfinishedPurchases(account).catch((error: unknown) =>
        account.services.logger.logError('An unfinished purchase was not submitted', error),
      );
    const retryTimer = setInterval(submitInBackground, PURCHASE_RETRY_INTERVAL_MS);
    const stopListening = account.services.billing.addPurchaseListener(() => {
      submitInBackground();
      // The change may be a refund, which is not an unfinished purchase.
      void account.learner.queryCache.queryClient.invalidateQueries();
    });
    const unsubscribe = subscribeToForeground(submitInBackground);
    submitInBackground();
    return () => {
      clearInterval(retryTimer);
      stopListening();
      unsubscribe();
    };
  }, [account, isOnline]);
}
