import type { AxiosResponse } from 'axios';

import {
  addBearerToken,
  expectErrorResponse,
  signInTestUser,
  type TestClient,
  type TestUser,
} from '@/e2e/support/test-client';
import { setUpTestServer } from '@/e2e/support/test-server';
import { MILLISECONDS_PER_DAY } from '@/shared/time/local-date';

const server = setUpTestServer();
let currentTime: number;
let client: TestClient;
let user: TestUser;

beforeEach(async () => {
  currentTime = Date.now();
  client = await server.startInstance({ getCurrentTime: () => currentTime });
  user = await signInTestUser(client);
});

function postRefreshToken(): Promise<AxiosResponse<{ sessionToken: string }>> {
  return client.post('/auth/refresh', { refreshToken: user.refreshToken });
}

it('identifies an account by provider and subject', async () => {
  const first = await signInTestUser(client, 'ada', 'google');
  const second = await signInTestUser(client, 'ada', 'google');
  const withOtherProvider = await signInTestUser(client, 'ada', 'apple');

  expect(second.user).toEqual(first.user);
  expect(withOtherProvider.user.id).not.toBe(first.user.id);
});

it('rejects a session token after 15 minutes', async () => {
  currentTime += 15 * 60_000;

  expectErrorResponse(await user.client.get('/sync'), 401);
});

it('issues a working session token for a refresh token used within 180 days', async () => {
  currentTime += 179 * MILLISECONDS_PER_DAY;
  await postRefreshToken();
  currentTime += 179 * MILLISECONDS_PER_DAY;

  const { data } = await postRefreshToken();

  expect((await addBearerToken(client, data.sessionToken).get('/sync')).status).toBe(200);
});

it('rejects a refresh token that has been unused for 180 days', async () => {
  currentTime += 180 * MILLISECONDS_PER_DAY;

  expectErrorResponse(await postRefreshToken(), 401, 'refreshToken');
});

it('rejects both tokens after sign-out', async () => {
  await client.post('/auth/sign-out', { refreshToken: user.refreshToken });

  expectErrorResponse(await user.client.get('/sync'), 401);
  expectErrorResponse(await postRefreshToken(), 401);
});

it("keeps the account's other sessions after sign-out", async () => {
  const phone = await signInTestUser(client, 'ben');
  const tablet = await signInTestUser(client, 'ben');

  await client.post('/auth/sign-out', { refreshToken: phone.refreshToken });

  expect((await tablet.client.get('/sync')).status).toBe(200);
});

it('neither stores nor logs a token', async () => {
  await user.client.get('/sync');
  await postRefreshToken();

  const storedText = (await server.dumpDatabase()) + server.logLines.join('');

  expect(storedText).toContain(user.user.id);
  expect(storedText).not.toContain(user.refreshToken);
  expect(storedText).not.toContain(user.sessionToken);
});
