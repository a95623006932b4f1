import type { ReactElement } from 'react';

import { usePlanOverview } from '@/hooks/plan/use-plan-overview';

import { GoalCard } from './goal-card';
import { PickedWordRows } from './picked-word-rows';
import { PlanCard } from './plan-card';

export function PlanSection(): ReactElement {
  const overview = usePlanOverview();
  return (
    <>
      <PlanCard overview={overview} />
      <GoalCard overview={overview} />
      <PickedWordRows overview={overview} />
    </>
  );
}
