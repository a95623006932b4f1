import { createStore } from 'zustand/vanilla';

import { postSignIn } from '@/services/api/account-api';
import { createApiClient } from '@/services/api/api-client';
import { removeSession, writeSession } from '@/services/auth/session-storage';
import type { Session, SignInProvider } from '@/shared/api/auth-protocol';
import { GUEST_OWNER_ID, loadLearnerStores, type LearnerStores } from '@/stores/learner-stores';
import type { ReadonlyStore } from '@/stores/readonly-store';

import { openAccount, type Account } from './account';
import { deleteServerAccount, type DeletionOutcome } from './account-deletion';
import { loadLaunchSession, type SessionContext } from './launch-session';
import { removeAllData, removeHistory, removeSyncedData } from './remove-account-data';
import { queueRevocation, revokePendingSessions } from './session-revocation';

type ExpiryReason = 'token_rejected' | 'account_deleted';

interface SessionState {
  /** `null` for a guest. */
  account: Account | null;
  learner: LearnerStores;
  /** Why the server ended the last session of this launch. `null` if it did not. */
  expiryReason: ExpiryReason | null;
  /** The number of sessions that have ended since launch. Screens start afresh when it changes. */
  endedSessionCount: number;
}

export interface SessionStore extends ReadonlyStore<SessionState> {
  /** Resolves once the session is stored. The account's first sync restores it and merges the guest. */
  signIn: (provider: SignInProvider) => Promise<'signed_in' | 'cancelled'>;
  signOut: () => Promise<void>;
  /** Treats the account whose session has expired as signed out. */
  forgetExpiredUser: () => Promise<void>;
  deleteAccount: () => Promise<DeletionOutcome>;
  /** Revokes the sessions that ended while the server could not be reached. */
  revokeInBackground: () => void;
}

export async function loadSessionStore(context: SessionContext): Promise<SessionStore> {
  const { services, database, installation } = context;
  const { secureStorage, identity, logger } = services;
  const anonymousClient = createApiClient(services.httpClient);

  const loadGuestStores = (): Promise<LearnerStores> =>
    loadLearnerStores(services, database, GUEST_OWNER_ID);

  /** A full disk must not keep the learner signed in. The writes are retried. */
  const tryFlushWrites = (): Promise<boolean> =>
    database.flushWrites().then(
      () => true,
      () => false,
    );

  function revokeInBackground(): void {
    revokePendingSessions(services).catch((error: unknown) =>
      logger.logError('A session was not revoked yet', error),
    );
  }

  /** Call it before removing the account's data, so that no screen or response stores more afterwards. */
  async function switchToGuest(account: Account, expiryReason: ExpiryReason | null): Promise<void> {
    account.closeAccount();
    const learner = await loadGuestStores();
    const endedSessionCount = store.getState().endedSessionCount + 1;
    store.setState({ account: null, learner, expiryReason, endedSessionCount });
  }

  async function removeDeletedAccount(
    account: Account,
    reason: ExpiryReason | null,
  ): Promise<void> {
    installation.updateValue({ lastUser: null });
    await switchToGuest(account, reason);
    await removeAllData(context, account.learner.ownerId);
    // The session goes last: while it is stored, the next launch gets a 401 and repeats the removal.
    if (await tryFlushWrites()) await removeSession(secureStorage);
  }

  async function removeExpiredSession(account: Account): Promise<void> {
    await switchToGuest(account, 'token_rejected');
    removeHistory(context, account.learner.ownerId);
    await removeSession(secureStorage);
  }

  function handleExpiry({ isAccountDeleted }: { isAccountDeleted: boolean }): void {
    const { account } = store.getState();
    if (!account || account.signal.aborted) return;
    const removal = isAccountDeleted
      ? removeDeletedAccount(account, 'account_deleted')
      : removeExpiredSession(account);
    // After a failure, the next launch gets the same 401 and repeats the removal.
    removal.catch((error: unknown) => logger.logError('An ended session was not removed', error));
  }

  async function removeLastUser(): Promise<void> {
    const { lastUser } = installation.getState();
    if (lastUser) await removeSyncedData(context, lastUser.id);
    installation.updateValue({ lastUser: null });
  }

  async function startSession(session: Session): Promise<void> {
    if (installation.getState().lastUser?.id !== session.user.id) await removeLastUser();
    installation.updateValue({ hasCompletedOnboarding: true });
    await database.flushWrites();
    const account = await openAccount(services, database, session, handleExpiry);
    await writeSession(secureStorage, session);
    installation.updateValue({ lastUser: session.user });
    store.setState({ account, learner: account.learner, expiryReason: null });
  }

  const launchSession = await loadLaunchSession(context);
  const launchAccount = launchSession
    ? await openAccount(services, database, launchSession, handleExpiry)
    : null;
  const launchLearner = launchAccount?.learner ?? (await loadGuestStores());
  const store = createStore<SessionState>(() => ({
    account: launchAccount,
    learner: launchLearner,
    expiryReason: null,
    endedSessionCount: 0,
  }));

  return {
    ...store,
    revokeInBackground,
    async signIn(provider) {
      const credentials = await identity.requestCredentials(provider);
      if (!credentials) return 'cancelled';
      await startSession(await postSignIn(anonymousClient, provider, credentials));
      return 'signed_in';
    },
    async signOut() {
      const { account } = store.getState();
      if (!account) return;
      // Stored first, so that the launch after a kill does not take the sign-out for an expiry.
      installation.updateValue({ lastUser: null });
      await tryFlushWrites();
      await queueRevocation(secureStorage, account.session);
      await switchToGuest(account, null);
      await removeSyncedData(context, account.learner.ownerId);
      await tryFlushWrites();
      await removeSession(secureStorage);
      revokeInBackground();
    },
    async forgetExpiredUser() {
      // The session is still stored if it only seemed expired because the keychain was unreadable.
      await removeSession(secureStorage).catch((error: unknown) =>
        logger.logError('The session was not removed', error),
      );
      await removeLastUser();
    },
    async deleteAccount() {
      const { account } = store.getState();
      if (!account) return 'deleted';
      const outcome = await deleteServerAccount(account);
      // A concurrent request can have found the account deleted, and removed it already.
      if (outcome === 'deleted' && !account.signal.aborted)
        await removeDeletedAccount(account, null);
      return outcome;
    },
  };
}
