import {
  entitlementsResponseSchema,
  receiptResponseSchema,
  type EntitlementsResponse,
  type ReceiptRequest,
  type ReceiptResponse,
} from '@/shared/upgrades/entitlement';

import type { ApiClient } from './api-client';

export function fetchEntitlements(client: ApiClient): Promise<EntitlementsResponse> {
  return client.sendRequest({ url: '/entitlements' }, entitlementsResponseSchema);
}

export function postReceipt(
  client: ApiClient,
  { platform, productId, receipt, allowTransfer }: Required<ReceiptRequest>,
): Promise<ReceiptResponse> {
  const data = { platform, productId, receipt, allowTransfer };
  return client.sendRequest({ method: 'POST', url: '/entitlements', data }, receiptResponseSchema);
}
