import pino, { type DestinationStream, type Logger } from 'pino';

import { ApiError } from '@/shared/api/api-error';

/** Omits a library's error message, which can quote a query parameter, a token or learner text. */
function serializeError(error: unknown): object | undefined {
  if (typeof error !== 'object' || error === null) return undefined;
  const { code, status, message, stack, cause } = error as Error & Record<string, unknown>;
  const stackAfterMessage = stack?.slice(stack.indexOf(message) + message.length);
  return {
    type: error.constructor.name,
    code,
    status,
    message: error instanceof ApiError ? message : undefined,
    frames: stackAfterMessage?.match(/(?<=^ {4}at ).*/gm),
    cause: serializeError(cause),
  };
}

/** Creates a JSON logger. Log an error under the key `error`. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino({ serializers: { error: serializeError } }, destination);
}
