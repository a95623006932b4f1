import { useState, type ReactElement } from 'react';

import { SignedInScreen } from '@/components/account/signed-in-screen';
import { Button } from '@/components/ui/button';
import { OfflineNotice } from '@/components/ui/offline-notice';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useIsOnline } from '@/hooks/use-is-online';
import { useRuntime } from '@/hooks/use-runtime';
import type { StorePurchase } from '@/services/billing/billing';
import { formatCount } from '@/shared/text/format-count';
import { PRODUCT_IDS } from '@/shared/upgrades/entitlement';
import type { Account } from '@/stores/account/account';
import { restorePurchases } from '@/stores/upgrades/purchases';

import { ProductCard } from './product-card';
import { TransferPrompt } from './transfer-prompt';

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
  const [transferablePurchases, setTransferablePurchases] = useState<StorePurchase[]>([]);
  const closeTransfer = (): void => setTransferablePurchases([]);
  const restoreAction = useAsyncAction("Couldn't restore your purchases.", async () => {
    const { restoredCount, otherAccountPurchases } = await restorePurchases(account);
    if (otherAccountPurchases.length > 0) return setTransferablePurchases(otherAccountPurchases);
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
      {transferablePurchases.length > 0 && (
        <Sheet title="Move the purchase?" onClose={closeTransfer}>
          <TransferPrompt
            account={account}
            purchases={transferablePurchases}
            onClose={closeTransfer}
          />
        </Sheet>
      )}
    </ScrollContent>
  );
}
