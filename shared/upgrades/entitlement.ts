import { z } from 'zod';

import { createTextSchema } from '@/shared/text/text-schema';
import { timestampSchema } from '@/shared/time/timestamp';

/** The IDs of the one-time products in both stores. Each is also the `kind` of its entitlement. */
export const PRODUCT_IDS = ['ad_free', 'all_bonus', 'ai_plus'] as const;
export const productIdSchema = z.enum(PRODUCT_IDS);
export type ProductId = z.infer<typeof productIdSchema>;

export const receiptRequestSchema = z.object({
  platform: z.enum(['ios', 'android']),
  productId: productIdSchema,
  /** A signed StoreKit transaction, or a Play purchase token. */
  receipt: createTextSchema(20_000).min(1),
  /** Whether to take the purchase from another account. Version 1.0 omits it and expects that. */
  allowTransfer: z.boolean().default(true),
});
export type ReceiptRequest = z.input<typeof receiptRequestSchema>;
export type StorePlatform = ReceiptRequest['platform'];

const entitlementSchema = z.object({
  productId: z.string(),
  kind: z.string(),
  active: z.boolean(),
  purchasedAt: timestampSchema,
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const entitlementsResponseSchema = z.object({ entitlements: z.array(entitlementSchema) });
export type EntitlementsResponse = z.infer<typeof entitlementsResponseSchema>;

export const receiptResponseSchema = entitlementsResponseSchema.extend({
  belongsToOtherAccount: z.boolean().default(false),
});
export type ReceiptResponse = z.infer<typeof receiptResponseSchema>;
