import { useCatalog } from '@/hooks/use-catalog';
import { MY_WORDS_LIST_ID } from '@/shared/my-words/word-list';

/** Returns the IDs of the words that the list `listId` shows. */
export function useSavedWordIds(listId = MY_WORDS_LIST_ID): ReadonlySet<string> {
  const catalog = useCatalog();
  const entries = catalog.listWordLists().find(({ id }) => id === listId)?.entries ?? [];
  const customWords = listId === MY_WORDS_LIST_ID ? catalog.listCustomWords() : [];
  return new Set([...entries.map(({ word }) => word), ...customWords].map(({ id }) => id));
}
