import { z } from 'zod';

import { ApiError } from '@/shared/api/api-error';
import { uuidSchema } from '@/shared/api/uuid';

import {
  createPlayRequestSender,
  parsePlayResponse,
  type HttpTransport,
  type PlayResponse,
} from './play-api';
import type { PlayClient, RefundEvent } from './store-types';
import { computeSha256 } from '../auth/sha256';
import type { PlayConfig } from '../config/server-config';

/** The Play Developer API's values. The billing library on the phone numbers them differently. */
const PURCHASE_STATES = { purchased: 0, cancelled: 1, pending: 2 } as const;
const ACKNOWLEDGED_STATE = 1;
const INVALID_TOKEN_STATUSES = [400, 404, 410, 413, 414];

const dateSchema = z
  .string()
  .regex(/^\d+$/)
  .transform((time) => new Date(Number(time)));

const productPurchaseSchema = z.object({
  purchaseState: z.enum(PURCHASE_STATES),
  purchaseTimeMillis: dateSchema,
  acknowledgementState: z.number().optional(),
  productId: z.string().optional(),
  obfuscatedExternalAccountId: uuidSchema.optional().catch(undefined),
});

const voidedPurchasePageSchema = z.object({
  voidedPurchases: z
    .array(z.object({ purchaseToken: z.string(), voidedTimeMillis: dateSchema }))
    .default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

const errorBodySchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

function isInvalidTokenResponse({ status, body }: PlayResponse): boolean {
  // Play also returns 404 for an unknown PLAY_PACKAGE_NAME, which is not the receipt's fault.
  const reason = errorBodySchema.safeParse(body).data?.error.errors[0]?.reason;
  return INVALID_TOKEN_STATUSES.includes(status) && reason !== 'applicationNotFound';
}

export function createPlayClient(config: PlayConfig, transport: HttpTransport): PlayClient {
  const sendRequest = createPlayRequestSender(config, transport);

  async function acknowledgePurchase(purchasePath: string): Promise<void> {
    parsePlayResponse(z.unknown(), await sendRequest('POST', `${purchasePath}:acknowledge`));
  }

  return {
    async verifyReceipt(productId, purchaseToken) {
      const path = `products/${productId}/tokens/${encodeURIComponent(purchaseToken)}`;
      const response = await sendRequest('GET', path);
      if (isInvalidTokenResponse(response)) {
        throw new ApiError('invalid_request', `receipt: Google Play rejected it for ${productId}`);
      }

      const purchase = parsePlayResponse(productPurchaseSchema, response);
      if (purchase.productId && purchase.productId !== productId) {
        throw new ApiError('invalid_request', `receipt: Not a purchase of ${productId}`);
      }
      if (purchase.purchaseState === PURCHASE_STATES.pending) {
        throw new ApiError('invalid_request', 'receipt: The payment is pending');
      }

      const verifiedPurchase = {
        purchaseId: computeSha256(purchaseToken),
        purchasedAt: purchase.purchaseTimeMillis,
        purchaserId: purchase.obfuscatedExternalAccountId,
      };
      if (purchase.purchaseState === PURCHASE_STATES.cancelled) {
        // The response has no cancellation time.
        return { ...verifiedPurchase, refundedAt: verifiedPurchase.purchasedAt };
      }
      if (purchase.acknowledgementState === ACKNOWLEDGED_STATE) return verifiedPurchase;
      return { ...verifiedPurchase, acknowledgePurchase: () => acknowledgePurchase(path) };
    },

    async fetchRefunds() {
      const refunds: RefundEvent[] = [];
      let pageToken: string | undefined;
      do {
        const query = pageToken ? `?token=${encodeURIComponent(pageToken)}` : '';
        const response = await sendRequest('GET', `voidedpurchases${query}`);
        const page = parsePlayResponse(voidedPurchasePageSchema, response);
        for (const { purchaseToken, voidedTimeMillis } of page.voidedPurchases) {
          const purchaseId = computeSha256(purchaseToken);
          refunds.push({ purchaseId, occurredAt: voidedTimeMillis, isReversed: false });
        }
        pageToken = page.tokenPagination?.nextPageToken;
      } while (pageToken);
      return refunds;
    },
  };
}
