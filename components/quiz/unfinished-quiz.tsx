import type { ReactElement } from 'react';

import { Section } from '@/components/ui/section';
import { useQuizSessions } from '@/hooks/quiz/use-quiz-sessions';
import { LATEST_SESSION_FILTER } from '@/stores/quiz-store';

import { QuizSessionRow } from './quiz-session-row';

/** Offers the latest quiz if it is not completed. */
export function UnfinishedQuiz(): ReactElement | null {
  const [latestSession] = useQuizSessions(LATEST_SESSION_FILTER).sessions;
  if (!latestSession || latestSession.status === 'completed') return null;
  return (
    <Section title="Pick up where you left off">
      <QuizSessionRow session={latestSession} />
    </Section>
  );
}
