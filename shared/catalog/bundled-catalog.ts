import { prompts, studyOrders, words } from '@/data';

import { bundledLoaders } from './bundled-loaders';
import { createCatalog, type CatalogData } from './catalog';

// The tests in data/ validate the files against their schemas, so the app does not.
export const bundledCatalogData = { words, studyOrders, prompts } as CatalogData;

export const bundledCatalog = createCatalog(bundledCatalogData, bundledLoaders);
