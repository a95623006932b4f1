import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { BackButton } from '@/components/ui/back-button';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { RowList } from '@/components/ui/row-list';
import { Screen } from '@/components/ui/screen';
import { usePastQuizzes } from '@/hooks/quiz/use-quizzes';

import { QuizRow } from './quiz-row';

export function PastQuizzesScreen(): ReactElement {
  const { quizzes, isLoaded, loadNextPage } = usePastQuizzes();
  return (
    <Screen>
      <Header title="Past quizzes" left={<BackButton />} />
      {quizzes.length > 0 || !isLoaded ? (
        <RowList
          items={quizzes}
          renderRow={(quiz) => <QuizRow quiz={quiz} />}
          onEndReached={loadNextPage}
        />
      ) : (
        <EmptyState title="No quizzes yet" hint="Your scores will be kept here.">
          <Button label="Set up a quiz" onPress={() => router.dismissTo('/quiz')} />
        </EmptyState>
      )}
    </Screen>
  );
}
