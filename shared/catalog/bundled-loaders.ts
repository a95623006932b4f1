import { detailFiles, loadRootFile, loadTopicFile, translationFiles } from '@/data/lazy-files';

import type { CatalogLoaders } from './catalog';

export const bundledLoaders = {
  listDetails: (letter): unknown => detailFiles[letter]?.() ?? [],
  getTranslations: (language) => translationFiles[language](),
  listRoots: loadRootFile,
  listTopics: loadTopicFile,
} as CatalogLoaders;
