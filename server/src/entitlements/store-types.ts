import type { ProductId } from '@/shared/upgrades/entitlement';

/** A refund or other revocation of a purchase, or the reversal of one. */
export interface RefundEvent {
  purchaseId: string;
  occurredAt: Date;
  isReversed: boolean;
}

export interface VerifiedPurchase {
  /** The same for every receipt of one purchase, and unique within its store. */
  purchaseId: string;
  purchasedAt: Date;
  /** The user who started the purchase. Absent if version 1.0 or a promotional code made it. */
  purchaserId?: string;
  refundedAt?: Date;
  /** Present if the store awaits confirmation of delivery. Call it once the purchase is stored. */
  acknowledgePurchase?: () => Promise<void>;
}

/** Each method of a store client throws a 502 error if the store is unavailable. */
export interface ReceiptVerifier {
  /** Throws a 400 error unless `receipt` proves a completed purchase of `productId` in this app. */
  verifyReceipt: (productId: ProductId, receipt: string) => Promise<VerifiedPurchase>;
}

export interface AppStoreClient extends ReceiptVerifier {
  /** Verifies an App Store Server Notification. Returns `undefined` unless it concerns a refund. */
  verifyNotification: (signedPayload: string) => Promise<RefundEvent | undefined>;
}

export interface PlayClient extends ReceiptVerifier {
  /** Returns the refunds of the last 30 days, which is as far back as Play reports them. */
  fetchRefunds: () => Promise<RefundEvent[]>;
}
