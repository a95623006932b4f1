import { createStore } from 'zustand/vanilla';

import { postQuizRequest } from '@/services/api/ai-api';
import { getRequestFailure } from '@/services/api/request-error';
import { mergeQuizSessions, type QuizSession } from '@/shared/quiz/quiz-session';
import { throwIfSessionEnded, type AccountContext } from '@/stores/account/account-context';
import type { ReadonlyStore } from '@/stores/readonly-store';

/** By session ID, the generations that this run of the app has started and not completed. */
type GenerationState = Record<string, 'in_progress' | Error | undefined>;

export interface QuizGenerator extends ReadonlyStore<GenerationState> {
  /**
   * Fetches the questions of `session`. If that fails, it sets the status `failed` and rejects.
   * A new session that the daily limit refuses is discarded instead.
   */
  generateQuestions: (session: QuizSession) => Promise<void>;
}

export function createQuizGenerator(context: AccountContext): QuizGenerator {
  const { client, learner } = context;
  const store = createStore<GenerationState>(() => ({}));
  const { quizSessions } = learner.collections;

  /** A sync can deliver the generated questions before the response does. */
  function saveSession(session: QuizSession): void {
    throwIfSessionEnded(context);
    const storedSession = quizSessions.getState().records.get(session.id) ?? session;
    learner.clock.advanceTo(session.createdAt);
    quizSessions.saveRecords([mergeQuizSessions(storedSession, session)]);
  }

  return {
    ...store,
    async generateQuestions(session) {
      const { id, source, wordIds } = session;
      const { defaultProvider, selectedExam: exam } = learner.settings.getState();
      const provider = session.provider ?? defaultProvider;
      const customWords = learner.myWords.listRequestWords(wordIds);

      store.setState({ [id]: 'in_progress' });
      try {
        saveSession(
          await postQuizRequest(client, { id, provider, source, wordIds, customWords, exam }),
        );
        store.setState({ [id]: undefined });
      } catch (error) {
        if (getRequestFailure(error) === 'ai_limit_reached') learner.quizzes.discardAiQuiz(id);
        else saveSession({ ...session, status: 'failed' });
        store.setState({ [id]: error as Error });
        throw error;
      }
    },
  };
}
