import { createStore } from 'zustand/vanilla';

import { postQuestion } from '@/services/api/ai-api';
import type { Provider } from '@/shared/assistant/providers';
import { removeUnstorableCharacters } from '@/shared/text/text-schema';
import { getSingleton, getUnsentSingleton } from '@/stores/persistence/synced-collections';
import type { ReadonlyStore } from '@/stores/readonly-store';
import type { SyncStore } from '@/stores/sync/sync-store';

import { throwIfSessionEnded, type AccountContext } from './account-context';

/** A question that has no stored answer yet. */
export interface PendingQuestion {
  id: string;
  provider: Provider;
  prompt: string;
  partialAnswer: string;
  error: Error | null;
}

interface ConversationState {
  provider: Provider;
  wordId: string | null;
  /** The history entry that the next question follows up. */
  lastQueryId: string | null;
  draft: string;
  pendingQuestion: PendingQuestion | null;
}

export type ConversationStart = Partial<Omit<ConversationState, 'pendingQuestion'>>;

/** The conversation on the Ask AI screen. */
export interface ConversationStore extends ReadonlyStore<ConversationState> {
  /** Replaces the conversation. An answer that is still being written goes to History. */
  startConversation: (start: ConversationStart) => void;
  editInput: (changes: Pick<ConversationStart, 'provider' | 'draft'>) => void;
  /** Rejects if the request fails; the question then stays pending, with the error. */
  askQuestion: (prompt: string) => Promise<void>;
  /** Sends the pending question again with the same ID, so that the server counts it once. */
  retryQuestion: () => Promise<void>;
}

export function createConversationStore(
  context: AccountContext,
  sync: SyncStore,
): ConversationStore {
  const { client, learner, services } = context;
  const { historyClearedAt } = learner.collections;
  const createInitialState = (): ConversationState => ({
    provider: learner.settings.getState().defaultProvider,
    wordId: null,
    lastQueryId: null,
    draft: '',
    pendingQuestion: null,
  });
  const store = createStore(createInitialState);

  async function sendQuestion(id: string, prompt: string): Promise<void> {
    const { provider, wordId, lastQueryId } = store.getState();
    const question: PendingQuestion = { id, provider, prompt, partialAnswer: '', error: null };
    function updateWhilePending(changes: Partial<ConversationState>): void {
      const { pendingQuestion } = store.getState();
      if (pendingQuestion?.id === id && !pendingQuestion.error) store.setState(changes);
    }

    store.setState({ pendingQuestion: question });
    try {
      // A Clear history that reached the server after this question could delete it.
      if (getUnsentSingleton(historyClearedAt)) await sync.runSync();
      const clearedAt = getSingleton(historyClearedAt);
      const previousQueryId = learner.history.getState().listThread(lastQueryId).at(-1)?.id;
      const query = await postQuestion(
        client,
        { id, provider, prompt, wordId, previousQueryId },
        (partialAnswer) => updateWhilePending({ pendingQuestion: { ...question, partialAnswer } }),
      );
      throwIfSessionEnded(context);
      // A clear made since the question was sent covers it, even if the question reached the server later.
      const latestClearedAt = getSingleton(historyClearedAt) ?? '';
      if (latestClearedAt > (clearedAt ?? '') && latestClearedAt < query.createdAt)
        learner.history.clearHistory(query.createdAt);
      learner.history.addQuery(query);
      updateWhilePending({ pendingQuestion: null, lastQueryId: id });
    } catch (error) {
      updateWhilePending({ pendingQuestion: { ...question, error: error as Error } });
      // The cause may be that another device has cleared the entry that this question follows up.
      sync.syncInBackground();
      throw error;
    }
  }

  return {
    ...store,
    startConversation: (start) => store.setState({ ...createInitialState(), ...start }),
    editInput: (changes) => store.setState(changes),
    askQuestion(prompt) {
      store.setState({ draft: '' });
      return sendQuestion(services.createUuid(), removeUnstorableCharacters(prompt).trim());
    },
    async retryQuestion() {
      const { pendingQuestion } = store.getState();
      if (pendingQuestion?.error) await sendQuestion(pendingQuestion.id, pendingQuestion.prompt);
    },
  };
}
