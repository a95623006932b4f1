import { createApiClient } from '@/services/api/api-client';
import type { IdentityProvider } from '@/services/auth/identity-provider';
import type { SignInProvider } from '@/shared/api/auth-protocol';
import type { AxiosInstance } from 'axios';
import { z } from 'zod';

/** Each sign-in button leads to its own test account. */
const TEST_SUBJECTS: Record<SignInProvider, string> = { google: 'ada', apple: 'ben' };

/** Gets an ID token from the dev server's fake provider, with no sign-in page. */
export function createFakeIdentityProvider(httpClient: AxiosInstance): IdentityProvider {
  return {
    requestCredentials: (provider) =>
      createApiClient(httpClient).sendRequest(
        {
          method: 'POST',
          url: '/dev/id-token',
          data: { provider, subject: TEST_SUBJECTS[provider] },
        },
        z.object({ idToken: z.string() }),
      ),
  };
}
