import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';

import { useLearnerStores } from '@/hooks/use-runtime';
import { useSetting } from '@/hooks/use-setting';
import { useSearchInput, type SearchInput } from '@/hooks/words/use-search-input';
import type { DeckOptions } from '@/shared/flashcards/deck';
import { toSearchKey } from '@/shared/words/word-query';
import type { FlashcardStore } from '@/stores/flashcards/flashcard-store';

interface ActiveDeck {
  deck: FlashcardStore;
  searchInput: SearchInput;
  /** The main deck and the search results share their options. */
  changeOptions: (changes: Partial<DeckOptions>) => void;
  /** Ends the search, and clears the filter if the main deck has no card to return to. */
  clearFilters: () => void;
}

/** Returns the search results' deck while there is search text, and otherwise the main deck. */
export function useActiveDeck(): ActiveDeck {
  const { flashcards, searchFlashcards } = useLearnerStores();
  const [exam] = useSetting('selectedExam');
  const isFocused = useIsFocused();
  const [searchText, setSearchText] = useState('');
  const isSearching = toSearchKey(searchText) !== '';

  const searchInput = useSearchInput(searchText, (text) => {
    if (toSearchKey(text) !== '')
      searchFlashcards.startDeck({ ...flashcards.getState().query, searchText: text });
    setSearchText(text);
  });

  useLayoutEffect(() => {
    if (!isFocused) return;
    if (isSearching)
      searchFlashcards.refreshDeck({ ...flashcards.getState().query, exam, searchText });
    else flashcards.refreshDeck({ exam });
  }, [flashcards, searchFlashcards, exam, isFocused, isSearching, searchText]);

  return {
    deck: isSearching ? searchFlashcards : flashcards,
    searchInput,
    changeOptions(changes) {
      flashcards.startDeck(changes);
      if (isSearching) searchFlashcards.startDeck(changes);
    },
    clearFilters() {
      setSearchText('');
      searchInput.setText('');
      flashcards.refreshDeck({ exam });
      if (flashcards.getState().wordIds.length === 0) flashcards.startDeck({ filter: 'all' });
    },
  };
}
