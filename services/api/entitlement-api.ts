import {
  entitlementsResponseSchema,
  type EntitlementsResponse,
  type ReceiptRequest,
} from '@/shared/entitlements/entitlement';

import type { ApiClient } from './api-client';

export function fetchEntitlements(client: ApiClient): Promise<EntitlementsResponse> {
  return client.sendRequest({ url: '/entitlements' }, entitlementsResponseSchema);
}

export function postReceipt(
  client: ApiClient,
  { platform, productId, receipt }: ReceiptRequest,
): Promise<EntitlementsResponse> {
  const request = { method: 'POST', url: '/entitlements', data: { platform, productId, receipt } };
  return client.sendRequest(request, entitlementsResponseSchema);
}
