import { router } from 'expo-router';

import { getQuizHref } from '@/hooks/navigation';
import { useLearnerStores } from '@/hooks/use-runtime';
import type { QuizSetup } from '@/stores/quiz-store';

export function useStartPractice(): (setup: QuizSetup) => void {
  const { quizzes } = useLearnerStores();
  return (setup) => router.push(getQuizHref(quizzes.createPractice(setup).id));
}
