import type { EntitlementsResponse } from '@/shared/upgrades/entitlement';

import type { TestClient } from './test-client';

export async function fetchActiveProductIds(client: TestClient): Promise<string[]> {
  const { data } = await client.get<EntitlementsResponse>('/entitlements');
  return data.entitlements.filter(({ active }) => active).map(({ productId }) => productId);
}
