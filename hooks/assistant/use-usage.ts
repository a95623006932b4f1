import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchUsage } from '@/services/api/ai-api';
import type { Usage } from '@/shared/assistant/ai-protocol';
import type { Account } from '@/stores/account/account';
import { QUERY_KEYS } from '@/stores/persistence/query-cache';

export function useUsageQuery({ client, learner }: Account): UseQueryResult<Usage> {
  const query = { queryKey: QUERY_KEYS.usage, queryFn: () => fetchUsage(client) };
  return useQuery(query, learner.queryCache.queryClient);
}

/** Returns the account's AI usage for today, or `undefined` until it is first known. */
export function useUsage(account: Account): Usage | undefined {
  return useUsageQuery(account).data;
}
