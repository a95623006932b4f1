import { setTimeout as sleep } from 'node:timers/promises';

import type { AxiosAdapter, AxiosStatic } from 'axios';

let pendingRequestCount = 0;

/** Returns an adapter that sends real HTTP requests to `serverUrl`. */
export function createHttpAdapter(serverUrl: string): AxiosAdapter {
  // The phone presets resolve "axios" to its browser build, which has no HTTP adapter.
  const sendRequest = jest
    .requireActual<AxiosStatic>('axios/dist/node/axios.cjs')
    .getAdapter('http');
  return (config) => {
    pendingRequestCount += 1;
    return sendRequest({
      ...config,
      baseURL: serverUrl,
      proxy: false,
      onDownloadProgress: undefined,
    }).finally(() => {
      pendingRequestCount -= 1;
    });
  };
}

/** Waits in real time until no HTTP request is in flight. The fake clock does not advance. */
export async function waitForHttpRequests(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
  while (pendingRequestCount > 0) {
    await sleep(2);
    await jest.advanceTimersByTimeAsync(0);
  }
}
