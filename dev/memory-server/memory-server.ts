import { randomUUID } from 'node:crypto';

import { ApiError, type ErrorCode } from '@/shared/api/api-error';
import type { Session } from '@/shared/api/auth-protocol';
import { parseJsonOrUndefined } from '@/shared/text/parse-json';
import { toTimestamp } from '@/shared/time/timestamp';
import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';

import { CANNED_ROUTES } from './canned-routes';
import { createMemoryAccount, type MemoryAccount } from './memory-account';
import { SYNC_ROUTES } from './sync-routes';

/** Each request takes this long on the server's clock, so order is defined under Jest's frozen time. */
const REQUEST_DURATION_MS = 10;

/** Creates an in-memory API for screen tests. An account's subject is also each of its tokens. */
export function createMemoryServer(getCurrentTime = () => Date.now()): AxiosAdapter {
  const accountsBySubject = new Map<string, MemoryAccount>();
  let serverTimeMs = 0;

  function getAccount(subject = '', errorCode: ErrorCode = 'unauthorized'): MemoryAccount {
    const account = accountsBySubject.get(subject);
    if (!account) throw new ApiError(errorCode, `No account has subject "${subject}"`);
    return account;
  }

  function signIn(subject = ''): Session {
    const account = accountsBySubject.get(subject) ?? createMemoryAccount(randomUUID());
    accountsBySubject.set(subject, account);
    const user = { id: account.userId, email: `${subject}@example.com` };
    return { sessionToken: subject, refreshToken: subject, user };
  }

  async function handleRequest(request: InternalAxiosRequestConfig<string>): Promise<unknown> {
    const route = `${request.method?.toUpperCase()} ${request.url}`;
    const body = parseJsonOrUndefined(request.data ?? '{}') as Record<string, string>;
    const subject = String(request.headers.Authorization).replace('Bearer ', '');
    serverTimeMs = Math.max(getCurrentTime(), serverTimeMs + REQUEST_DURATION_MS);

    switch (route) {
      case 'POST /dev/id-token':
        return { idToken: body.subject };
      case 'POST /auth/google':
      case 'POST /auth/apple':
        return signIn(body.idToken);
      case 'POST /auth/refresh':
        getAccount(body.refreshToken, 'account_deleted');
        return { sessionToken: body.refreshToken };
      case 'POST /auth/sign-out':
      case 'POST /feedback':
        return undefined;
      case 'DELETE /account':
        getAccount(subject);
        accountsBySubject.delete(subject);
        return undefined;
    }
    const handleRoute = SYNC_ROUTES[route] ?? CANNED_ROUTES[route];
    if (!handleRoute) throw new ApiError('not_found', `The memory server has no route ${route}`);
    return handleRoute({
      account: getAccount(subject),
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
