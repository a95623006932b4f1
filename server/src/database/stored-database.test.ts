import { generateKeyPairSync } from 'node:crypto';

import { sql } from 'drizzle-orm';
import express from 'express';
import { SignJWT } from 'jose';

import { listenOnLoopback } from '@/dev/loopback-server';
import { ACCOUNT_RECORDS, SESSION, USER_ID } from '@/e2e/stored-data/v1/account-records';
import { fetchAiCallCount } from '@/e2e/support/ai-server';
import { fetchActiveProductIds } from '@/e2e/support/entitlement-requests';
import {
  expectErrorResponse,
  pullPage,
  refreshTestSession,
  signInTestUser,
  type TestClient,
} from '@/e2e/support/test-client';
import { createProgress } from '@/e2e/support/test-records';
import { setUpTestServer } from '@/e2e/support/test-server';

import { feedback, syncedRecords, users } from './schema';
import { createAppleTokenClient } from '../auth/apple-token-client';
import { computeSha256 } from '../auth/sha256';
import type { ServerDependencies } from '../dependencies';

const CURRENT_TIMESTAMP = '2027-01-06T12:00:00.000Z';
const getCurrentTime = (): number => Date.parse(CURRENT_TIMESTAMP);

const server = setUpTestServer();

/** Returns a client that has resumed the stored session with its refresh token. */
async function resumeSession(overrides?: Partial<ServerDependencies>): Promise<TestClient> {
  const client = await server.startInstance({ getCurrentTime, ...overrides });
  return refreshTestSession(client, SESSION.refreshToken);
}

describe('a migrated database of release 1.0.0', () => {
  beforeEach(() => server.restoreDatabase('e2e/stored-data/v1/database.sql'));

  it('signs the learner in to the same account', async () => {
    const { user } = await signInTestUser(await server.startInstance(), 'ada', 'apple');

    expect(user.id).toBe(USER_ID);
  });

  it('returns every field of every synced record', async () => {
    expect(await pullPage(await resumeSession())).toMatchObject({
      ...ACCOUNT_RECORDS,
      aiQueries: [{ deleted: true }, ...ACCOUNT_RECORDS.aiQueries],
      resets: ACCOUNT_RECORDS.resets[0],
      settings: ACCOUNT_RECORDS.settings[0],
      historyClearedAt: ACCOUNT_RECORDS.historyClearedAt[0],
    });
  });

  it('merges a change into a stored record, and returns it after an old cursor', async () => {
    const client = await resumeSession();
    const progress = [createProgress('candor', { mastered: true }, CURRENT_TIMESTAMP)];

    await client.put('/sync', { progress });

    expect((await pullPage(client, '7')).progress).toMatchObject([
      { wordId: 'candor', favorite: true, mastered: true },
    ]);
  });

  it('counts the bytes of the stored records', async () => {
    const { database } = server.dependencies;
    const rows = await database.select({ json: sql<string>`record::text` }).from(syncedRecords);
    const storedByteCount = Buffer.byteLength(rows.map((row) => row.json).join(''));

    expect(rows).toHaveLength(7);
    expect(await database.select().from(users)).toMatchObject([{ storedByteCount }]);
  });

  it('grants the purchase that was not refunded', async () => {
    expect(await fetchActiveProductIds(await resumeSession())).toEqual(['ai_plus']);
  });

  it("counts the day's completed AI call", async () => {
    expect(await fetchAiCallCount(await resumeSession())).toBe(1);
  });

  it('keeps the feedback', async () => {
    expect(await server.dependencies.database.select().from(feedback)).toMatchObject([
      { userId: USER_ID, message: 'Please add more idioms', appVersion: '1.0.0' },
    ]);
  });

  it('rejects the used nonce', async () => {
    const nonce = 'fixture-nonce';
    const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const apple = { issuer: ['issuer'], audience: 'audience', getKey: () => publicKey };
    const client = await server.startInstance({ getCurrentTime, idTokenIssuers: { apple } });
    const claims = { iss: 'issuer', aud: 'audience', sub: 'ada', nonce: computeSha256(nonce) };
    const idToken = await new SignJWT(claims)
      .setProtectedHeader({ alg: 'RS256' })
      .setExpirationTime('10 minutes')
      .sign(privateKey);

    const response = await client.post('/auth/apple', { idToken, nonce });

    expectErrorResponse(response, 401, 'already been used');
  });

  it('decrypts and revokes the Apple token at Delete account', async () => {
    const revocations: unknown[] = [];
    const appleServer = await listenOnLoopback(
      express().post('/auth/revoke', express.urlencoded(), (request, response) => {
        revocations.push(request.body);
        response.end();
      }),
    );
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const appleTokenClient = createAppleTokenClient({
      baseUrl: appleServer.url,
      clientId: 'app.wordlark.signin',
      teamId: 'TEAM',
      keyId: 'KEY',
      privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
      redirectUri: 'https://api.wordlark.example/auth/apple/callback',
      encryptionSecret: 'fixture-secret',
    });
    const client = await resumeSession({ appleTokenClient });

    await client.delete('/account').finally(appleServer.close);

    expect(revocations).toMatchObject([{ token: 'apple-refresh-token' }]);
  });
});
