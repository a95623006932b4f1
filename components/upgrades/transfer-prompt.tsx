import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useRuntime } from '@/hooks/use-runtime';
import type { StorePurchase } from '@/services/billing/billing';
import type { Account } from '@/stores/account/account';
import { transferPurchases } from '@/stores/upgrades/purchases';

import { PRODUCTS } from './products';

interface TransferPromptProps {
  account: Account;
  purchases: StorePurchase[];
  onClose: () => void;
}

/** Asks before `purchases` move from another account to `account`. */
export function TransferPrompt({ account, purchases, onClose }: TransferPromptProps): ReactElement {
  const { overlay } = useRuntime();
  const productNames = purchases.map(({ productId }) => PRODUCTS[productId].name).join(' and ');
  const message = `Another Wordlark account is using this phone's purchase of ${productNames}. You can move the purchase here at no charge, but that account will lose it.`;
  const { runAction, pending } = useAsyncAction("Couldn't move the purchase.", async () => {
    await transferPurchases(account, purchases);
    overlay.showToast(`Moved ${productNames} to this account.`);
    onClose();
  });

  useAnnouncement(message);

  return (
    <>
      <Text fontFamily="$bold">{message}</Text>
      <Button label="Move to this account" isLoading={pending !== null} onPress={runAction} />
      <Button
        label="Leave it there"
        tone="neutral"
        isDisabled={pending !== null}
        onPress={onClose}
      />
    </>
  );
}
