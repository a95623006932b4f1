import { postSignOut } from '@/services/api/account-api';
import { createApiClient } from '@/services/api/api-client';
import {
  readPendingRevocations,
  readSession,
  removeSession,
  writePendingRevocations,
  type SecureStorage,
} from '@/services/auth/session-storage';
import type { Services } from '@/services/services';
import type { Session } from '@/shared/api/auth-protocol';

/** Ends `session` on this device, in one keychain write. `revokePendingSessions` tells the server. */
export async function queueRevocation(storage: SecureStorage, session: Session): Promise<void> {
  const refreshTokens = await readPendingRevocations(storage);
  await writePendingRevocations(storage, [...refreshTokens, session.refreshToken]);
}

/** Returns the stored session, unless an interrupted sign-out has ended it. */
export async function readActiveSession(storage: SecureStorage): Promise<Session | undefined> {
  const [session, endedTokens] = await Promise.all([
    readSession(storage),
    readPendingRevocations(storage),
  ]);
  if (!session || !endedTokens.includes(session.refreshToken)) return session;
  await removeSession(storage);
  return undefined;
}

export async function revokePendingSessions({
  httpClient,
  secureStorage,
}: Services): Promise<void> {
  for (const refreshToken of await readPendingRevocations(secureStorage)) {
    await postSignOut(createApiClient(httpClient), refreshToken);
    const refreshTokens = await readPendingRevocations(secureStorage);
    await writePendingRevocations(
      secureStorage,
      refreshTokens.filter((token) => token !== refreshToken),
    );
  }
}
