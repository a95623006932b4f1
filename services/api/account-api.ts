import {
  refreshResponseSchema,
  sessionSchema,
  type Session,
  type SignInProvider,
  type SignInRequest,
} from '@/shared/api/auth-protocol';
import type { FeedbackRequest } from '@/shared/api/feedback-protocol';

import { NO_CONTENT, type ApiClient } from './api-client';

export function postSignIn(
  client: ApiClient,
  provider: SignInProvider,
  data: SignInRequest,
): Promise<Session> {
  return client.sendRequest({ method: 'POST', url: `/auth/${provider}`, data }, sessionSchema);
}

export async function fetchSessionToken(client: ApiClient, refreshToken: string): Promise<string> {
  const request = { method: 'POST', url: '/auth/refresh', data: { refreshToken } };
  return (await client.sendRequest(request, refreshResponseSchema)).sessionToken;
}

export function postSignOut(client: ApiClient, refreshToken: string): Promise<void> {
  const request = { method: 'POST', url: '/auth/sign-out', data: { refreshToken } };
  return client.sendRequest(request, NO_CONTENT);
}

export function requestAccountDeletion(client: ApiClient): Promise<void> {
  return client.sendRequest({ method: 'DELETE', url: '/account' }, NO_CONTENT);
}

export function postFeedback(client: ApiClient, data: FeedbackRequest): Promise<void> {
  return client.sendRequest({ method: 'POST', url: '/feedback', data }, NO_CONTENT);
}
