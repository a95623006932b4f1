import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { BackButton } from '@/components/ui/back-button';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { RowList } from '@/components/ui/row-list';
import { Screen } from '@/components/ui/screen';
import { useQuizSessions } from '@/hooks/quiz/use-quiz-sessions';

import { QuizSessionRow } from './quiz-session-row';

export function PastQuizzesScreen(): ReactElement {
  const { sessions, isLoaded } = useQuizSessions();
  return (
    <Screen>
      <Header title="Past quizzes" left={<BackButton />} />
      {sessions.length > 0 || !isLoaded ? (
        <RowList items={sessions} renderRow={(session) => <QuizSessionRow session={session} />} />
      ) : (
        <EmptyState title="No quizzes yet" hint="Your scores will be kept here.">
          <Button label="Set up a quiz" onPress={() => router.dismissTo('/quiz')} />
        </EmptyState>
      )}
    </Screen>
  );
}
