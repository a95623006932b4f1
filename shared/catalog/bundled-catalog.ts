import { frequencyBands, prompts, studyOrders, words } from '@/data';

import { createCatalog, type CatalogData } from './catalog';

// data/catalog.test.ts validates the files against their schemas, so launch does not.
export const bundledCatalog = createCatalog({
  words,
  studyOrders,
  prompts,
  frequencyBands,
} as CatalogData);
