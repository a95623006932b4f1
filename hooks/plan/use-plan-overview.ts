import { useLearnerStores } from '@/hooks/use-runtime';
import { useStoreWhileFocused } from '@/hooks/use-store-while-focused';
import { createPlanOverview, type PlanOverview } from '@/shared/plan/plan-overview';

import { usePlanContext } from './use-plan-context';

/** Reads every started word, so a screen calls it once and passes the result down. */
export function usePlanOverview(): PlanOverview {
  const context = usePlanContext();
  const { listStudyDays, sumPlanMs } = useStoreWhileFocused(useLearnerStores().studyDays);
  return createPlanOverview(context, listStudyDays(), sumPlanMs(context.today));
}
