import { bundledCatalog, bundledCatalogData } from '@/shared/catalog/bundled-catalog';
import { bundledLoaders } from '@/shared/catalog/bundled-loaders';
import { createCatalog, type Catalog } from '@/shared/catalog/catalog';
import type { Word } from '@/shared/catalog/word-schema';

export const GRE_STUDY_ORDER = bundledCatalog.listStudyOrder('GRE');

export function findTestWord(predicate: (word: Word) => boolean): Word {
  const word = bundledCatalog.listWords(null).find(predicate);
  if (!word) throw new Error(`No catalog word matches ${predicate.toString()}`);
  return word;
}

export function getTestWord(wordId: string): Word {
  return findTestWord((word) => word.id === wordId);
}

/** Returns the word at `index` of the GRE study order, which is also the default deck. */
export function getGreWord(index: number): Word {
  return findTestWord((word) => word === GRE_STUDY_ORDER[index]);
}

/** Creates a catalog of only `words`, in the bundled study orders. */
export function createTestCatalog(words: readonly Word[]): Catalog {
  const sortedWords = [...words].sort((left, right) => (left.id < right.id ? -1 : 1));
  return createCatalog({ ...bundledCatalogData, words: sortedWords }, bundledLoaders);
}
