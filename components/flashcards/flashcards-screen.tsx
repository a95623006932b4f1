import { useState, type ReactElement } from 'react';

import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { ContentColumn } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/words/search/search-field';
import { useActiveDeck } from '@/hooks/flashcards/use-active-deck';

import { DeckOptionsButton } from './deck-options-button';
import { FlashcardDeck } from './flashcard-deck';
import { UndoSwipeButton } from './undo-swipe-button';

export function FlashcardsScreen(): ReactElement {
  const { deck, searchInput, changeOptions, clearFilters } = useActiveDeck();
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function toggleSearch(): void {
    if (isSearchOpen) searchInput.setText('');
    setIsSearchOpen(!isSearchOpen);
  }

  return (
    <Screen>
      <Header
        title="Flashcards"
        left={<UndoSwipeButton deck={deck} />}
        right={
          <>
            <IconButton
              label={isSearchOpen ? 'Close search' : 'Search'}
              icon={isSearchOpen ? 'close' : 'search'}
              onPress={toggleSearch}
            />
            <DeckOptionsButton deck={deck} onChange={changeOptions} />
          </>
        }
      />
      {isSearchOpen && (
        <ContentColumn paddingHorizontal="$lg" paddingVertical="$sm">
          <SearchField input={searchInput} placeholder="Search cards" autoFocus />
        </ContentColumn>
      )}
      <FlashcardDeck deck={deck} onClearFilters={clearFilters} />
    </Screen>
  );
}
