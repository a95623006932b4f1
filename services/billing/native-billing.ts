import { Platform } from 'react-native';

import { requireStoreBillingModule, type NativePurchase } from '@/modules/store-billing';
import {
  PRODUCT_IDS,
  productIdSchema,
  type ProductId,
  type StorePlatform,
} from '@/shared/upgrades/entitlement';

import type { Billing, PurchaseResult, StorePurchase } from './billing';
import { createAppStorePaymentSheet, createPlayPaymentSheet } from './payment-sheet';

function getStorePlatform(): StorePlatform {
  return Platform.OS === 'ios' ? 'ios' : 'android';
}

/** Omits unpaid and revoked purchases, and products that this version of the app does not know. */
function selectPaidPurchases(purchases: NativePurchase[]): StorePurchase[] {
  return purchases.flatMap(({ productId, transactionId, receipt, state }) => {
    const parsedId = productIdSchema.safeParse(productId);
    if (state !== 'purchased' || !parsedId.success) return [];
    return { platform: getStorePlatform(), productId: parsedId.data, transactionId, receipt };
  });
}

/** Returns null if `purchases` has neither a paid nor a pending purchase of `productId`. */
function findPurchaseResult(
  purchases: NativePurchase[],
  productId: ProductId,
  paidStatus: 'purchased' | 'already_owned',
): PurchaseResult | null {
  const matches = purchases.filter((purchase) => purchase.productId === productId);
  const [paidPurchase] = selectPaidPurchases(matches);
  if (paidPurchase) return { status: paidStatus, purchase: paidPurchase };
  return matches.some(({ state }) => state === 'pending') ? { status: 'pending' } : null;
}

export function createNativeBilling(): Billing {
  const nativeModule = requireStoreBillingModule();
  const paymentSheet =
    getStorePlatform() === 'ios'
      ? createAppStorePaymentSheet(nativeModule)
      : createPlayPaymentSheet(nativeModule);
  let isPurchasing = false;

  /** StoreKit can answer a new purchase with the product's unfinished transaction. */
  async function finishRevokedPurchases(purchases: NativePurchase[]): Promise<void> {
    for (const { state, isFinished, transactionId } of purchases) {
      if (state === 'revoked' && !isFinished) await nativeModule.finishPurchase(transactionId);
    }
  }

  /** Returns null if the store reports a purchase of `productId` but does not provide it. */
  async function requestPurchase(
    productId: ProductId,
    userId: string,
  ): Promise<PurchaseResult | null> {
    // StoreKit reports a repeated purchase as a new one, so check ownership first.
    const existingPurchases = await nativeModule.getPurchases();
    const existingResult = findPurchaseResult(existingPurchases, productId, 'already_owned');
    if (existingResult) return existingResult;
    await finishRevokedPurchases(existingPurchases);

    const response = await paymentSheet.requestPayment(productId, userId);
    switch (response.status) {
      case 'ok':
        return findPurchaseResult(response.purchases, productId, 'purchased');
      case 'already_owned':
        // Google Play refreshes its cache of purchases when it reports this status.
        return findPurchaseResult(await nativeModule.getPurchases(), productId, 'already_owned');
      case 'pending':
      case 'cancelled':
        return { status: response.status };
      case 'failed':
        throw new Error(`Purchase of ${productId} failed: ${response.message}`);
    }
  }

  async function listUnfinishedPurchases(): Promise<StorePurchase[]> {
    const purchases = await nativeModule.getPurchases();
    return selectPaidPurchases(purchases.filter(({ isFinished }) => !isFinished));
  }

  return {
    async getProducts() {
      const products = await nativeModule.getProducts(PRODUCT_IDS);
      return PRODUCT_IDS.flatMap((productId) => {
        const product = products.find((candidate) => candidate.productId === productId);
        return product?.localizedPrice ? { productId, localizedPrice: product.localizedPrice } : [];
      });
    },

    async purchase(productId, userId) {
      if (isPurchasing) throw new Error(`Cannot purchase ${productId} during another purchase`);
      isPurchasing = true;
      try {
        const result = await requestPurchase(productId, userId);
        if (!result) throw new Error(`The store returned no valid purchase of ${productId}`);
        return result;
      } finally {
        isPurchasing = false;
      }
    },

    async restore() {
      // After a cancelled password prompt, the purchases that the device has are still valid.
      await nativeModule.syncPurchases?.();
      return selectPaidPurchases(await nativeModule.getPurchases());
    },

    listUnfinishedPurchases,

    async finishPurchase({ transactionId }) {
      try {
        await nativeModule.finishPurchase(transactionId);
      } catch (error) {
        // The error is irrelevant if the server or an earlier call has finished the purchase.
        const unfinished = await listUnfinishedPurchases();
        if (unfinished.some((purchase) => purchase.transactionId === transactionId)) throw error;
      }
    },

    addPurchaseListener(listener) {
      const subscription = nativeModule.addListener('onPurchasesUpdated', (update) => {
        if (update.status === 'ok' && !paymentSheet.isOutcome(update)) listener();
      });
      return () => subscription.remove();
    },
  };
}
