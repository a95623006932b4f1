import { useStore } from 'zustand';

import type { Catalog } from '@/shared/catalog/catalog';

import { useLearnerStores } from './use-runtime';

/** Returns the catalog with the learner's own words and lists. */
export function useCatalog(): Catalog {
  return useStore(useLearnerStores().words);
}
