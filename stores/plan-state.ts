import { getDailyCardCount } from '@/shared/plan/daily-plan';
import type { PlanContext } from '@/shared/plan/plan-context';

import type { LearnerStores } from './learner-stores';

/** Returns what planning needs, as of now. A screen that must update uses `usePlanContext`. */
export function readPlanState({
  services: { catalog },
  clock,
  progress,
  settings,
  studyDays,
}: LearnerStores): { context: PlanContext; remainingCardCount: number } {
  const today = clock.getToday();
  const context = { catalog, view: progress.getState(), settings: settings.getState(), today };
  const usedCardCount = studyDays.getState().countUsedPlanCards(today);
  return { context, remainingCardCount: getDailyCardCount(context) - usedCardCount };
}
