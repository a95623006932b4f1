import { randomUUID } from 'node:crypto';

import { ApiError, type ErrorCode } from '@/shared/api/api-error';
import type { Session } from '@/shared/api/auth-protocol';
import { parseJsonOrUndefined } from '@/shared/text/parse-json';
import { toTimestamp } from '@/shared/time/timestamp';
import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';

import { createMemoryAccount, type MemoryAccount } from './memory-account';
import { SAMPLE_ROUTES } from './sample-routes';
import { SYNC_ROUTES } from './sync-routes';

/** Each request takes this long on the server's clock, so order is defined under Jest's frozen time. */
const REQUEST_DURATION_MS = 10;

/** Creates an in-memory API for screen tests. An ID token is its subject; a session has one token. */
export function createMemoryServer(getCurrentTime = () => Date.now()): AxiosAdapter {
  const accountsBySubject = new Map<string, MemoryAccount>();
  const sessionsByToken = new Map<string, { subject: string; account: MemoryAccount }>();
  let serverTimeMs = 0;

  function getSession(
    token = '',
    deletedAccountCode: ErrorCode = 'unauthorized',
  ): { subject: string; account: MemoryAccount } {
    const session = sessionsByToken.get(token);
    if (!session) throw new ApiError('unauthorized', `No session has the token "${token}"`);
    if (accountsBySubject.get(session.subject) !== session.account)
      throw new ApiError(deletedAccountCode, `The account of "${session.subject}" is deleted`);
    return session;
  }

  function signIn(subject = ''): Session {
    const account = accountsBySubject.get(subject) ?? createMemoryAccount(randomUUID());
    accountsBySubject.set(subject, account);
    const user = { id: account.userId, email: `${subject}@example.com` };
    const token = randomUUID();
    sessionsByToken.set(token, { subject, account });
    return { sessionToken: token, refreshToken: token, user };
  }

  async function handleRequest(request: InternalAxiosRequestConfig<string>): Promise<unknown> {
    const route = `${request.method?.toUpperCase()} ${request.url}`;
    const body = parseJsonOrUndefined(request.data ?? '{}') as Record<string, string>;
    const token = String(request.headers.Authorization).replace('Bearer ', '');
    serverTimeMs = Math.max(getCurrentTime(), serverTimeMs + REQUEST_DURATION_MS);

    switch (route) {
      case 'POST /dev/id-token':
        return { idToken: body.subject };
      case 'POST /auth/google':
      case 'POST /auth/apple':
        return signIn(body.idToken);
      case 'POST /auth/refresh':
        getSession(body.refreshToken, 'account_deleted');
        return { sessionToken: body.refreshToken };
      case 'POST /auth/sign-out':
        sessionsByToken.delete(body.refreshToken ?? '');
        return undefined;
      case 'POST /feedback':
        return undefined;
      case 'DELETE /account':
        accountsBySubject.delete(getSession(token).subject);
        return undefined;
    }
    const handleRoute = SYNC_ROUTES[route] ?? SAMPLE_ROUTES[route];
    if (!handleRoute) throw new ApiError('not_found', `The memory server has no route ${route}`);
    return handleRoute({
      account: getSession(token).account,
      request,
      body,
      serverTime: toTimestamp(serverTimeMs),
    });
  }

  return async (config: InternalAxiosRequestConfig<string>) => {
    const contentType = config.responseType === 'arraybuffer' ? 'audio/wav' : 'application/json';
    const response = { config, headers: { 'content-type': contentType }, statusText: '' };
    try {
      const data = await handleRequest(config);
      return { ...response, status: data === undefined ? 204 : 200, data };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return { ...response, status: error.status, data: error.toResponse() };
    }
  };
}
