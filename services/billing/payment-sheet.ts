import type { PurchaseResponse, StoreBillingModule } from '@/modules/store-billing';
import type { ProductId } from '@/shared/upgrades/entitlement';

/** Hides the difference in how the two stores report the outcome of their payment sheet. */
export interface PaymentSheet {
  /** Opens the sheet and resolves with its outcome. */
  requestPayment: (productId: ProductId, userId: string) => Promise<PurchaseResponse>;
  /** Returns whether `update`, an `onPurchasesUpdated` event, is the outcome of the open sheet. */
  isOutcome: (update: PurchaseResponse) => boolean;
}

export function createAppStorePaymentSheet(nativeModule: StoreBillingModule): PaymentSheet {
  return {
    requestPayment: (productId, userId) => nativeModule.launchPurchase(productId, userId),
    isOutcome: () => false,
  };
}

/** Google Play sends the sheet's outcome and the updates of other purchases as the same event. */
export function createPlayPaymentSheet(nativeModule: StoreBillingModule): PaymentSheet {
  let requestedProductId: ProductId | null = null;

  function isOutcome(update: PurchaseResponse): boolean {
    if (requestedProductId === null) return false;
    // An update that names no product is attributed to the open sheet.
    if (update.status !== 'ok' || update.purchases.length === 0) return true;
    return update.purchases.some(({ productId }) => productId === requestedProductId);
  }

  async function requestPayment(productId: ProductId, userId: string): Promise<PurchaseResponse> {
    let subscription: { remove: () => void } | undefined;
    // The event can arrive before `launchPurchase` resolves, so subscribe first.
    const outcome = new Promise<PurchaseResponse>((resolve) => {
      subscription = nativeModule.addListener('onPurchasesUpdated', (update) => {
        if (isOutcome(update)) resolve(update);
      });
    });
    requestedProductId = productId;
    try {
      const launchResponse = await nativeModule.launchPurchase(productId, userId);
      return launchResponse.status === 'ok' ? await outcome : launchResponse;
    } finally {
      requestedProductId = null;
      subscription?.remove();
    }
  }

  return { requestPayment, isOutcome };
}
