import type { ReactElement } from 'react';

import { Section } from '@/components/ui/section';
import { useQuizzes } from '@/hooks/quiz/use-quizzes';
import { LATEST_SESSION_FILTER } from '@/stores/quiz/quiz-store';

import { QuizRow } from './quiz-row';

/** Offers the latest quiz if it is not completed. */
export function UnfinishedQuiz(): ReactElement | null {
  const [latestQuiz] = useQuizzes(LATEST_SESSION_FILTER).quizzes;
  if (!latestQuiz || latestQuiz.status === 'completed') return null;
  return (
    <Section title="Pick up where you left off">
      <QuizRow quiz={latestQuiz} />
    </Section>
  );
}
