import { omit } from 'es-toolkit/object/omit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { RequestError } from '@/services/api/request-error';
import type { Provider } from '@/shared/assistant/providers';
import type { AccountContext } from '@/stores/account/account-context';
import type { LearnerStores } from '@/stores/learner-stores';
import { createValueStore } from '@/stores/persistence/value-store';

/** What a question is sent with. */
export interface QuestionContext {
  provider: Provider;
  wordId: string | null;
  /** The history entry that the question follows up. */
  lastQueryId: string | null;
}

export interface AskedQuestion {
  id: string;
  prompt: string;
  context: QuestionContext;
}

/** A question that has no stored answer yet. */
export interface PendingQuestion extends AskedQuestion {
  partialAnswer: string;
  attempt: { status: 'in_progress' } | { status: 'failed'; error: unknown };
}

export interface ConversationState extends QuestionContext {
  /** Increases whenever a conversation replaces the previous one. */
  conversationIndex: number;
  draft: string;
  /** Includes the questions of earlier conversations. */
  pendingQuestions: PendingQuestion[];
  /** The question whose answer continues this conversation. */
  activeQuestionId: string | null;
}

interface UnsentText {
  input: (QuestionContext & { draft: string }) | null;
  questions: AskedQuestion[];
}

export function createDefaultContext({ settings }: LearnerStores): QuestionContext {
  return { provider: settings.getState().defaultProvider, wordId: null, lastQueryId: null };
}

/** Creates a store whose draft and pending questions are persisted until sign-out. */
export async function loadConversationState({
  database,
  learner,
  signal,
}: AccountContext): Promise<StoreApi<ConversationState>> {
  const unsentText = createValueStore<UnsentText>(
    database,
    { ownerId: learner.ownerId, collection: 'conversation' },
    { input: null, questions: [] },
  );
  await unsentText.loadValue();
  const { input, questions } = unsentText.getState();
  for (const context of [input, ...questions.map((question) => question.context)])
    await learner.history.loadThread(context?.lastQueryId ?? null);

  const error = new RequestError('aborted', 'The app exited before the answer was stored');
  const store = createStore<ConversationState>(() => ({
    ...createDefaultContext(learner),
    conversationIndex: 0,
    draft: '',
    pendingQuestions: questions.map((question) => ({
      ...question,
      partialAnswer: '',
      attempt: { status: 'failed', error },
    })),
    activeQuestionId: null,
    ...input,
  }));

  store.subscribe(({ provider, wordId, lastQueryId, draft, pendingQuestions }) => {
    if (signal.aborted) return;
    unsentText.updateValue({
      input: draft === '' ? null : { provider, wordId, lastQueryId, draft },
      questions: pendingQuestions.map((question) => omit(question, ['partialAnswer', 'attempt'])),
    });
  });
  return store;
}
