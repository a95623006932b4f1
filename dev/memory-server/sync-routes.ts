import { parseInput } from '@/shared/api/api-error';
import {
  clearHistoryQuerySchema,
  pullQuerySchema,
  pushRequestSchema,
} from '@/shared/sync/sync-protocol';
import { getEarlierTimestamp, type Timestamp } from '@/shared/time/timestamp';
import type { AxiosRequestConfig } from 'axios';

import type { MemoryAccount } from './memory-account';

export interface RouteContext {
  account: MemoryAccount;
  request: AxiosRequestConfig;
  body: unknown;
  serverTime: Timestamp;
}

/** Each route returns the response body. */
export const SYNC_ROUTES: Record<string, (context: RouteContext) => unknown> = {
  'GET /sync': ({ account, request, serverTime }) =>
    account.pullChanges(parseInput(pullQuerySchema, request.params ?? {}).cursor, serverTime),

  'PUT /sync': ({ account, body, serverTime }) => {
    account.pushChanges(parseInput(pushRequestSchema, body), serverTime);
    return { serverTime };
  },

  'DELETE /history': ({ account, request, serverTime }) => {
    const { createdBefore = serverTime } = parseInput(
      clearHistoryQuerySchema,
      request.params ?? {},
    );
    account.clearHistory(getEarlierTimestamp(createdBefore, serverTime));
  },
};
