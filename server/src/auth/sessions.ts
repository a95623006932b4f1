import { randomBytes, randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { subDays } from 'date-fns/subDays';
import { and, eq, gt } from 'drizzle-orm';
import { jwtVerify, SignJWT } from 'jose';

import { ApiError } from '@/shared/api/api-error';
import { uuidSchema } from '@/shared/api/uuid';

import { computeSha256 } from './sha256';
import { sessions, users } from '../database/schema';
import type { ServerDependencies } from '../dependencies';

const SESSION_TOKEN_LIFETIME_MINUTES = 15;
export const SESSION_IDLE_LIMIT_DAYS = 180;

type Dependencies = Pick<ServerDependencies, 'database' | 'getCurrentTime' | 'sessionSecret'>;

function signSessionToken(
  { getCurrentTime, sessionSecret }: Dependencies,
  session: { id: string; userId: string },
): Promise<string> {
  const now = new Date(getCurrentTime());
  return new SignJWT({ sid: session.id })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(session.userId)
    .setIssuedAt(now)
    .setExpirationTime(addMinutes(now, SESSION_TOKEN_LIFETIME_MINUTES))
    .sign(Buffer.from(sessionSecret));
}

export async function createSession(
  dependencies: Dependencies,
  userId: string,
): Promise<{ sessionToken: string; refreshToken: string }> {
  // The prefix lets `createRefreshError` tell a device that its account has been deleted.
  const refreshToken = `${userId}.${randomBytes(32).toString('base64url')}`;
  const session = {
    id: randomUUID(),
    userId,
    refreshTokenHash: computeSha256(refreshToken),
    lastUsedAt: new Date(dependencies.getCurrentTime()),
  };
  await dependencies.database.insert(sessions).values(session);
  return { sessionToken: await signSessionToken(dependencies, session), refreshToken };
}

async function createRefreshError(
  { database }: Dependencies,
  refreshToken: string,
): Promise<ApiError> {
  const { data: userId } = uuidSchema.safeParse(refreshToken.split('.')[0]);
  return userId && (await database.$count(users, eq(users.id, userId))) === 0
    ? new ApiError('account_deleted', 'refreshToken: The account has been deleted')
    : new ApiError('unauthorized', 'refreshToken: Unknown or expired');
}

/** Returns a new session token. `refreshToken` does not rotate: a lost response would sign the user out. */
export async function refreshSession(
  dependencies: Dependencies,
  refreshToken: string,
): Promise<string> {
  const now = new Date(dependencies.getCurrentTime());
  const [session] = await dependencies.database
    .update(sessions)
    .set({ lastUsedAt: now })
    .where(
      and(
        eq(sessions.refreshTokenHash, computeSha256(refreshToken)),
        gt(sessions.lastUsedAt, subDays(now, SESSION_IDLE_LIMIT_DAYS)),
      ),
    )
    .returning();
  if (!session) throw await createRefreshError(dependencies, refreshToken);
  return signSessionToken(dependencies, session);
}

export async function deleteSession(
  { database }: Dependencies,
  refreshToken: string,
): Promise<void> {
  await database.delete(sessions).where(eq(sessions.refreshTokenHash, computeSha256(refreshToken)));
}

/** Returns the user ID. It reads the session's row, so sign-out and deletion take effect at once. */
export async function verifySessionToken(
  { database, getCurrentTime, sessionSecret }: Dependencies,
  sessionToken: string,
): Promise<string> {
  const { payload } = await jwtVerify<{ sid: string }>(sessionToken, Buffer.from(sessionSecret), {
    algorithms: ['HS256'],
    requiredClaims: ['exp', 'sid'],
    currentDate: new Date(getCurrentTime()),
  }).catch(() => {
    throw new ApiError(
      'unauthorized',
      'Authorization: The bearer token is missing, invalid or expired',
    );
  });
  const [session] = await database
    .select({ userId: sessions.userId })
    .from(sessions)
    .where(eq(sessions.id, payload.sid));
  if (!session) throw new ApiError('unauthorized', 'Authorization: The session has ended');
  return session.userId;
}
