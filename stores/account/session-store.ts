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

  async function loadGuestState(): Promise<SessionState> {
    const learner = await loadLearnerStores(services, database, GUEST_OWNER_ID);
    return { account: null, learner, hasExpired: false };
  }

  /** Runs after the session is stored, and again at launch in case the app was killed in between. */
  async function enterAccount(account: Account): Promise<SessionState> {
    await database.removePath(GUEST_OWNER_ID);
    return { account, learner: account.learner, hasExpired: false };
  }

  async function loadInitialState(): Promise<SessionState> {
    // The iOS keychain outlives an uninstall.
    if (!installation.getState().hasCompletedOnboarding) await removeSession(secureStorage);
    const session = await readSession(secureStorage);
    if (!session) return loadGuestState();
    return enterAccount(await openAccount(services, database, session, handleExpiry));
  }

  async function leaveAccount({ hasExpired }: Pick<SessionState, 'hasExpired'>): Promise<void> {
    await store.getState().account?.closeAccount();
    await removeSession(secureStorage);
    store.setState({ ...(await loadGuestState()), hasExpired });
  }

  function handleExpiry(): void {
    void leaveAccount({ hasExpired: true });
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
      mergeGuestData(store.getState().learner, account.learner);
      installation.updateValue({ hasCompletedOnboarding: true });
      await database.flushWrites();

      await writeSession(secureStorage, session);
      store.setState(await enterAccount(account));
      return 'signed_in';
    },
    async signOut() {
      const { account } = store.getState();
      if (!account) return;
      await leaveAccount({ hasExpired: false });
      // Sign-out also works offline. The device no longer has the token, which expires unused.
      postSignOut(anonymousClient, account.session.refreshToken).catch(() => undefined);
    },
    async deleteAccount() {
      const { account } = store.getState();
      if (!account) return;
      await requestAccountDeletion(account.client);
      await leaveAccount({ hasExpired: false });
      await database.removePath(account.learner.ownerId);
    },
  };
}
