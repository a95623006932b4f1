import { useStore } from 'zustand';

import { useCatalog } from '@/hooks/use-catalog';
import { useProgressView } from '@/hooks/use-progress';
import { useLearnerStores } from '@/hooks/use-runtime';
import { useToday } from '@/hooks/use-today';
import type { PlanContext } from '@/shared/plan/plan-context';

export function usePlanContext(): PlanContext {
  const catalog = useCatalog();
  const settings = useStore(useLearnerStores().settings);
  return { catalog, progressView: useProgressView(), settings, today: useToday() };
}
