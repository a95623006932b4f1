import { use } from 'react';
import { useStore } from 'zustand';

import { RuntimeContext } from '@/contexts/runtime-context';
import type { Services } from '@/services/services';
import type { Account } from '@/stores/account/account';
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
  return useStore(useRuntime().session, (state) => state.learner);
}

/** Returns `null` for a guest. */
export function useAccount(): Account | null {
  return useStore(useRuntime().session, (state) => state.account);
}
