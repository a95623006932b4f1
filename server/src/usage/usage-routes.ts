import { Router, type RequestHandler } from 'express';

import { selectUsage } from './usage-queries';
import { getUserId } from '../auth/authenticate';
import type { ServerDependencies } from '../dependencies';

export function createUsageRoutes(
  { database, getCurrentTime, aiServiceNames }: ServerDependencies,
  authenticate: RequestHandler,
): Router {
  return Router().get('/usage', authenticate, async (_request, response) => {
    const usage = await selectUsage(database, getUserId(response), getCurrentTime());
    response.json({ ...usage, serviceNames: aiServiceNames });
  });
}
