import { insertSuggestedPrompt } from '@/shared/assistant/suggested-prompt';
import { removeUnstorableCharacters } from '@/shared/text/text-schema';
import type { AccountContext } from '@/stores/account/account-context';
import { QUESTION_DRAFT_PREFIX } from '@/stores/draft-store';
import type { ReadonlyStore } from '@/stores/readonly-store';
import type { SyncStore } from '@/stores/sync/sync-store';

import {
  createDefaultContext,
  loadConversationState,
  type ConversationState,
  type PendingQuestion,
  type QuestionContext,
} from './conversation-state';
import { fetchAnswer } from './fetch-answer';

export type ConversationStart = Partial<QuestionContext> & { suggestedPrompt?: string };

/** The conversation on the Ask AI screen. */
export interface ConversationStore extends ReadonlyStore<ConversationState> {
  /** Keeps the draft and the pending questions. An answer that is still being written goes to History. */
  startConversation: (start: ConversationStart) => void;
  /** Starts a conversation, unless the current one has a draft or a pending question. */
  resumeConversation: () => void;
  /** Deletes every question draft and pending question. */
  clearConversation: () => void;
  editInput: (changes: Partial<Pick<ConversationState, 'provider' | 'draft'>>) => void;
  /** Rejects if the request fails; the question then stays pending, with the error. */
  askQuestion: (prompt: string) => Promise<void>;
  /** Sends a failed question, by default the active one, with the same ID, so that it counts once. */
  retryQuestion: (id?: string) => Promise<void>;
  discardQuestion: (id: string) => void;
}

export async function loadConversationStore(
  account: AccountContext,
  sync: SyncStore,
): Promise<ConversationStore> {
  const { database, learner, services } = account;
  const store = await loadConversationState(account);

  function findQuestion(id: string | null): PendingQuestion | undefined {
    return store.getState().pendingQuestions.find((question) => question.id === id);
  }

  function updateQuestion(id: string, changes: Partial<PendingQuestion>): void {
    store.setState(({ pendingQuestions }) => ({
      pendingQuestions: pendingQuestions.map((question) =>
        question.id === id ? { ...question, ...changes } : question,
      ),
    }));
  }

  function discardQuestion(id: string): void {
    store.setState(({ pendingQuestions }) => ({
      pendingQuestions: pendingQuestions.filter((question) => question.id !== id),
    }));
  }

  function startConversation({ suggestedPrompt, ...context }: ConversationStart): void {
    const { conversationIndex, draft } = store.getState();
    store.setState({
      ...createDefaultContext(learner),
      ...context,
      conversationIndex: conversationIndex + 1,
      activeQuestionId: null,
      draft: suggestedPrompt
        ? insertSuggestedPrompt(draft, suggestedPrompt, services.catalog.prompts)
        : draft,
    });
  }

  /** `question` replaces any failed question with the same prompt. */
  async function sendQuestion(question: PendingQuestion): Promise<void> {
    const { id, prompt } = question;
    const otherQuestions = store
      .getState()
      .pendingQuestions.filter(
        (other) => other.attempt.status === 'in_progress' || other.prompt !== prompt,
      );
    store.setState({ activeQuestionId: id, pendingQuestions: [...otherQuestions, question] });
    try {
      await fetchAnswer(account, sync, question, (partialAnswer) => {
        // The text of a failed attempt stays until new text arrives.
        if (partialAnswer !== '') updateQuestion(id, { partialAnswer });
      });
      discardQuestion(id);
    } catch (error) {
      updateQuestion(id, { attempt: { status: 'failed', error } });
      // The server may have stored the answer, or another device may have cleared the entry before it.
      sync.syncInBackground();
      throw error;
    }
  }

  // An answer arrives in its response or, if that is lost, in a sync.
  learner.collections.aiQueries.subscribe(({ records }) => {
    const { pendingQuestions, activeQuestionId } = store.getState();
    for (const { id } of pendingQuestions.filter((question) => records.get(question.id))) {
      if (id === activeQuestionId) store.setState({ lastQueryId: id });
      discardQuestion(id);
    }
  });

  return {
    ...store,
    startConversation,
    discardQuestion,
    resumeConversation() {
      const { draft, activeQuestionId } = store.getState();
      if (draft === '' && !findQuestion(activeQuestionId)) startConversation({});
    },
    clearConversation() {
      learner.drafts.deleteDrafts(QUESTION_DRAFT_PREFIX);
      store.setState({ draft: '', pendingQuestions: [] });
      startConversation({});
    },
    editInput: (changes) => store.setState(changes),
    askQuestion(prompt) {
      const { provider, wordId, lastQueryId, draft } = store.getState();
      return database.runTransaction(() => {
        if (prompt === draft) store.setState({ draft: '' });
        return sendQuestion({
          id: services.createUuid(),
          prompt: removeUnstorableCharacters(prompt).trim(),
          context: { provider, wordId, lastQueryId },
          partialAnswer: '',
          attempt: { status: 'in_progress' },
        });
      });
    },
    async retryQuestion(id) {
      const { activeQuestionId } = store.getState();
      const question = findQuestion(id ?? activeQuestionId);
      if (question?.attempt.status !== 'failed') return;
      if (question.id !== activeQuestionId) startConversation(question.context);
      // The learner may have chosen the other assistant since the failure.
      const context = { ...question.context, provider: store.getState().provider };
      await sendQuestion({ ...question, context, attempt: { status: 'in_progress' } });
    },
  };
}
