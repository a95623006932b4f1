import { createStore } from 'zustand/vanilla';

import { postSignIn, postSignOut, requestAccountDeletion } from '@/services/api/account-api';
import { createApiClient } from '@/services/api/api-client';
import { readSession, removeSession, writeSession } from '@/services/auth/session-storage';
import type { Services } from '@/services/services';
import type { DeviceDatabase } from '@/services/storage/device-database';
import type { SignInProvider } from '@/shared/api/auth-protocol';
import { PROGRESS_COLLECTION } from '@/shared/sync/collections';
import { INSTALLATION_PATH, type InstallationStore } from '@/stores/installation-store';
import { GUEST_OWNER_ID, loadLearnerStores, type LearnerStores } from '@/stores/learner-stores';
import type { ReadonlyStore } from '@/stores/readonly-store';
import { pullChanges } from '@/stores/sync/pull-changes';

import { openAccount, type Account } from './account';
import { mergeGuestData } from './merge-guest-data';
import { removeSignedOutHistory } from './stored-history';

interface SessionState {
  /** `null` for a guest. */
  account: Account | null;
  learner: LearnerStores;
  /** Why the server ended the last session. `null` if it did not. */
  expiryReason: 'token_rejected' | 'account_deleted' | null;
}

type SessionEnd = Pick<SessionState, 'expiryReason'>;

export interface SessionStore extends ReadonlyStore<SessionState> {
  /** Rejects if sign-in fails. The guest's data is then unchanged. */
  signIn: (provider: SignInProvider) => Promise<'signed_in' | 'cancelled'>;
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
}

export async function loadSessionStore(
  services: Services,
  database: DeviceDatabase,
  installation: InstallationStore,
): Promise<SessionStore> {
  const { secureStorage, identity } = services;
  const anonymousClient = createApiClient(services.httpClient);

  const loadGuestStores = (): Promise<LearnerStores> =>
    loadLearnerStores(services, database, GUEST_OWNER_ID);

  async function moveGuestData(guest: LearnerStores, account: Account): Promise<void> {
    mergeGuestData(guest, account.learner);
    if (!(await database.tryFlushWrites())) return;
    // Progress goes first: merged again after a crash without its resets, it would restore cleared marks.
    await database.removePath(`${GUEST_OWNER_ID}/${PROGRESS_COLLECTION.name}`);
    await database.removePath(GUEST_OWNER_ID);
  }

  async function loadInitialState(): Promise<SessionState> {
    // The iOS keychain outlives an uninstall.
    const isNewInstallation =
      !installation.getState().hasCompletedOnboarding &&
      database.listUnreadableKeys(INSTALLATION_PATH).length === 0;
    if (isNewInstallation) await removeSession(secureStorage);
    const [session, guest] = await Promise.all([readSession(secureStorage), loadGuestStores()]);
    const account = session ? await openAccount(services, database, session, handleExpiry) : null;
    // The guest still has data if sign-in was interrupted, or the session was unreadable at a launch.
    if (account) await moveGuestData(guest, account);
    if (account && !installation.getState().hasCompletedOnboarding) {
      installation.updateValue({ hasCompletedOnboarding: true });
    }
    const learner = account?.learner ?? guest;
    await removeSignedOutHistory(database, services.audioCache, learner.ownerId);
    return { account, learner, expiryReason: null };
  }

  /** Pulls the account's data and then stores its session. */
  async function prepareAccount(account: Account): Promise<void> {
    // Sign-out deleted the history that the stored cursor covers.
    account.learner.syncState.updateValue({ cursor: null });
    await pullChanges(account);
    installation.updateValue({ hasCompletedOnboarding: true });
    await database.flushWrites();
    await writeSession(secureStorage, account.session);
  }

  /** If the request fails, the token expires unused, because the device no longer has it. */
  function revokeSession({ session }: Account): void {
    postSignOut(anonymousClient, session.refreshToken).catch(() => undefined);
  }

  async function switchToGuest(account: Account, { expiryReason }: SessionEnd): Promise<void> {
    await account.closeAccount();
    store.setState({ account: null, learner: await loadGuestStores(), expiryReason });
  }

  async function removeDeletedAccount(account: Account, sessionEnd: SessionEnd): Promise<void> {
    await switchToGuest(account, sessionEnd);
    await database.removePath(account.learner.ownerId);
    // The session goes last: while it is stored, the next launch gets a 401 and repeats the removal.
    if (await database.tryFlushWrites()) await account.removeStoredSession();
  }

  function handleExpiry({ isAccountDeleted }: { isAccountDeleted: boolean }): void {
    const { account } = store.getState();
    if (!account) return;
    // If a step fails, the next launch gets the same 401 and repeats it.
    void Promise.allSettled(
      isAccountDeleted
        ? [removeDeletedAccount(account, { expiryReason: 'account_deleted' })]
        : [
            account.removeStoredSession(),
            switchToGuest(account, { expiryReason: 'token_rejected' }),
          ],
    );
  }

  const initialState = await loadInitialState();
  const store = createStore(() => initialState);

  return {
    ...store,
    async signIn(provider) {
      const credentials = await identity.requestCredentials(provider);
      if (!credentials) return 'cancelled';
      const session = await postSignIn(anonymousClient, provider, credentials);

      await database.flushWrites();
      const account = await openAccount(services, database, session, handleExpiry);
      await prepareAccount(account).catch(async (error: unknown) => {
        revokeSession(account);
        await account.closeAccount();
        throw error;
      });

      const guest = store.getState().learner;
      store.setState({ account, learner: account.learner, expiryReason: null });
      await moveGuestData(guest, account);
      return 'signed_in';
    },
    async signOut() {
      const { account } = store.getState();
      if (!account) return;
      await account.removeStoredSession();
      await switchToGuest(account, { expiryReason: null });
      revokeSession(account);
    },
    async deleteAccount() {
      const { account } = store.getState();
      if (!account) return;
      await requestAccountDeletion(account.client);
      await removeDeletedAccount(account, { expiryReason: null });
    },
  };
}
