import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';

import { ApiError } from '@/shared/api/api-error';

import { createOutageError, isDatabaseOutage } from '../database/database';

/** The shape of the errors that Express's body parsers throw for bad input. */
const bodyErrorSchema = z.object({ expose: z.literal(true), limit: z.number().optional() });

/** Converts any thrown value into the error to send, and logs it unless it is the client's fault. */
export function reportError(logger: Logger, error: unknown): ApiError {
  const apiError = toApiError(error);
  if (apiError.status >= 500) logger.error({ error: apiError }, 'Request failed');
  return apiError;
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isDatabaseOutage(error)) return createOutageError(error);

  const { data: bodyError } = bodyErrorSchema.safeParse(error);
  if (bodyError?.limit) {
    return new ApiError('payload_too_large', `body: Must be at most ${bodyError.limit} bytes`);
  }
  if (bodyError) return new ApiError('invalid_request', 'body: Must be valid JSON in UTF-8');
  return new ApiError('internal_error', 'Unexpected server error', { cause: error });
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const apiError = reportError(logger, error);
    response.status(apiError.status).json(apiError.toResponse());
  };
}
