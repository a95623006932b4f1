import type { RequestHandler } from 'express';
import { rateLimit, type Options } from 'express-rate-limit';

import { ApiError } from '@/shared/api/api-error';

/** Limits requests on this instance. Without `keyGenerator`, the key is the client's IP address. */
export function createRateLimiter(
  requestsPerMinute: number,
  keyGenerator?: Options['keyGenerator'],
): RequestHandler {
  return rateLimit({
    windowMs: 60_000,
    limit: requestsPerMinute,
    keyGenerator,
    legacyHeaders: false,
    handler: (_request, _response, next) =>
      next(new ApiError('rate_limited', `At most ${requestsPerMinute} requests a minute`)),
  });
}
