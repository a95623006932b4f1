import { createStore } from 'zustand/vanilla';

import { postSignIn, postSignOut, requestAccountDeletion } from '@/services/api/account-api';
import { createApiClient } from '@/services/api/api-client';
import { readSession, removeSession, writeSession } from '@/services/auth/session-storage';
import type { Services } from '@/services/services';
import type { DeviceDatabase } from '@/services/storage/device-database';
import type { SignInProvider } from '@/shared/api/auth-protocol';
import type { InstallationStore } from '@/stores/installation-store';
import { GUEST_OWNER_ID, loadLearnerStores, type LearnerStores } from '@/stores/learner-stores';
import type { ReadonlyStore } from '@/stores/readonly-store';
import { pullChanges } from '@/stores/sync/pull-changes';

import { openAccount, type Account } from './account';
import { mergeGuestData } from './merge-guest-data';

interface SessionState {
  /** `null` for a guest. */
  account: Account | null;
  learner: LearnerStores;
  /** True if the server ended the last session. */
  hasExpired: boolean;
}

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
    if (await database.tryFlushWrites()) await database.removePath(GUEST_OWNER_ID);
  }

  async function loadInitialState(): Promise<SessionState> {
    // The iOS keychain outlives an uninstall.
    if (!installation.getState().hasCompletedOnboarding) await removeSession(secureStorage);
    const [session, guest] = await Promise.all([readSession(secureStorage), loadGuestStores()]);
    const account = session ? await openAccount(services, database, session, handleExpiry) : null;
    // The guest still has data only if the app was killed during sign-in.
    if (account) await moveGuestData(guest, account);
    return { account, learner: account?.learner ?? guest, hasExpired: false };
  }

  async function switchToGuest({ hasExpired = false, isAccountDeleted = false }): Promise<void> {
    const { account } = store.getState();
    if (!account) return;
    await account.closeAccount();
    store.setState({ account: null, learner: await loadGuestStores(), hasExpired });
    if (isAccountDeleted) await database.removePath(account.learner.ownerId);
  }

  function handleExpiry({ isAccountDeleted }: { isAccountDeleted: boolean }): void {
    // If either step fails, the next launch gets the same 401 and repeats it.
    void Promise.allSettled([
      removeSession(secureStorage),
      switchToGuest({ hasExpired: true, isAccountDeleted }),
    ]);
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
      // Sign-out deleted the history that the stored cursor covers.
      account.learner.syncState.updateValue({ cursor: null });
      await pullChanges(account);
      installation.updateValue({ hasCompletedOnboarding: true });
      await database.flushWrites();

      await writeSession(secureStorage, session);
      const guest = store.getState().learner;
      store.setState({ account, learner: account.learner, hasExpired: false });
      await moveGuestData(guest, account);
      return 'signed_in';
    },
    async signOut() {
      const { account } = store.getState();
      if (!account) return;
      await removeSession(secureStorage);
      await switchToGuest({});
      // Sign-out also works offline. The device no longer has the token, which expires unused.
      postSignOut(anonymousClient, account.session.refreshToken).catch(() => undefined);
    },
    async deleteAccount() {
      const { account } = store.getState();
      if (!account) return;
      await requestAccountDeletion(account.client);
      await switchToGuest({ isAccountDeleted: true });
      await removeSession(secureStorage);
    },
  };
}
