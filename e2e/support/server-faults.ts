import type { AxiosAdapter } from 'axios';

import { ApiError, type ErrorCode } from '@/shared/api/api-error';

import type { TestDevice } from './test-device';

/** Sends the device's requests for `url` to `adapter`. Returns a function that undoes this. */
export function interceptRoute(device: TestDevice, url: string, adapter: AxiosAdapter): () => void {
  const { server } = device;
  device.server = (request) => (request.url === url ? adapter(request) : server(request));
  return () => {
    device.server = server;
  };
}

export function respondWith(status: number, data: unknown): AxiosAdapter {
  return async (config) => ({ config, headers: {}, status, statusText: '', data });
}

export function respondWithError(code: ErrorCode): AxiosAdapter {
  const error = new ApiError(code, 'Injected by a test');
  return respondWith(error.status, error.toResponse());
}

export const dropRequest: AxiosAdapter = () => Promise.reject(new Error('Network Error'));

export const withholdResponse: AxiosAdapter = () => new Promise(() => undefined);

const PORTAL_PAGE = '<!doctype html><html><body>Accept the terms to use this Wi-Fi</body></html>';

/** Answers as a Wi-Fi network's captive portal does. */
export const respondWithPortalPage: AxiosAdapter = async (config) => ({
  config,
  status: 200,
  statusText: 'OK',
  headers: { 'content-type': 'text/html' },
  data:
    config.responseType === 'arraybuffer'
      ? new Uint8Array(Buffer.from(PORTAL_PAGE)).buffer
      : PORTAL_PAGE,
});
