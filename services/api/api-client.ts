import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';
import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import { z } from 'zod';

import { errorResponseSchema } from '@/shared/api/api-error';
import { parseJsonOrUndefined } from '@/shared/text/parse-json';

import { RequestError, toRequestError, type RequestFailure } from './request-error';

const REQUEST_TIMEOUT_MS = 30_000;

/** The schema of a 204 response. */
export const NO_CONTENT = z.undefined();

export interface ApiRequest extends Omit<AxiosRequestConfig, 'signal'> {
  /** The request is cancelled when any of them aborts. */
  signals?: AbortSignal[];
}

export interface ApiClient {
  /** Resolves to the response body parsed by `schema`. Rejects with a `RequestError`. */
  sendRequest: <Body>(request: ApiRequest, schema: z.ZodType<Body>) => Promise<Body>;
}

/** Uses its own timer: axios's timeout counts only idle time on iOS, and is a network error on Android. */
async function fetchResponse(
  httpClient: AxiosInstance,
  { signals = [], ...config }: ApiRequest,
): Promise<AxiosResponse<unknown>> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const isAbortedByCaller = (): boolean => signals.some((signal) => signal.aborted);
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  signals.forEach((signal) => signal.addEventListener('abort', abortRequest));
  if (isAbortedByCaller()) abortRequest();

  try {
    return await httpClient.request({ ...config, signal: controller.signal, validateStatus: null });
  } catch (cause) {
    if (isAbortedByCaller()) throw new RequestError('aborted', `${config.url} was aborted`);
    const failure = controller.signal.aborted ? 'timeout' : 'unreachable';
    throw new RequestError(failure, `${config.url} returned no response`, { cause });
  } finally {
    clearTimeout(timer);
    signals.forEach((signal) => signal.removeEventListener('abort', abortRequest));
  }
}

/** Binary data comes with its content type. */
function getSuccessBody({ status, data, headers, config }: AxiosResponse<unknown>): unknown {
  if (config.responseType === 'arraybuffer') return { data, contentType: headers['content-type'] };
  return status === 204 ? undefined : data;
}

/** An error body is JSON whatever `responseType` the request had. */
function decodeErrorBody(data: unknown): unknown {
  const body = data instanceof ArrayBuffer ? new TextDecoder().decode(data) : data;
  return typeof body === 'string' ? parseJsonOrUndefined(body) : body;
}

/** A body that is not JSON comes from the operator's proxy (500 to 504) or from a captive portal. */
function classifyUnexpectedResponse({ status, data }: AxiosResponse<unknown>): RequestFailure {
  if (status >= 500 && status <= 504) return 'server_failed';
  return isPlainObject(data) || Array.isArray(data) ? 'invalid_response' : 'unreachable';
}

function parseBody<Body>(
  response: AxiosResponse<unknown>,
  body: unknown,
  schema: z.ZodType<Body>,
): Body {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  const message = `${response.config.url} returned an unexpected ${response.status} body`;
  throw new RequestError(classifyUnexpectedResponse(response), message, { cause: result.error });
}

export function createApiClient(httpClient: AxiosInstance): ApiClient {
  return {
    async sendRequest(request, schema) {
      const response = await fetchResponse(httpClient, request);
      if (response.status < 300) return parseBody(response, getSuccessBody(response), schema);
      throw toRequestError(
        parseBody(response, decodeErrorBody(response.data), errorResponseSchema),
      );
    },
  };
}
