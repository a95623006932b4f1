import { Router, type RequestHandler } from 'express';

import { parseInput } from '@/shared/api/api-error';
import { clearHistoryQuerySchema } from '@/shared/sync/sync-protocol';
import { getEarlierTimestamp, toTimestamp } from '@/shared/time/timestamp';

import { clearHistory } from './history-queries';
import { getUserId } from '../auth/authenticate';
import type { ServerDependencies } from '../dependencies';

export function createHistoryRoutes(
  { database, getCurrentTime }: ServerDependencies,
  authenticate: RequestHandler,
): Router {
  return Router().delete('/history', authenticate, async (request, response) => {
    const now = toTimestamp(getCurrentTime());
    const { createdBefore = now } = parseInput(clearHistoryQuerySchema, request.query);
    await clearHistory(database, getUserId(response), getEarlierTimestamp(createdBefore, now), now);
    response.sendStatus(204);
  });
}
