import { AuthRequest } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';

import { APP_SIGN_IN_RETURN_URL, type SignInProvider } from '@/shared/api/auth-protocol';

import type { IdentityProvider } from './identity-provider';

const PROVIDER_SETTINGS = {
  google: {
    authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
    responseType: 'code',
    scopes: ['openid', 'email'],
    extraParams: { prompt: 'select_account' },
  },
  apple: {
    authorizationEndpoint: 'https://appleid.apple.com/auth/authorize',
    responseType: 'code id_token',
    scopes: ['email'],
    extraParams: { response_mode: 'form_post' },
  },
};

const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

/** Signs in through the system browser. The provider redirects to our server, and that to the app. */
export function createBrowserIdentityProvider(
  apiUrl: string,
  clientIds: Record<SignInProvider, string>,
): IdentityProvider {
  return {
    async requestCredentials(provider) {
      const { authorizationEndpoint, extraParams, ...settings } = PROVIDER_SETTINGS[provider];
      const nonce = randomUUID();
      const nonceHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
      const request = new AuthRequest({
        ...settings,
        clientId: clientIds[provider],
        redirectUri: `${apiUrl}/auth/${provider}/callback`,
        usePKCE: false,
        extraParams: { ...extraParams, nonce: nonceHash },
      });

      // `promptAsync` would wait for `redirectUri`, which never reaches the app.
      const authorizationUrl = await request.makeAuthUrlAsync({ authorizationEndpoint });
      const browserResult = await openAuthSessionAsync(
        // Apple accepts only %20 for a space.
        authorizationUrl.replaceAll('+', '%20'),
        APP_SIGN_IN_RETURN_URL,
      );
      if (browserResult.type !== 'success') return null;

      const result = request.parseReturnUrl(browserResult.url);
      if (result.type === 'success' && result.params.id_token) {
        return { idToken: result.params.id_token, authorizationCode: result.params.code, nonce };
      }
      const errorCode = result.type === 'error' ? result.error?.code : 'missing_id_token';
      if (CANCELLATION_ERRORS.includes(errorCode ?? '')) return null;
      throw new Error(`Sign-in with ${provider} failed with error "${errorCode}"`);
    },
  };
}
