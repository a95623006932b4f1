import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import { createBrowserIdentityProvider } from './browser-identity-provider';

jest.mock('expo-web-browser');
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  getRandomValues: (bytes: Uint8Array) => bytes,
  randomUUID: () => 'raw-nonce',
  digestStringAsync: async (algorithm: string, text: string) => `${algorithm}(${text})`,
}));

const identity = createBrowserIdentityProvider('https://api.wordlark.example', {
  google: 'google-client',
  apple: 'apple-client',
});

/** Makes the browser return to the app with the request's `state` and with `parameters`. */
function mockRedirect(parameters: Record<string, string>): void {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (authorizationUrl, returnUrl) => {
    const state = new URL(authorizationUrl).searchParams.get('state') ?? '';
    const query = new URLSearchParams({ state, ...parameters }).toString();
    return { type: 'success', url: `${returnUrl}?${query}` };
  });
}

function getAuthorizationParameters(): Record<string, string> {
  const [authorizationUrl = ''] = jest.mocked(openAuthSessionAsync).mock.lastCall ?? [];
  return Object.fromEntries(new URL(authorizationUrl).searchParams);
}

it.each([
  ['google', { response_type: 'code', scope: 'openid email' }],
  ['apple', { response_type: 'code id_token', response_mode: 'form_post' }],
] as const)('sends %s the hashed nonce and the server callback', async (provider, expected) => {
  mockRedirect({ id_token: 'token' });

  await identity.requestCredentials(provider);

  expect(getAuthorizationParameters()).toMatchObject({
    ...expected,
    client_id: `${provider}-client`,
    nonce: 'SHA-256(raw-nonce)',
    redirect_uri: `https://api.wordlark.example/auth/${provider}/callback`,
  });
});

it('returns the ID token, the authorization code and the raw nonce', async () => {
  mockRedirect({ id_token: 'token', code: 'code' });

  expect(await identity.requestCredentials('apple')).toEqual({
    idToken: 'token',
    authorizationCode: 'code',
    nonce: 'raw-nonce',
  });
});

it.each([WebBrowserResultType.CANCEL, WebBrowserResultType.DISMISS])(
  'returns null for the browser result %s',
  async (type) => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type });

    expect(await identity.requestCredentials('google')).toBeNull();
  },
);

it.each(['access_denied', 'user_cancelled_authorize'])(
  'returns null for the error %s',
  async (error) => {
    mockRedirect({ error });

    expect(await identity.requestCredentials('apple')).toBeNull();
  },
);

it('rejects a redirect with another state', async () => {
  mockRedirect({ id_token: 'token', state: 'other' });

  await expect(identity.requestCredentials('google')).rejects.toThrow('state_mismatch');
});
