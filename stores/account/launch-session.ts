import { removeSession } from '@/services/auth/session-storage';
import type { Services } from '@/services/services';
import type { DeviceDatabase } from '@/services/storage/device-database';
import { selectOwnerIds } from '@/services/storage/record-queries';
import type { Session } from '@/shared/api/auth-protocol';
import type { InstallationStore } from '@/stores/installation-store';
import { SYNC_STATE_COLLECTION } from '@/stores/persistence/sync-state-store';

import { removeHistory, removeSyncedData } from './remove-account-data';
import { queueRevocation, readActiveSession } from './session-revocation';

export interface SessionContext {
  services: Services;
  database: DeviceDatabase;
  installation: InstallationStore;
}

/** Removes what an interrupted sign-out or expiry, or a sign-out in version 1.0, has left. */
async function removeEndedAccounts(context: SessionContext, session?: Session): Promise<void> {
  const { lastUser } = context.installation.getState();
  for (const ownerId of await selectOwnerIds(context.database, SYNC_STATE_COLLECTION)) {
    if (ownerId === session?.user.id) continue;
    const hasExpired = ownerId === lastUser?.id;
    if (hasExpired) removeHistory(context, ownerId);
    else await removeSyncedData(context, ownerId);
  }
}

/** Returns the session to launch with. An unreadable keychain gives none, and nothing is removed. */
export async function loadLaunchSession(context: SessionContext): Promise<Session | undefined> {
  const { secureStorage, logger } = context.services;
  let session: Session | undefined;
  try {
    session = await readActiveSession(secureStorage);
  } catch (error) {
    logger.logError('The keychain is unreadable', error);
    return undefined;
  }

  // The iOS keychain outlives an uninstall.
  if (session && !context.installation.getState().hasCompletedOnboarding) {
    await queueRevocation(secureStorage, session);
    await removeSession(secureStorage);
    return undefined;
  }

  if (session) context.installation.updateValue({ lastUser: session.user });
  await removeEndedAccounts(context, session);
  return session;
}
