import { JWT } from 'google-auth-library';
import type { z } from 'zod';

import { ApiError } from '@/shared/api/api-error';
import { parseJsonOrUndefined } from '@/shared/text/parse-json';

import type { PlayConfig } from '../config/server-config';

const APPLICATIONS_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3/applications';

export interface HttpTransport {
  fetch: typeof fetch;
  timeoutMs: number;
}

export interface PlayResponse {
  status: number;
  body: unknown;
}

/** Calls `path` under the app's `purchases/` resource. Throws a 502 error if there is no response. */
type PlayRequestSender = (method: 'GET' | 'POST', path: string) => Promise<PlayResponse>;

export function createPlayRequestSender(
  { PACKAGE_NAME, SERVICE_ACCOUNT_FILE }: PlayConfig,
  { fetch, timeoutMs }: HttpTransport,
): PlayRequestSender {
  const authClient = new JWT({
    email: SERVICE_ACCOUNT_FILE.client_email,
    key: SERVICE_ACCOUNT_FILE.private_key,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
    transporterOptions: {
      fetchImplementation: fetch,
      timeout: timeoutMs,
      retryConfig: { retry: 0 },
    },
  });

  return async (method, path) => {
    try {
      const response = await fetch(`${APPLICATIONS_URL}/${PACKAGE_NAME}/purchases/${path}`, {
        method,
        headers: await authClient.getRequestHeaders(),
        signal: AbortSignal.timeout(timeoutMs),
      });
      return { status: response.status, body: parseJsonOrUndefined(await response.text()) };
    } catch (cause) {
      throw new ApiError('upstream_failed', 'The request to Google Play failed', { cause });
    }
  };
}

/** Returns the body of a successful response, and throws a 502 error for any other response. */
export function parsePlayResponse<Body>(schema: z.ZodType<Body>, response: PlayResponse): Body {
  if (response.status >= 300) {
    throw new ApiError('upstream_failed', `Google Play returned status ${response.status}`);
  }
  const result = schema.safeParse(response.body);
  if (!result.success) throw new ApiError('upstream_failed', 'Google Play sent an invalid body');
  return result.data;
}
