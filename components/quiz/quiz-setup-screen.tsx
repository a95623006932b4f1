import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function QuizSetupScreen(): ReactElement {
  return (
    <Screen>
      <Header title="Quiz" />
      <EmptyState title="Quizzes need an account" hint="Flashcards work without one." />
    </Screen>
  );
}
