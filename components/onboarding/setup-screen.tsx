import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ExamList } from '@/components/exam/exam-list';
import { BackButton } from '@/components/ui/back-button';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { Column } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useRuntime } from '@/hooks/use-runtime';

export function SetupScreen(): ReactElement {
  const { installation } = useRuntime();

  function completeOnboarding(): void {
    installation.updateValue({ hasCompletedOnboarding: true });
    router.replace('/');
  }

  return (
    <Screen>
      <Header title="Your exam" left={<BackButton />} />
      <ScrollContent>
        <ExamList />
      </ScrollContent>
      <Column padding="$lg">
        <Button label="Start learning" size="large" onPress={completeOnboarding} />
      </Column>
    </Screen>
  );
}
