import { ApiError } from '@/shared/api/api-error';
import type { Session, SignInProvider, SignInRequest } from '@/shared/api/auth-protocol';

import { createSession } from './sessions';
import { verifyIdToken, type VerifiedIdentity } from './verify-id-token';
import { requireUser, type Database } from '../database/database';
import { usedNonces, users } from '../database/schema';
import type { ServerDependencies } from '../dependencies';

async function consumeNonce(
  database: Database,
  { nonceHash, expiresAt }: VerifiedIdentity,
): Promise<void> {
  if (!nonceHash) return;
  const { rowCount } = await database
    .insert(usedNonces)
    .values({ nonceHash, expiresAt })
    .onConflictDoNothing();
  if (rowCount === 0) throw new ApiError('unauthorized', 'nonce: Has already been used');
}

/** A failed exchange does not block sign-in; the next sign-in tries again. */
async function fetchAppleToken(
  { appleTokenClient, logger }: ServerDependencies,
  authorizationCode: string | undefined,
): Promise<string | undefined> {
  if (!authorizationCode) return undefined;
  return appleTokenClient?.exchangeCode(authorizationCode).catch((error: unknown) => {
    logger.error({ error }, 'Exchanging the Apple authorization code failed');
    return undefined;
  });
}

/** Creates a session for the account identified by `provider` and `sub`, and the account if it is new. */
export async function signIn(
  dependencies: ServerDependencies,
  provider: SignInProvider,
  request: SignInRequest,
): Promise<Session> {
  const { database, idTokenIssuers } = dependencies;
  const issuer = idTokenIssuers[provider];
  if (!issuer) throw new ApiError('service_unavailable', `Provider ${provider} is not configured`);

  const identity = await verifyIdToken(issuer, request);
  await consumeNonce(database, identity);

  const { subject, email } = identity;
  const encryptedAppleToken =
    provider === 'apple'
      ? await fetchAppleToken(dependencies, request.authorizationCode)
      : undefined;
  // An undefined value leaves the stored one unchanged.
  const columns = { provider, subject, email, encryptedAppleToken };
  const [row] = await database
    .insert(users)
    .values(columns)
    .onConflictDoUpdate({ target: [users.provider, users.subject], set: columns })
    .returning();

  const user = requireUser(row);
  const tokens = await createSession(dependencies, user.id);
  return { ...tokens, user: { id: user.id, email: user.email ?? undefined } };
}
