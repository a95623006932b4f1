import { router } from 'expo-router';

import { getQuizHref } from '@/hooks/navigation';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useLearnerStores } from '@/hooks/use-runtime';
import type { PracticeSetup } from '@/stores/quiz/quiz-store';

export function useStartPractice(): (setup: PracticeSetup) => void {
  const { quizzes } = useLearnerStores();
  return useAsyncAction("Couldn't start the practice.", async (setup: PracticeSetup) => {
    router.push(getQuizHref(await quizzes.createPractice(setup)));
  }).runAction;
}
