import type { Session } from '@/shared/api/auth-protocol';

import { fetchSessionToken } from './account-api';
import type { ApiClient } from './api-client';
import { getRequestFailure } from './request-error';

export type SessionExpiryHandler = (cause: { isAccountDeleted: boolean }) => void;

interface AuthorizedClientOptions {
  session: Session;
  /** Cancels every request, including those sent later. */
  signal: AbortSignal;
  onSessionRefreshed: (session: Session) => void;
  /** Called when the server rejects the refresh token. */
  onSessionExpired: SessionExpiryHandler;
}

/** Adds the bearer token to each request. After a 401 it refreshes the token and retries once. */
export function createAuthorizedClient(
  client: ApiClient,
  { session, signal, onSessionRefreshed, onSessionExpired }: AuthorizedClientOptions,
): ApiClient {
  let { sessionToken } = session;

  const bearerClient: ApiClient = {
    sendRequest: (request, schema) =>
      client.sendRequest(
        {
          ...request,
          headers: { ...request.headers, Authorization: `Bearer ${sessionToken}` },
          signals: [signal, ...(request.signals ?? [])],
        },
        schema,
      ),
  };

  async function refreshSessionToken(): Promise<void> {
    try {
      sessionToken = await fetchSessionToken(bearerClient, session.refreshToken);
      onSessionRefreshed({ ...session, sessionToken });
    } catch (error) {
      const failure = getRequestFailure(error);
      const isAccountDeleted = failure === 'account_deleted';
      if (failure === 'unauthorized' || isAccountDeleted) onSessionExpired({ isAccountDeleted });
      throw error;
    }
  }

  return {
    async sendRequest(request, schema) {
      try {
        return await bearerClient.sendRequest(request, schema);
      } catch (error) {
        if (getRequestFailure(error) !== 'unauthorized') throw error;
        await refreshSessionToken();
        return bearerClient.sendRequest(request, schema);
      }
    },
  };
}
