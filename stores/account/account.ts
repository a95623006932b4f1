import { createApiClient } from '@/services/api/api-client';
import {
  createAuthorizedClient,
  type SessionExpiryHandler,
} from '@/services/api/authorized-client';
import { writeSession } from '@/services/auth/session-storage';
import type { Services } from '@/services/services';
import type { DeviceDatabase } from '@/services/storage/device-database';
import type { Session } from '@/shared/api/auth-protocol';
import {
  loadConversationStore,
  type ConversationStore,
} from '@/stores/assistant/conversation-store';
import { loadLearnerStores } from '@/stores/learner-stores';
import { createQuizGenerator, type QuizGenerator } from '@/stores/quiz/quiz-generator';
import { resetCursorAfterUpdate } from '@/stores/sync/pull-changes';
import { createSyncStore, type SyncStore } from '@/stores/sync/sync-store';

import type { AccountContext } from './account-context';

export interface Account extends AccountContext {
  session: Session;
  sync: SyncStore;
  conversation: ConversationStore;
  quizGenerator: QuizGenerator;
  /** Cancels the account's requests, so that no response is stored any more. */
  closeAccount: () => void;
}

export async function openAccount(
  services: Services,
  database: DeviceDatabase,
  session: Session,
  onSessionExpired: SessionExpiryHandler,
): Promise<Account> {
  const learner = await loadLearnerStores(services, database, session.user.id);
  resetCursorAfterUpdate(learner);
  const requestController = new AbortController();
  const { signal } = requestController;
  const client = createAuthorizedClient(createApiClient(services.httpClient), {
    session,
    signal,
    onSessionExpired,
    onSessionRefreshed(newSession) {
      if (signal.aborted) return;
      // If the write fails, the next launch refreshes the token again.
      writeSession(services.secureStorage, newSession).catch((error: unknown) =>
        services.logger.logError('The refreshed session was not stored', error),
      );
    },
  });
  const context = { services, database, learner, client, signal };
  const sync = createSyncStore(context);

  return {
    ...context,
    session,
    sync,
    conversation: await loadConversationStore(context, sync),
    quizGenerator: createQuizGenerator(context),
    closeAccount() {
      requestController.abort();
      learner.queryCache.stopPersisting();
    },
  };
}
