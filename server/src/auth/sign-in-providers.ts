import { createRemoteJWKSet } from 'jose';

import { createAppleTokenClient } from './apple-token-client';
import { createGoogleCodeExchanger } from './google-code-exchanger';
import type { ServerConfig } from '../config/server-config';
import type { ServerDependencies } from '../dependencies';

const APPLE_URL = 'https://appleid.apple.com';

/** Connects the configured providers to Google's and Apple's real endpoints. */
export function createSignInProviders({
  core,
  google,
  apple,
}: ServerConfig): Pick<
  ServerDependencies,
  'idTokenIssuers' | 'exchangeGoogleCode' | 'appleTokenClient'
> {
  return {
    idTokenIssuers: {
      google: google && {
        issuer: ['https://accounts.google.com', 'accounts.google.com'],
        audience: google.GOOGLE_CLIENT_ID,
        getKey: createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
      },
      apple: apple && {
        issuer: [APPLE_URL],
        audience: apple.APPLE_CLIENT_ID,
        getKey: createRemoteJWKSet(new URL(`${APPLE_URL}/auth/keys`)),
      },
    },
    exchangeGoogleCode:
      google &&
      createGoogleCodeExchanger({
        tokenUrl: 'https://oauth2.googleapis.com/token',
        clientId: google.GOOGLE_CLIENT_ID,
        clientSecret: google.GOOGLE_CLIENT_SECRET,
        redirectUri: `${core.PUBLIC_URL}/auth/google/callback`,
      }),
    appleTokenClient:
      apple &&
      createAppleTokenClient({
        baseUrl: APPLE_URL,
        clientId: apple.APPLE_CLIENT_ID,
        teamId: apple.APPLE_TEAM_ID,
        keyId: apple.APPLE_KEY_ID,
        privateKey: apple.APPLE_PRIVATE_KEY_FILE.toString(),
        redirectUri: `${core.PUBLIC_URL}/auth/apple/callback`,
        encryptionSecret: apple.APPLE_TOKEN_SECRET,
      }),
  };
}
