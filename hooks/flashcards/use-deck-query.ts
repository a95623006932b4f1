import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import { useLearnerStores } from '@/hooks/use-runtime';
import { useSetting } from '@/hooks/use-setting';
import { useSearchInput, type SearchInput } from '@/hooks/words/use-search-input';
import type { DeckQuery } from '@/shared/deck/deck';

interface DeckQueryState {
  query: DeckQuery;
  searchInput: SearchInput;
  clearFilters: () => void;
}

/** The controls that select the deck. Refreshes the deck whenever the screen gains focus. */
export function useDeckQuery(): DeckQueryState {
  const { flashcards } = useLearnerStores();
  const query = useStore(flashcards, (state) => state.query);
  const [exam] = useSetting('selectedExam');
  const isFocused = useIsFocused();
  const searchInput = useSearchInput(query.searchText, (searchText) =>
    flashcards.startDeck({ searchText }),
  );

  useLayoutEffect(() => {
    if (isFocused) flashcards.refreshDeck(exam);
  }, [flashcards, exam, isFocused]);

  return {
    query,
    searchInput,
    clearFilters() {
      flashcards.startDeck({ filter: 'all', searchText: '' });
      searchInput.setText('');
    },
  };
}
