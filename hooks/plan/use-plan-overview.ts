import { useLearnerStores } from '@/hooks/use-runtime';
import { useStoreWhileFocused } from '@/hooks/use-store-while-focused';
import { useToday } from '@/hooks/use-today';
import type { PlanOverview } from '@/shared/plan/plan-overview';

export function usePlanOverview(): PlanOverview {
  return useStoreWhileFocused(useLearnerStores().planOverview).getOverview(useToday());
}
