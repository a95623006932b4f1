import { computeSha256 } from '@/server/src/auth/sha256';
import type { ReceiptVerifier } from '@/server/src/entitlements/store-types';
import { ApiError } from '@/shared/api/api-error';
import { uuidSchema } from '@/shared/api/uuid';

/** Fixed, so that a receipt gives the same purchase each time, as a real one does. */
const PURCHASE_DATE = new Date('2026-01-01T00:00:00Z');

/** Accepts only receipts of the form `dev-receipt:<productId>:<unique id>[:<purchaserId>]`. */
export function createFakeReceiptVerifier(): ReceiptVerifier {
  return {
    async verifyReceipt(productId, receipt) {
      const prefix = `dev-receipt:${productId}:`;
      if (!receipt.startsWith(prefix) || receipt === prefix) {
        throw new ApiError('invalid_request', `receipt: Must have the form ${prefix}<unique id>`);
      }
      const [, purchaserId] = receipt.slice(prefix.length).split(':');
      return {
        purchaseId: computeSha256(receipt),
        purchasedAt: PURCHASE_DATE,
        purchaserId: uuidSchema.safeParse(purchaserId).data,
      };
    },
  };
}
