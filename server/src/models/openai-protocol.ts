import OpenAI from 'openai';

import { ApiError } from '@/shared/api/api-error';

import type { EndpointConfig } from '../config/model-config';

/** Creates a client for any server that implements the chat completions or speech protocol. */
export function createProtocolClient(config: EndpointConfig): OpenAI {
  return new OpenAI({
    baseURL: config.BASE_URL,
    apiKey: config.API_KEY,
    // The wait before a retry ignores the abort signal, so it could outlast the request's deadline.
    maxRetries: 0,
    // The library's log can quote a reply.
    logLevel: 'off',
  });
}

/** An upstream 401 or 429 must not reach the app, where it would mean sign-out or the daily limit. */
export function toUpstreamError(cause: unknown, signal: AbortSignal): ApiError {
  return signal.aborted
    ? new ApiError('upstream_timeout', 'The AI service did not answer in time')
    : new ApiError('upstream_failed', 'The AI service returned no usable reply', { cause });
}
