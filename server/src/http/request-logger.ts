import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route pattern of each request. A URL, a header or a body can hold a token or learner text. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.once('close', () => {
      logger.info({
        method: request.method,
        route: (request.route as { path: string } | undefined)?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
      });
    });
    next();
  };
}
