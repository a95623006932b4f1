import { NotificationTypeV2, Type } from '@apple/app-store-server-library';
import { z } from 'zod';

import { ApiError } from '@/shared/api/api-error';
import { uuidSchema } from '@/shared/api/uuid';

import { createSignatureVerifier } from './app-store-signatures';
import type { AppStoreClient } from './store-types';
import type { AppStoreConfig } from '../config/server-config';

const { REFUND, REVOKE, REFUND_REVERSED } = NotificationTypeV2;

const dateSchema = z.number().transform((time) => new Date(time));

const oneTimeTransactionSchema = z.object({
  type: z.literal(Type.NON_CONSUMABLE),
  environment: z.string(),
  originalTransactionId: z.string(),
  productId: z.string(),
  purchaseDate: dateSchema,
  appAccountToken: uuidSchema.optional().catch(undefined),
  revocationDate: dateSchema.optional(),
});
type Transaction = z.infer<typeof oneTimeTransactionSchema>;

const refundNotificationSchema = z.object({
  notificationType: z.enum([REFUND, REVOKE, REFUND_REVERSED]),
  signedDate: dateSchema,
  data: z.object({ signedTransactionInfo: z.string() }),
});

/** The prefix keeps a Sandbox transaction apart from a Production one with the same ID. */
function getPurchaseId({ environment, originalTransactionId }: Transaction): string {
  return `${environment}:${originalTransactionId}`;
}

export function createAppStoreClient(config: AppStoreConfig): AppStoreClient {
  const verifySignature = createSignatureVerifier(config);

  /** Returns `undefined` if the signed data is authentic but not a one-time purchase. */
  async function decodeTransaction(
    field: string,
    signedTransaction: string,
  ): Promise<Transaction | undefined> {
    const payload = await verifySignature(field, (verifier) =>
      verifier.verifyAndDecodeTransaction(signedTransaction),
    );
    return oneTimeTransactionSchema.safeParse(payload).data;
  }

  return {
    async verifyReceipt(productId, receipt) {
      const transaction = await decodeTransaction('receipt', receipt);
      if (transaction?.productId !== productId) {
        throw new ApiError('invalid_request', `receipt: Not a completed purchase of ${productId}`);
      }
      return {
        purchaseId: getPurchaseId(transaction),
        purchasedAt: transaction.purchaseDate,
        purchaserId: transaction.appAccountToken,
        refundedAt: transaction.revocationDate,
      };
    },

    async verifyNotification(signedPayload) {
      const payload = await verifySignature('signedPayload', (verifier) =>
        verifier.verifyAndDecodeNotification(signedPayload),
      );
      const { data: notification } = refundNotificationSchema.safeParse(payload);
      if (!notification) return undefined;

      const { notificationType, signedDate, data } = notification;
      const transaction = await decodeTransaction('signedPayload', data.signedTransactionInfo);
      if (!transaction) return undefined;

      const isReversed = notificationType === REFUND_REVERSED;
      const occurredAt = isReversed ? signedDate : (transaction.revocationDate ?? signedDate);
      return { purchaseId: getPurchaseId(transaction), occurredAt, isReversed };
    },
  };
}
