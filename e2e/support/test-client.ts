import { randomUUID } from 'node:crypto';

import axios, { type AxiosInstance, type AxiosResponse } from 'axios';

import type { Session, SignInProvider } from '@/shared/api/auth-protocol';
import type { PullResponse } from '@/shared/sync/sync-protocol';

/** An HTTP client that resolves for every status and follows no redirect. */
export type TestClient = AxiosInstance;

export interface TestUser extends Session {
  client: TestClient;
}

export function createTestClient(baseURL: string): TestClient {
  return axios.create({ baseURL, validateStatus: null, maxRedirects: 0, proxy: false });
}

export function addBearerToken(client: TestClient, sessionToken: string): TestClient {
  return client.create({ headers: { Authorization: `Bearer ${sessionToken}` } });
}

/** Signs in through the dev identity provider. The default `subject` gives a new account. */
export async function signInTestUser(
  client: TestClient,
  subject: string = randomUUID(),
  provider: SignInProvider = 'google',
): Promise<TestUser> {
  const { data: credentials } = await client.post<object>('/dev/id-token', { provider, subject });
  const { data: session } = await client.post<Session>(`/auth/${provider}`, credentials);
  return { ...session, client: addBearerToken(client, session.sessionToken) };
}

/** Returns a client with a new session token for `refreshToken`. */
export async function refreshTestSession(
  client: TestClient,
  refreshToken: string,
): Promise<TestClient> {
  const { data } = await client.post<Session>('/auth/refresh', { refreshToken });
  return addBearerToken(client, data.sessionToken);
}

export async function pullPage(client: TestClient, cursor?: string): Promise<PullResponse> {
  return (await client.get<PullResponse>('/sync', { params: { cursor } })).data;
}

/** Asserts the status of an error response, and that its message contains `messagePart`. */
export function expectErrorResponse(
  response: AxiosResponse,
  status: number,
  messagePart = '',
): void {
  expect({ status: response.status, body: response.data }).toEqual({
    status,
    body: { error: { code: expect.any(String), message: expect.stringContaining(messagePart) } },
  });
}
