import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PlanForm } from '@/components/plan/plan-form';
import { BackButton } from '@/components/ui/back-button';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { TextButton } from '@/components/ui/text-button';
import { useRuntime } from '@/hooks/use-runtime';

export function SetupScreen(): ReactElement {
  const { installation } = useRuntime();

  function completeOnboarding(): void {
    installation.updateValue({ hasCompletedOnboarding: true });
    router.replace('/');
  }

  return (
    <Screen>
      <Header
        title="Your plan"
        left={<BackButton />}
        right={<TextButton label="Skip" onPress={completeOnboarding} />}
      />
      <PlanForm />
      <Footer>
        <Button label="Start learning" size="large" onPress={completeOnboarding} />
      </Footer>
    </Screen>
  );
}
