import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';
import { z } from 'zod';

import { errorResponseSchema } from '@/shared/api/api-error';
import { parseJsonOrUndefined } from '@/shared/text/parse-json';

import { RequestError, toRequestError } from './request-error';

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

  const response = await httpClient
    .request<unknown>({ ...config, signal: controller.signal, validateStatus: null })
    .catch(() => null);

  clearTimeout(timer);
  signals.forEach((signal) => signal.removeEventListener('abort', abortRequest));
  if (isAbortedByCaller()) throw new RequestError('aborted', `${config.url} was aborted`);
  if (response) return response;
  const failure = controller.signal.aborted ? 'timeout' : 'unreachable';
  throw new RequestError(failure, `${config.url} returned no response`);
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

export function createApiClient(httpClient: AxiosInstance): ApiClient {
  return {
    async sendRequest(request, schema) {
      const response = await fetchResponse(httpClient, request);
      const { status, data } = response;
      if (status < 300) {
        const result = schema.safeParse(getSuccessBody(response));
        if (result.success) return result.data;
      } else {
        const result = errorResponseSchema.safeParse(decodeErrorBody(data));
        if (result.success) throw toRequestError(result.data);
      }
      throw new RequestError('unreachable', `${request.url} returned an unexpected ${status} body`);
    },
  };
}
