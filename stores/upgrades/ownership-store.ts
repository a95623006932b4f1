import type { QueryClient } from '@tanstack/react-query';
import { dequal } from 'dequal/lite';
import { createStore } from 'zustand/vanilla';

import { entitlementsResponseSchema, type ProductId } from '@/shared/upgrades/entitlement';
import { QUERY_KEYS } from '@/stores/persistence/query-cache';
import type { ReadonlyStore } from '@/stores/readonly-store';

type Ownership = Record<ProductId, boolean>;
export type OwnershipStore = ReadonlyStore<Ownership>;

/** Derives the owned products from the persisted entitlements query, so they are known offline. */
export function createOwnershipStore(queryClient: QueryClient): OwnershipStore {
  function readOwnership(): Ownership {
    const { data } = entitlementsResponseSchema.safeParse(
      queryClient.getQueryData(QUERY_KEYS.entitlements),
    );
    const isOwned = (productId: ProductId): boolean =>
      data?.entitlements.some(({ kind, active }) => active && kind === productId) ?? false;
    return {
      ad_free: isOwned('ad_free'),
      all_bonus: isOwned('all_bonus'),
      ai_plus: isOwned('ai_plus'),
    };
  }

  const store = createStore(readOwnership);
  queryClient.getQueryCache().subscribe(() => {
    const ownership = readOwnership();
    if (!dequal(ownership, store.getState())) store.setState(ownership);
  });
  return store;
}
