import type { ReactElement } from 'react';

import { SignedInScreen } from '@/components/account/signed-in-screen';
import { Button } from '@/components/ui/button';
import { OfflineNotice } from '@/components/ui/offline-notice';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useIsOnline } from '@/hooks/use-is-online';
import { useRuntime } from '@/hooks/use-runtime';
import { PRODUCT_IDS } from '@/shared/entitlements/entitlement';
import { formatCount } from '@/shared/text/format-count';
import type { Account } from '@/stores/account/account';
import { restorePurchases } from '@/stores/account/purchases';

import { ProductCard } from './product-card';

export function UpgradesScreen(): ReactElement {
  return (
    <SignedInScreen title="Upgrades">
      {(account) => <ProductList account={account} />}
    </SignedInScreen>
  );
}

function ProductList({ account }: { account: Account }): ReactElement {
  const { overlay } = useRuntime();
  const isOnline = useIsOnline();
  const restoreAction = useAsyncAction("Couldn't restore your purchases.", async () => {
    const restoredCount = await restorePurchases(account);
    overlay.showToast(
      restoredCount > 0
        ? `Restored ${formatCount(restoredCount, 'purchase')}.`
        : 'This store account has no purchases to restore.',
    );
  });

  return (
    <ScrollContent>
      <Text color="$mutedText">Pay once and keep it. There are no subscriptions.</Text>
      <OfflineNotice />
      {PRODUCT_IDS.map((productId) => (
        <ProductCard key={productId} account={account} productId={productId} />
      ))}
      <Button
        label="Restore purchases"
        tone="neutral"
        isDisabled={!isOnline}
        isLoading={restoreAction.pending !== null}
        onPress={restoreAction.runAction}
      />
    </ScrollContent>
  );
}
