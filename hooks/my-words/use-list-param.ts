import { useLocalSearchParams } from 'expo-router';

import { useCatalog } from '@/hooks/use-catalog';
import type { WordList } from '@/shared/my-words/word-list';

/** Returns the list whose ID is the route parameter `paramName`. */
export function useListParam(paramName: string): WordList | undefined {
  const listId = useLocalSearchParams<Record<string, string>>()[paramName];
  return useCatalog()
    .listWordLists()
    .find((list) => list.id === listId);
}
