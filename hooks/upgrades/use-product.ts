import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useAsyncAction } from '@/hooks/use-async-action';
import { useRuntime } from '@/hooks/use-runtime';
import type { StorePurchase } from '@/services/billing/billing';
import type { ProductId } from '@/shared/upgrades/entitlement';
import type { Account } from '@/stores/account/account';
import { QUERY_KEYS } from '@/stores/persistence/query-cache';
import { purchaseProduct, type PurchaseStatus } from '@/stores/upgrades/purchases';

const STATUS_MESSAGES: Record<PurchaseStatus, string> = {
  purchased: 'Thank you! Your upgrade is ready.',
  already_owned: "You already own this, so we've restored it at no charge.",
  pending: 'Your payment is pending. The upgrade starts as soon as it goes through.',
  cancelled: "Purchase cancelled. You weren't charged.",
  failed: "The store couldn't complete the purchase. Try again.",
  unconfirmed:
    "We couldn't confirm your purchase yet. We'll keep trying, and you won't be charged twice.",
};

interface ProductState {
  isOwned: boolean;
  /** True if another owned product already gives everything that this one does. */
  isIncluded: boolean;
  /** `undefined` until the store has sent it. */
  localizedPrice: string | undefined;
  isLoadingPrice: boolean;
  isPurchasing: boolean;
  /** The store account's purchase of the product, once it is known to belong to another account. */
  transferablePurchase: StorePurchase | null;
  closeTransfer: () => void;
  reloadPrice: () => void;
  startPurchase: () => void;
}

export function useProduct(account: Account, productId: ProductId): ProductState {
  const { overlay } = useRuntime();
  const { learner, services } = account;
  const ownership = useStore(learner.ownership);
  const products = useQuery(
    { queryKey: QUERY_KEYS.products, queryFn: () => services.billing.getProducts() },
    learner.queryCache.queryClient,
  );
  const [transferablePurchase, setTransferablePurchase] = useState<StorePurchase | null>(null);
  const { runAction, pending } = useAsyncAction("Couldn't buy the upgrade.", async () => {
    const outcome = await purchaseProduct(account, productId);
    if (outcome.status === 'other_account') setTransferablePurchase(outcome.purchase);
    else overlay.showToast(STATUS_MESSAGES[outcome.status]);
  });

  return {
    isOwned: ownership[productId],
    isIncluded: productId === 'ad_free' && ownership.all_bonus,
    localizedPrice: products.data?.find((product) => product.productId === productId)
      ?.localizedPrice,
    isLoadingPrice: products.isFetching,
    isPurchasing: pending !== null,
    transferablePurchase,
    closeTransfer: () => setTransferablePurchase(null),
    reloadPrice: () => void products.refetch(),
    startPurchase: runAction,
  };
}
