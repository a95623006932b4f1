import { use } from 'react';

import { RuntimeContext } from '@/contexts/runtime-context';
import type { Services } from '@/services/services';
import type { AppRuntime } from '@/stores/app-runtime';
import type { LearnerStores } from '@/stores/learner-stores';

export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useLearnerStores(): LearnerStores {
  return useRuntime().learner;
}
