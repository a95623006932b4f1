import { useLearnerStores } from '@/hooks/use-runtime';
import { useStoreWhileFocused } from '@/hooks/use-store-while-focused';
import type { QuizSession } from '@/shared/quiz/quiz-session';

/** Returns the learner's quiz sessions, newest first. */
export function useQuizSessions(): QuizSession[] {
  return useStoreWhileFocused(useLearnerStores().quizzes).listSessions();
}
