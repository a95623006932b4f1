import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import type { Services } from '@/services/services';

/** A change discards every stored cache. */
const CACHE_FORMAT_VERSION = '1';

export const QUERY_KEYS = {
  usage: ['usage'],
  entitlements: ['entitlements'],
  products: ['products'],
};

export interface QueryCache {
  queryClient: QueryClient;
  stopPersisting: () => void;
}

export function getQueryCacheKey(ownerId: string): string {
  return `${ownerId}/queryCache`;
}

/** Loads the owner's cache of small values that the server can send again. They never expire. */
export async function loadQueryCache(
  { storage, logger }: Services,
  ownerId: string,
): Promise<QueryCache> {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        networkMode: 'always',
        retry: false,
        // With `true`, a value would count as fresh after the device clock has been set back.
        refetchOnMount: 'always',
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
      },
    },
  });
  let isPersisting = true;
  const options = {
    queryClient,
    persister: createAsyncStoragePersister({
      storage: {
        getItem: (key) => storage.getItem(key),
        removeItem: (key) => storage.removeItem(key),
        // Unsubscribing does not cancel a scheduled write, which would outlast a deleted account.
        async setItem(key, value) {
          if (isPersisting) await storage.setItem(key, value);
        },
      },
      key: getQueryCacheKey(ownerId),
      throttleTime: 0,
    }),
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
  };
  // The library removes a cache that it cannot read, and the queries then fetch again.
  await persistQueryClientRestore(options).catch((error: unknown) =>
    logger.logError('The query cache is unreadable', error),
  );
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    // By default, a refetch that fails offline would drop the query's last value from storage.
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  });
  return {
    queryClient,
    stopPersisting() {
      isPersisting = false;
      unsubscribe();
    },
  };
}
