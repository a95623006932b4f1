import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PlanForm } from '@/components/plan/plan-form';
import { BackButton } from '@/components/ui/back-button';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { TextButton } from '@/components/ui/text-button';
import { useLearnerStores, useRuntime } from '@/hooks/use-runtime';
import { getPlanSettings } from '@/shared/plan/plan-settings';

export function SetupScreen(): ReactElement {
  const { installation } = useRuntime();
  const { settings } = useLearnerStores();

  function completeOnboarding(): void {
    installation.updateValue({ hasCompletedOnboarding: true });
    router.replace('/');
  }

  /** Saving the defaults makes them the learner's choice, which another device's plan cannot replace. */
  function acceptPlan(): void {
    settings.changeSettings(getPlanSettings(settings.getState()));
    completeOnboarding();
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
        <Button label="Start learning" size="large" onPress={acceptPlan} />
      </Footer>
    </Screen>
  );
}
