import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Column } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/word-query/search-field';
import { useDeckQuery } from '@/hooks/flashcards/use-deck-query';
import { useLearnerStores } from '@/hooks/use-runtime';

import { DeckOptionsSheet } from './deck-options-sheet';
import { FlashcardDeck } from './flashcard-deck';

export function FlashcardsScreen(): ReactElement {
  const { flashcards } = useLearnerStores();
  const canUndo = useStore(flashcards, (state) => state.canUndo);
  const { query, searchInput, clearFilters } = useDeckQuery();
  const [isSearchOpen, setIsSearchOpen] = useState(query.searchText !== '');
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);

  function toggleSearch(): void {
    if (isSearchOpen) searchInput.setText('');
    setIsSearchOpen(!isSearchOpen);
  }

  return (
    <Screen>
      <Header
        title="Flashcards"
        left={
          <IconButton
            label="Undo"
            icon="arrow-undo"
            isDisabled={!canUndo}
            onPress={flashcards.undoSwipe}
          />
        }
        right={
          <>
            <IconButton
              label={isSearchOpen ? 'Close search' : 'Search'}
              icon={isSearchOpen ? 'close' : 'search'}
              onPress={toggleSearch}
            />
            <IconButton
              label="Deck options"
              icon="options-outline"
              onPress={() => setAreOptionsOpen(true)}
            />
          </>
        }
      />
      {isSearchOpen && (
        <Column paddingHorizontal="$lg" paddingVertical="$sm">
          <SearchField
            input={searchInput}
            placeholder="Search cards"
            autoFocus={query.searchText === ''}
          />
        </Column>
      )}
      <FlashcardDeck onClearFilters={clearFilters} />
      {areOptionsOpen && (
        <DeckOptionsSheet
          query={query}
          onChange={flashcards.startDeck}
          onClose={() => setAreOptionsOpen(false)}
        />
      )}
    </Screen>
  );
}
