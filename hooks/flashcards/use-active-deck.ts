import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';

import { useLearnerStores } from '@/hooks/use-runtime';
import { useSetting } from '@/hooks/use-setting';
import { useSearchInput, type SearchInput } from '@/hooks/words/use-search-input';
import type { FlashcardStore } from '@/stores/flashcard-store';

interface ActiveDeck {
  deck: FlashcardStore;
  searchInput: SearchInput;
  clearFilters: () => void;
}

/** Returns the search results' deck while there is search text, and otherwise the main deck. */
export function useActiveDeck(): ActiveDeck {
  const { flashcards, searchFlashcards } = useLearnerStores();
  const [exam] = useSetting('selectedExam');
  const isFocused = useIsFocused();
  const [searchText, setSearchText] = useState('');
  const deck = searchText === '' ? flashcards : searchFlashcards;

  const searchInput = useSearchInput(searchText, (text) => {
    if (text !== '') searchFlashcards.startDeck({ ...deck.getState().query, searchText: text });
    setSearchText(text);
  });

  useLayoutEffect(() => {
    if (isFocused) deck.refreshDeck(exam);
  }, [deck, exam, isFocused]);

  return {
    deck,
    searchInput,
    clearFilters() {
      setSearchText('');
      searchInput.setText('');
      if (flashcards.getState().query.filter !== 'all') flashcards.startDeck({ filter: 'all' });
    },
  };
}
