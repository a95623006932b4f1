import { Router } from 'express';

import { parseInput } from '@/shared/api/api-error';
import { feedbackRequestSchema } from '@/shared/api/feedback-protocol';

import { readBearerToken } from '../auth/authenticate';
import { verifySessionToken } from '../auth/sessions';
import { feedback } from '../database/schema';
import type { ServerDependencies } from '../dependencies';
import { parseJsonBody } from '../http/json-body';
import { createRateLimiter } from '../http/rate-limiter';

export function createFeedbackRoutes(dependencies: ServerDependencies): Router {
  const limitRate = createRateLimiter(dependencies.rateLimits.feedbackPerAddress);

  return Router().post('/feedback', limitRate, parseJsonBody, async (request, response) => {
    const sessionToken = readBearerToken(request);
    const userId = sessionToken ? await verifySessionToken(dependencies, sessionToken) : null;
    const feedbackRequest = parseInput(feedbackRequestSchema, request.body);
    await dependencies.database.insert(feedback).values({ ...feedbackRequest, userId });
    response.sendStatus(204);
  });
}
