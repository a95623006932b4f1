import { generateKeyPairSync, randomUUID } from 'node:crypto';

import express from 'express';
import { jwtVerify } from 'jose';

import { listenOnLoopback, type LoopbackServer } from '@/dev/loopback-server';
import {
  addBearerToken,
  expectErrorResponse,
  pullPage,
  signInTestUser,
  type TestClient,
} from '@/e2e/support/test-client';
import { createProgress, createQuizSession } from '@/e2e/support/test-records';
import { setUpTestServer } from '@/e2e/support/test-server';
import type { Session } from '@/shared/api/auth-protocol';

import { createAppleTokenClient } from '../auth/apple-token-client';
import { users } from '../database/schema';

const server = setUpTestServer();
const CHANGES = {
  progress: [createProgress('abate', { mastered: true })],
  quizSessions: [createQuizSession(2)],
};

describe('DELETE /account', () => {
  it('leaves no row that refers to the user', async () => {
    const { client, user } = await signInTestUser(await server.startInstance(), 'deleted-subject');
    await client.put('/sync', CHANGES);
    await client.post('/feedback', { message: 'deleted-message', appVersion: '1.0.0' });

    expect((await client.delete('/account')).status).toBe(204);

    expect(await server.dumpDatabase()).not.toMatch(new RegExp(`${user.id}|deleted-`));
  });

  it("invalidates the tokens of the account's other devices at once", async () => {
    const client = await server.startInstance();
    const phone = await signInTestUser(client, 'ada');
    const tablet = await signInTestUser(client, 'ada');

    await phone.client.delete('/account');

    expectErrorResponse(await tablet.client.put('/sync', CHANGES), 401);
    expectErrorResponse(
      await client.post('/auth/refresh', { refreshToken: tablet.refreshToken }),
      401,
    );
  });

  it("keeps another user's records", async () => {
    const client = await server.startInstance();
    const otherUser = await signInTestUser(client);
    await otherUser.client.put('/sync', CHANGES);

    await (await signInTestUser(client)).client.delete('/account');

    expect(await pullPage(otherUser.client)).toMatchObject(CHANGES);
  });
});

describe('DELETE /account for an Apple account', () => {
  const APPLE_REFRESH_TOKEN = 'apple-refresh-token';
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  let appleServer: LoopbackServer;
  let revocations: Record<string, string>[];
  let revocationStatus: number;
  let client: TestClient;
  let userId: string;

  beforeEach(async () => {
    revocations = [];
    revocationStatus = 200;
    appleServer = await listenOnLoopback(
      express()
        .post('/auth/token', (_request, response) =>
          response.json({ refresh_token: APPLE_REFRESH_TOKEN }),
        )
        .post('/auth/revoke', express.urlencoded(), (request, response) => {
          revocations.push(request.body as Record<string, string>);
          response.sendStatus(revocationStatus);
        }),
    );
    const anonymousClient = await server.startInstance({
      appleTokenClient: createAppleTokenClient({
        baseUrl: appleServer.url,
        clientId: 'app.wordlark.signin',
        teamId: 'TEAM',
        keyId: 'KEY',
        privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
        redirectUri: 'https://api.wordlark.example/auth/apple/callback',
        encryptionSecret: 'secret',
      }),
    });
    const { data } = await anonymousClient.post<object>('/dev/id-token', {
      provider: 'apple',
      subject: randomUUID(),
    });
    const signIn = await anonymousClient.post<Session>('/auth/apple', {
      ...data,
      authorizationCode: 'code',
    });
    client = addBearerToken(anonymousClient, signIn.data.sessionToken);
    userId = signIn.data.user.id;
  });

  afterEach(() => appleServer.close());

  it("revokes Apple's refresh token with a signed client secret", async () => {
    await client.delete('/account');

    expect(revocations).toMatchObject([
      { token: APPLE_REFRESH_TOKEN, token_type_hint: 'refresh_token' },
    ]);
    expect(await jwtVerify(revocations[0]?.client_secret ?? '', publicKey)).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'KEY' },
      payload: { iss: 'TEAM', sub: 'app.wordlark.signin', aud: 'https://appleid.apple.com' },
    });
  });

  it('stores that token only encrypted', async () => {
    expect(await server.dependencies.database.select().from(users)).toContainEqual(
      expect.objectContaining({ id: userId, encryptedAppleToken: expect.any(String) }),
    );
    expect(await server.dumpDatabase()).not.toContain(APPLE_REFRESH_TOKEN);
  });

  it('keeps the account for a retry if Apple is unavailable', async () => {
    revocationStatus = 503;

    expectErrorResponse(await client.delete('/account'), 502);
    expect((await client.get('/sync')).status).toBe(200);
  });

  it('deletes the account if Apple rejects the token', async () => {
    revocationStatus = 400;

    expect((await client.delete('/account')).status).toBe(204);
  });
});
