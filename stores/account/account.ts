import { createApiClient } from '@/services/api/api-client';
import {
  createAuthorizedClient,
  type SessionExpiryHandler,
} from '@/services/api/authorized-client';
import { writeSession } from '@/services/auth/session-storage';
import type { Services } from '@/services/services';
import type { DeviceDatabase } from '@/services/storage/device-database';
import type { Session } from '@/shared/api/auth-protocol';
import { AI_QUERY_COLLECTION } from '@/shared/sync/collections';
import { loadLearnerStores } from '@/stores/learner-stores';
import { createSyncStore, type SyncStore } from '@/stores/sync/sync-store';

import type { AccountContext } from './account-context';
import { createConversationStore, type ConversationStore } from './conversation-store';
import { createQuizGenerator, type QuizGenerator } from './quiz-generator';

export interface Account extends AccountContext {
  session: Session;
  sync: SyncStore;
  conversation: ConversationStore;
  quizGenerator: QuizGenerator;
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
  const client = createAuthorizedClient(createApiClient(services.httpClient), {
    session,
    signal: requestController.signal,
    onSessionExpired,
    // If the write fails, the next launch refreshes the token again.
    onSessionRefreshed: (newSession) =>
      void writeSession(services.secureStorage, newSession).catch(() => undefined),
  });
  const context = { services, database, learner, client };
  const sync = createSyncStore(context);

  return {
    ...context,
    session,
    sync,
    conversation: createConversationStore(context, sync),
    quizGenerator: createQuizGenerator(context),
    async closeAccount() {
      requestController.abort();
      learner.queryCache.stopPersisting();
      services.audioCache.deleteAllAudio();
      await database.removePath(`${ownerId}/${AI_QUERY_COLLECTION.name}`);
    },
  };
}
