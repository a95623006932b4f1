import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useLearnerStores } from '@/hooks/use-runtime';
import { useStoreWhileFocused } from '@/hooks/use-store-while-focused';
import { useStoredData } from '@/hooks/use-stored-data';
import type { RecordFilter } from '@/services/storage/record-queries';
import type { QuizSession } from '@/shared/quiz/quiz-session';

const ALL_SESSIONS_FILTER: RecordFilter = { type: 'all' };

/** Returns at least the sessions that match the constant `filter`, newest first. */
export function useQuizSessions(filter = ALL_SESSIONS_FILTER): {
  sessions: QuizSession[];
  isLoaded: boolean;
} {
  const { quizzes } = useLearnerStores();
  const isLoaded = useStoredData(
    useCallback(() => quizzes.loadSessions(filter), [quizzes, filter]),
  );
  return { sessions: useStoreWhileFocused(quizzes).listSessions(), isLoaded };
}

export function useQuizSession(sessionId: string): {
  session: QuizSession | undefined;
  isLoaded: boolean;
} {
  const { quizzes } = useLearnerStores();
  const isLoaded = useStoredData(
    useCallback(
      () => quizzes.loadSessions({ type: 'ids', ids: [sessionId] }),
      [quizzes, sessionId],
    ),
  );
  return { session: useStore(quizzes, (state) => state.getSession(sessionId)), isLoaded };
}
