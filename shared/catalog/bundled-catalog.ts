import { frequencyBands, prompts, studyOrders, words } from '@/data';
import { detailFiles, loadRootFile, loadTopicFile, translationFiles } from '@/data/lazy-files';

import { createCatalog, type CatalogData } from './catalog';

// The tests in data/ validate the files against their schemas, so the app does not.
export const bundledCatalogData = {
  words,
  studyOrders,
  prompts,
  frequencyBands,
  listDetails: (letter) => detailFiles[letter]?.() ?? [],
  getTranslations: (language) => translationFiles[language](),
  listRoots: loadRootFile,
  listTopics: loadTopicFile,
} as CatalogData;

export const bundledCatalog = createCatalog(bundledCatalogData);
