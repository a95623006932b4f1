import { ApiError } from '@/shared/api/api-error';

export const UPSTREAM_TIMEOUT_MS = 10_000;

/** Posts a form to another service. Returns a 2xx or 400 response, and throws a 502 error otherwise. */
export async function postForm(url: string, fields: Record<string, string>): Promise<Response> {
  const response = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams(fields),
    signal: AbortSignal.timeout(UPSTREAM_TIMEOUT_MS),
  }).catch((cause: unknown) => {
    throw new ApiError('upstream_failed', `${url} is unreachable`, { cause });
  });
  if (response.ok || response.status === 400) return response;
  throw new ApiError('upstream_failed', `${url} returned status ${response.status}`);
}
