import { randomUUID } from 'node:crypto';

import {
  createRemoteJWKSet,
  decodeJwt,
  decodeProtectedHeader,
  generateKeyPair,
  SignJWT,
  UnsecuredJWT,
} from 'jose';
import { OAuth2Server } from 'oauth2-mock-server';

import { expectErrorResponse, type TestClient } from '@/e2e/support/test-client';
import { setUpTestServer } from '@/e2e/support/test-server';

import { createGoogleCodeExchanger } from './google-code-exchanger';
import { computeSha256 } from './sha256';

const CLIENT_ID = 'wordlark-client';
const server = setUpTestServer();
const oidcServer = new OAuth2Server();
let issuerUrl: string;
let client: TestClient;
let nonce: string;

function startInstance(keySetPath: string): Promise<TestClient> {
  const getKey = createRemoteJWKSet(new URL(issuerUrl + keySetPath));
  return server.startInstance({
    idTokenIssuers: { google: { issuer: [issuerUrl], audience: CLIENT_ID, getKey } },
    exchangeGoogleCode: createGoogleCodeExchanger({
      tokenUrl: `${issuerUrl}/token`,
      clientId: CLIENT_ID,
      clientSecret: 'secret',
      redirectUri: 'https://api.wordlark.example/auth/google/callback',
    }),
  });
}

function buildIdToken(claims: object = {}): Promise<string> {
  const validClaims = { sub: 'ada', aud: CLIENT_ID, nonce: computeSha256(nonce) };
  return oidcServer.issuer.buildToken({
    scopesOrTransform: (_header, payload) => Object.assign(payload, validClaims, claims),
  });
}

beforeAll(async () => {
  await oidcServer.issuer.keys.generate('RS256');
  await oidcServer.start(0, '127.0.0.1');
  issuerUrl = `http://127.0.0.1:${oidcServer.address().port}`;
  oidcServer.issuer.url = issuerUrl;
});

afterAll(() => oidcServer.stop());

beforeEach(async () => {
  nonce = randomUUID();
  client = await startInstance('/jwks');
});

describe('the provider callbacks', () => {
  it('complete the Google code flow, from authorization to a session', async () => {
    const authorization = await client.get(`${issuerUrl}/authorize`, {
      params: {
        response_type: 'code',
        client_id: CLIENT_ID,
        redirect_uri: `${client.defaults.baseURL}/auth/google/callback`,
        scope: 'openid email',
        state: 'state-1',
        nonce: computeSha256(nonce),
      },
    });
    const callback = await client.get(String(authorization.headers.location));
    const appUrl = new URL(String(callback.headers.location));

    const response = await client.post('/auth/google', {
      idToken: appUrl.searchParams.get('id_token'),
      nonce,
    });

    expect(appUrl.href).toMatch(/^wordlark:\/\/auth\/callback\?state=state-1&/);
    expect(response.data).toMatchObject({ sessionToken: expect.any(String) });
  });

  it("pass Google's cancellation on to the app", async () => {
    const response = await client.get('/auth/google/callback?state=s&error=access_denied');

    expect(response.headers.location).toBe('wordlark://auth/callback?state=s&error=access_denied');
  });

  it("redirect Apple's form post to the app, with only the known fields", async () => {
    const form = new URLSearchParams({ state: 's&x', code: 'c', id_token: 't', user: '{}' });

    const response = await client.post('/auth/apple/callback', form);

    expect(response.status).toBe(303);
    expect(response.headers.location).toBe(
      'wordlark://auth/callback?state=s%26x&code=c&id_token=t',
    );
  });

  it('reject a request without state', async () => {
    expectErrorResponse(await client.get('/auth/google/callback?code=c'), 400, 'state');
  });
});

describe('ID token verification', () => {
  it('accepts a valid token once', async () => {
    const request = { idToken: await buildIdToken(), nonce };

    expect((await client.post('/auth/google', request)).status).toBe(200);
    expectErrorResponse(await client.post('/auth/google', request), 401, 'nonce');
  });

  it.each([
    ['a wrong issuer', { iss: 'https://other.example' }, '"iss"'],
    ['a wrong audience', { aud: 'other-client' }, '"aud"'],
    ['an expiry in the past', { exp: 1_700_000_000 }, '"exp"'],
    ['no expiry', { exp: undefined }, '"exp"'],
    ['no subject', { sub: undefined }, '"sub"'],
    ['a wrong nonce', { nonce: computeSha256('other') }, 'nonce'],
    ['no nonce', { nonce: undefined }, 'nonce'],
  ])('rejects a token with %s', async (_description, claims, expectedMessage) => {
    const response = await client.post('/auth/google', {
      idToken: await buildIdToken(claims),
      nonce,
    });

    expectErrorResponse(response, 401, expectedMessage);
  });

  it('rejects a token that is sent without its raw nonce', async () => {
    const idToken = await buildIdToken();

    expectErrorResponse(await client.post('/auth/google', { idToken }), 401, 'nonce');
  });

  it('rejects a token that is sent with the hash of its nonce', async () => {
    const idToken = await buildIdToken();

    expectErrorResponse(
      await client.post('/auth/google', { idToken, nonce: computeSha256(nonce) }),
      401,
      'nonce',
    );
  });

  it('rejects a token signed with another key', async () => {
    const validToken = await buildIdToken();
    const idToken = await new SignJWT(decodeJwt(validToken))
      .setProtectedHeader({ ...decodeProtectedHeader(validToken), alg: 'RS256' })
      .sign((await generateKeyPair('RS256')).privateKey);

    expectErrorResponse(await client.post('/auth/google', { idToken, nonce }), 401, 'signature');
  });

  it('rejects the algorithm HS256', async () => {
    const idToken = await new SignJWT(decodeJwt(await buildIdToken()))
      .setProtectedHeader({ alg: 'HS256' })
      .sign(new Uint8Array(32));

    expectErrorResponse(await client.post('/auth/google', { idToken, nonce }), 401, '"alg"');
  });

  it('rejects the algorithm none', async () => {
    const idToken = new UnsecuredJWT(decodeJwt(await buildIdToken())).encode();

    expectErrorResponse(await client.post('/auth/google', { idToken, nonce }), 401, '"alg"');
  });

  it("returns 503 if the provider's keys are unavailable", async () => {
    client = await startInstance('/missing');

    expectErrorResponse(
      await client.post('/auth/google', { idToken: await buildIdToken(), nonce }),
      503,
    );
  });

  it('returns 503 for a provider that is not configured', async () => {
    expectErrorResponse(
      await client.post('/auth/apple', { idToken: await buildIdToken(), nonce }),
      503,
      'apple',
    );
  });
});
