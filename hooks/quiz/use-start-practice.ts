import { router } from 'expo-router';

import { getQuizHref } from '@/hooks/navigation';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useLearnerStores } from '@/hooks/use-runtime';
import { LATEST_SESSION_FILTER, type QuizSetup } from '@/stores/quiz-store';

export function useStartPractice(): (setup: QuizSetup) => void {
  const { quizzes } = useLearnerStores();
  return useAsyncAction("Couldn't start the practice.", async (setup: QuizSetup) => {
    await quizzes.loadSessions(LATEST_SESSION_FILTER);
    router.push(getQuizHref(quizzes.createPractice(setup).id));
  }).runAction;
}
