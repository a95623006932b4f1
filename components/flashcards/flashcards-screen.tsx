import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { ContentColumn } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/words/search/search-field';
import { useActiveDeck } from '@/hooks/flashcards/use-active-deck';

import { DeckOptionsSheet } from './deck-options-sheet';
import { FlashcardDeck } from './flashcard-deck';

export function FlashcardsScreen(): ReactElement {
  const { deck, searchInput, changeOptions, clearFilters } = useActiveDeck();
  const canUndo = useStore(deck, (state) => state.canUndo);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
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
            onPress={deck.undoSwipe}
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
        <ContentColumn paddingHorizontal="$lg" paddingVertical="$sm">
          <SearchField input={searchInput} placeholder="Search cards" autoFocus />
        </ContentColumn>
      )}
      <FlashcardDeck deck={deck} onClearFilters={clearFilters} />
      {areOptionsOpen && (
        <DeckOptionsSheet
          deck={deck}
          onChange={changeOptions}
          onClose={() => setAreOptionsOpen(false)}
        />
      )}
    </Screen>
  );
}
