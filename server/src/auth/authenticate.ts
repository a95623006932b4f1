import { Router, type Request, type RequestHandler, type Response } from 'express';

import { verifySessionToken } from './sessions';
import type { ServerDependencies } from '../dependencies';
import { createRateLimiter } from '../http/rate-limiter';

export function readBearerToken(request: Request): string | undefined {
  return /^Bearer (.+)$/i.exec(request.get('Authorization') ?? '')?.[1];
}

/** Returns the ID that the middleware from `createAuthenticator` verified. */
export function getUserId(response: Response): string {
  return response.locals.userId as string;
}

/** Limits each user's requests. It must follow the middleware that verifies the session token. */
export function createUserRateLimiter(requestsPerMinute: number): RequestHandler {
  return createRateLimiter(requestsPerMinute, (_request, response) => getUserId(response));
}

/** Creates middleware that requires a session token and applies the user's rate limit. */
export function createAuthenticator(dependencies: ServerDependencies): RequestHandler {
  return Router().use(async (request, response, next) => {
    const sessionToken = readBearerToken(request) ?? '';
    response.locals.userId = await verifySessionToken(dependencies, sessionToken);
    next();
  }, createUserRateLimiter(dependencies.rateLimits.perUser));
}
