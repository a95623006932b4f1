import type { ReactElement } from 'react';

import { BackButton } from '@/components/ui/back-button';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

import { PlanForm } from './plan-form';

export function PlanScreen(): ReactElement {
  return (
    <Screen>
      <Header title="Study plan" left={<BackButton />} />
      <PlanForm />
    </Screen>
  );
}
