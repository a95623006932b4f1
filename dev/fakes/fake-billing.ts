import type { Billing, StorePurchase } from '@/services/billing/billing';
import { PRODUCT_IDS, type ProductId } from '@/shared/upgrades/entitlement';

const SAMPLE_PRICES: Record<ProductId, number> = { ad_free: 1.99, all_bonus: 3.99, ai_plus: 9.99 };

export interface FakeBilling extends Billing {
  /** Completes a purchase outside `purchase`, as a parent's approval does. */
  approvePurchase: (productId: ProductId) => void;
}

export function createFakeBilling(createUuid: () => string): FakeBilling {
  const purchases = new Map<ProductId, StorePurchase>();
  const finishedIds = new Set<string>();
  const listeners = new Set<() => void>();

  function addPurchase(productId: ProductId, userId = ''): StorePurchase {
    const transactionId = createUuid();
    const receipt = `dev-receipt:${productId}:${transactionId}:${userId}`;
    const purchase: StorePurchase = { platform: 'ios', productId, transactionId, receipt };
    purchases.set(productId, purchase);
    return purchase;
  }

  return {
    getProducts: async () =>
      PRODUCT_IDS.map((productId) => ({
        productId,
        localizedPrice: SAMPLE_PRICES[productId].toLocaleString(undefined, {
          style: 'currency',
          currency: 'USD',
        }),
      })),
    async purchase(productId, userId) {
      const purchase = purchases.get(productId);
      return purchase
        ? { status: 'already_owned', purchase }
        : { status: 'purchased', purchase: addPurchase(productId, userId) };
    },
    restore: async () => [...purchases.values()],
    listUnfinishedPurchases: async () =>
      [...purchases.values()].filter(({ transactionId }) => !finishedIds.has(transactionId)),
    finishPurchase: async ({ transactionId }) => void finishedIds.add(transactionId),
    addPurchaseListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    approvePurchase(productId) {
      addPurchase(productId);
      listeners.forEach((listener) => listener());
    },
  };
}
