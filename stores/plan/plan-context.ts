import type { PlanContext } from '@/shared/plan/plan-context';
import type { LearnerStores } from '@/stores/learner-stores';

/** Returns what planning needs, as of now. A screen that must update uses `usePlanContext`. */
export function readPlanContext({ words, progress, settings, clock }: LearnerStores): PlanContext {
  return {
    catalog: words.getState(),
    progressView: progress.getState(),
    settings: settings.getState(),
    today: clock.getToday(),
  };
}
