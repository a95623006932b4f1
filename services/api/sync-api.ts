import { pulledPageSchema, type PulledPage } from '@/shared/sync/pulled-page';
import { pushResponseSchema, type ChangeSet } from '@/shared/sync/sync-protocol';
import type { Timestamp } from '@/shared/time/timestamp';

import { NO_CONTENT, type ApiClient } from './api-client';

export function fetchChanges(client: ApiClient, cursor: string | null): Promise<PulledPage> {
  return client.sendRequest(
    { url: '/sync', params: { cursor: cursor ?? undefined } },
    pulledPageSchema,
  );
}

export async function putChanges(client: ApiClient, data: Partial<ChangeSet>): Promise<void> {
  await client.sendRequest({ method: 'PUT', url: '/sync', data }, pushResponseSchema);
}

export function deleteHistory(client: ApiClient, createdBefore: Timestamp): Promise<void> {
  const request = { method: 'DELETE', url: '/history', params: { createdBefore } };
  return client.sendRequest(request, NO_CONTENT);
}
