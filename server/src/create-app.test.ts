import { sql } from 'drizzle-orm';

import {
  addBearerToken,
  expectErrorResponse,
  signInTestUser,
  type TestClient,
} from '@/e2e/support/test-client';
import { createTestDatabaseUrl } from '@/e2e/support/test-database';
import { setUpTestServer } from '@/e2e/support/test-server';

import { createDatabase } from './database/database';

const server = setUpTestServer();
let anonymousClient: TestClient;
let client: TestClient;

beforeEach(async () => {
  anonymousClient = await server.startInstance();
  ({ client } = await signInTestUser(anonymousClient));
});

describe.each([
  ['GET', '/sync'],
  ['PUT', '/sync'],
  ['DELETE', '/history'],
  ['DELETE', '/account'],
  ['POST', '/ai/ask'],
  ['POST', '/ai/quiz'],
  ['POST', '/ai/speak'],
  ['GET', '/usage'],
  ['GET', '/entitlements'],
  ['POST', '/entitlements'],
])('%s %s', (method, url) => {
  it('returns 401 without a token', async () => {
    expectErrorResponse(await anonymousClient.request({ method, url }), 401, 'Authorization');
  });

  it('returns 401 for a token that is not a session token', async () => {
    expectErrorResponse(await addBearerToken(client, 'a.b.c').request({ method, url }), 401);
  });
});

describe.each([
  ['PUT', '/sync'],
  ['POST', '/auth/google'],
  ['POST', '/auth/apple'],
  ['POST', '/auth/refresh'],
  ['POST', '/auth/sign-out'],
  ['POST', '/feedback'],
  ['POST', '/ai/ask'],
  ['POST', '/ai/quiz'],
  ['POST', '/ai/speak'],
  ['POST', '/entitlements'],
  ['POST', '/app-store/notifications'],
])('the body of %s %s', (method, url) => {
  it.each([
    ['malformed JSON', '{"a":', 400],
    ['an array', '[]', 400],
    ['5 MB of JSON', JSON.stringify({ padding: 'x'.repeat(5e6) }), 413],
  ])('is rejected if it is %s', async (_description, text, expectedStatus) => {
    const headers = { 'Content-Type': 'application/json' };

    const response = await client.request({ method, url, headers, data: Buffer.from(text) });

    expectErrorResponse(response, expectedStatus, 'body');
  });
});

it.each([
  ['/auth/google', 'idToken', { idToken: 7 }],
  ['/auth/apple', 'nonce', { idToken: 'a.b.c', nonce: 'a\0' }],
  ['/auth/refresh', 'refreshToken', { refreshToken: 'a\0' }],
  ['/auth/sign-out', 'refreshToken', {}],
  ['/feedback', 'message', { message: 'a\0b', appVersion: '1' }],
  ['/feedback', 'message', { message: '\ud83d', appVersion: '1' }],
  ['/feedback', 'message', { message: '  ', appVersion: '1' }],
  ['/feedback', 'message', { message: 'x'.repeat(4001), appVersion: '1' }],
  ['/ai/ask', 'provider', { provider: 'C', prompt: 'Hello' }],
  ['/ai/ask', 'prompt', { provider: 'A', prompt: ' ' }],
  ['/ai/ask', 'prompt', { provider: 'A', prompt: 'a\0' }],
  ['/ai/ask', 'prompt', { provider: 'A', prompt: 'x'.repeat(4001) }],
  ['/ai/ask', 'id', { provider: 'A', prompt: 'Hello', id: '7' }],
  ['/ai/quiz', 'wordIds', { provider: 'A', source: 'all', wordIds: ['abate', 'candor', 'naive'] }],
  ['/ai/quiz', 'wordIds', { provider: 'A', source: 'all', wordIds: Array(4).fill('abate') }],
  ['/ai/quiz', 'wordIds', { provider: 'A', source: 'all', wordIds: ['x1', 'x2', 'x3', 'x4'] }],
  ['/ai/speak', 'queryId', { queryId: 'x', voice: 1, text: 'Hello' }],
  ['/feedback', 'appVersion', { message: 'Hello' }],
  ['/entitlements', 'platform', { platform: 'web', productId: 'ai_plus', receipt: 'x' }],
  ['/entitlements', 'productId', { platform: 'ios', productId: 'unknown', receipt: 'x' }],
  ['/entitlements', 'receipt', { platform: 'ios', productId: 'ai_plus', active: true }],
  ['/entitlements', 'receipt', { platform: 'ios', productId: 'ai_plus', receipt: 'a\0' }],
  ['/entitlements', 'receipt', { platform: 'ios', productId: 'ai_plus', receipt: 'forged' }],
  ['/app-store/notifications', 'signedPayload', { signedPayload: 7 }],
])('POST %s names an invalid %s and writes nothing', async (url, field, body) => {
  const expectedDump = await server.dumpDatabase();

  expectErrorResponse(await client.post(url, body), 400, field);
  expect(await server.dumpDatabase()).toBe(expectedDump);
});

it("stores a guest's feedback as text", async () => {
  const message = "naïve 🐦'); drop table users; --";

  const response = await anonymousClient.post('/feedback', { message, appVersion: '1.0.0' });

  expect(response.status).toBe(204);
  expect(await server.dumpDatabase()).toContain(message);
});

it('returns 404 for an unknown route', async () => {
  expectErrorResponse(await anonymousClient.get('/no-such-route'), 404);
});

it('sends security headers and forbids caching', async () => {
  const { headers } = await client.get('/sync');

  expect(headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});

it("returns 429 with the code rate_limited above a user's limit, and still serves other users", async () => {
  const rateLimits = { ...server.dependencies.rateLimits, perUser: 1 };
  const limitedClient = await server.startInstance({ rateLimits });
  const [user, otherUser] = [
    await signInTestUser(limitedClient),
    await signInTestUser(limitedClient),
  ];
  await user.client.get('/sync');

  expect(await user.client.get('/sync')).toMatchObject({
    status: 429,
    data: { error: { code: 'rate_limited' } },
  });
  expect((await otherUser.client.get('/sync')).status).toBe(200);
});

it("does not log the learner's text when a query fails", async () => {
  const { database } = server.dependencies;
  await database.execute(
    sql`alter table feedback add constraint fails check (app_version <> 'fails')`,
  );

  await client.post('/feedback', { message: 'private\n    at private text', appVersion: 'fails' });

  expect(server.logLines.join('')).toContain('Request failed');
  expect(server.logLines.join('')).not.toContain('private');
});

it.each([
  ['GET', '/health', undefined],
  ['GET', '/sync', undefined],
  ['GET', '/entitlements', undefined],
  ['POST', '/auth/refresh', { refreshToken: 'token' }],
])('%s %s returns 503 without the database', async (method, url, data) => {
  const database = createDatabase(createTestDatabaseUrl(), server.dependencies.logger);
  const { baseURL } = (await server.startInstance({ database })).defaults;

  expectErrorResponse(await client.request({ baseURL, method, url, data }), 503);
});
