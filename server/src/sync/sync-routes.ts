import { Router, type RequestHandler } from 'express';

import { parseInput } from '@/shared/api/api-error';
import { pullQuerySchema, pushRequestSchema } from '@/shared/sync/sync-protocol';
import { toTimestamp } from '@/shared/time/timestamp';

import { pullChanges } from './pull-changes';
import { pushChanges } from './push-changes';
import { getUserId } from '../auth/authenticate';
import type { ServerDependencies } from '../dependencies';
import { parseLargeJsonBody } from '../http/json-body';

export function createSyncRoutes(
  dependencies: ServerDependencies,
  authenticate: RequestHandler,
): Router {
  const router = Router();

  router.get('/sync', authenticate, async (request, response) => {
    const { cursor } = parseInput(pullQuerySchema, request.query);
    response.json(await pullChanges(dependencies, getUserId(response), cursor));
  });

  router.put('/sync', authenticate, parseLargeJsonBody, async (request, response) => {
    const changes = parseInput(pushRequestSchema, request.body);
    const serverTime = toTimestamp(dependencies.getCurrentTime());
    await pushChanges(dependencies.database, getUserId(response), changes, serverTime);
    response.json({ serverTime });
  });

  return router;
}
