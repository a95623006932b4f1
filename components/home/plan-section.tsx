import type { ReactElement } from 'react';

import { usePlanOverview } from '@/hooks/plan/use-plan-overview';

import { GoalCard } from './goal-card';
import { PickedWordRows } from './picked-word-rows';
import { PlanCard } from './plan-card';
import { TimedSetRow } from './timed-set-row';

const TIMED_SET_DAY_COUNT = 7;

export function PlanSection(): ReactElement {
  const overview = usePlanOverview();
  const isLastWeek = overview.daysLeft !== null && overview.daysLeft <= TIMED_SET_DAY_COUNT;
  return (
    <>
      <PlanCard overview={overview} />
      {isLastWeek && <TimedSetRow today={overview.today} />}
      <GoalCard overview={overview} />
      <PickedWordRows overview={overview} />
    </>
  );
}
