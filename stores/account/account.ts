import { createApiClient } from '@/services/api/api-client';
import {
  createAuthorizedClient,
  type SessionExpiryHandler,
} from '@/services/api/authorized-client';
import { removeSession, writeSession } from '@/services/auth/session-storage';
import type { Services } from '@/services/services';
import type { DeviceDatabase } from '@/services/storage/device-database';
import type { Session } from '@/shared/api/auth-protocol';
import { loadLearnerStores } from '@/stores/learner-stores';
import { createSyncStore, type SyncStore } from '@/stores/sync/sync-store';

import type { AccountContext } from './account-context';
import { createConversationStore, type ConversationStore } from './conversation-store';
import { createQuizGenerator, type QuizGenerator } from './quiz-generator';
import { removeHistory } from './stored-history';
import { recoverFromUnreadableShards } from './unreadable-shards';

export interface Account extends AccountContext {
  session: Session;
  sync: SyncStore;
  conversation: ConversationStore;
  quizGenerator: QuizGenerator;
  /** Removes the session from the keychain. A token refresh in progress does not store it again. */
  removeStoredSession: () => Promise<void>;
  /** Cancels the account's requests and deletes its AI history from the device. Unsent changes stay. */
  closeAccount: () => Promise<void>;
}

export async function openAccount(
  services: Services,
  database: DeviceDatabase,
  session: Session,
  onSessionExpired: SessionExpiryHandler,
): Promise<Account> {
  const ownerId = session.user.id;
  const learner = await loadLearnerStores(services, database, ownerId);
  const requestController = new AbortController();
  let isSessionStored = true;
  const client = createAuthorizedClient(createApiClient(services.httpClient), {
    session,
    signal: requestController.signal,
    onSessionExpired,
    onSessionRefreshed(newSession) {
      // If the write fails, the next launch refreshes the token again.
      if (isSessionStored) writeSession(services.secureStorage, newSession).catch(() => undefined);
    },
  });
  const context = { services, database, learner, client };
  recoverFromUnreadableShards(context);
  const sync = createSyncStore(context);

  return {
    ...context,
    session,
    sync,
    conversation: createConversationStore(context, sync),
    quizGenerator: createQuizGenerator(context),
    removeStoredSession() {
      isSessionStored = false;
      return removeSession(services.secureStorage);
    },
    async closeAccount() {
      requestController.abort();
      learner.queryCache.stopPersisting();
      await removeHistory(database, services.audioCache, ownerId);
    },
  };
}
