import { Router, type RequestHandler } from 'express';

import { parseInput } from '@/shared/api/api-error';
import { feedbackRequestSchema } from '@/shared/api/feedback-protocol';

import { createUserRateLimiter, getUserId, readBearerToken } from '../auth/authenticate';
import { feedback } from '../database/schema';
import type { ServerDependencies } from '../dependencies';
import { parseJsonBody } from '../http/json-body';
import { createRateLimiter } from '../http/rate-limiter';

export function createFeedbackRoutes(
  { database, rateLimits }: ServerDependencies,
  authenticate: RequestHandler,
): Router {
  const checkGuest = createRateLimiter(rateLimits.feedbackPerSender);
  // A school's learners share one address, so each account has its own limit.
  const checkUser = Router().use(authenticate, createUserRateLimiter(rateLimits.feedbackPerSender));
  const checkSender: RequestHandler = (request, response, next) =>
    readBearerToken(request)
      ? checkUser(request, response, next)
      : checkGuest(request, response, next);

  return Router().post('/feedback', checkSender, parseJsonBody, async (request, response) => {
    const userId = readBearerToken(request) ? getUserId(response) : null;
    const feedbackRequest = parseInput(feedbackRequestSchema, request.body);
    await database.insert(feedback).values({ ...feedbackRequest, userId });
    response.sendStatus(204);
  });
}
