import type { ProductId, ReceiptRequest } from '@/shared/upgrades/entitlement';

export interface StoreProduct {
  productId: ProductId;
  localizedPrice: string;
}

export interface StorePurchase extends Omit<ReceiptRequest, 'allowTransfer'> {
  /** Identifies the purchase to `finishPurchase`. */
  transactionId: string;
}

export type PurchaseResult =
  | { status: 'purchased' | 'already_owned'; purchase: StorePurchase }
  | { status: 'pending' | 'cancelled' };

/** The store's billing. Each method rejects if the store reports a failure. */
export interface Billing {
  getProducts: () => Promise<StoreProduct[]>;
  /** The store records `userId` in a new purchase, so the server knows which account started it. */
  purchase: (productId: ProductId, userId: string) => Promise<PurchaseResult>;
  /** Returns every owned purchase. It can ask for the store password, so only a button calls it. */
  restore: () => Promise<StorePurchase[]>;
  /** Returns the paid purchases for which `finishPurchase` has not succeeded. */
  listUnfinishedPurchases: () => Promise<StorePurchase[]>;
  /** Finishes or acknowledges `purchase`. Call it only after the server has stored it. */
  finishPurchase: (purchase: StorePurchase) => Promise<void>;
  /** Calls `listener` when a purchase changes outside `purchase`. Returns a function that stops this. */
  addPurchaseListener: (listener: () => void) => () => void;
}
