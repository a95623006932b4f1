import { useLayoutEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { getExamLabel } from '@/components/exam/exam-labels';
import { CardStack } from '@/components/flashcards/cards/card-stack';
import { FILTER_LABELS } from '@/components/words/search/filter-chips';
import { NoMatchesState } from '@/components/words/search/no-matches-state';
import { useCatalog } from '@/hooks/use-catalog';
import type { FlashcardStore } from '@/stores/flashcards/flashcard-store';

import { DeckSummary } from './deck-summary';

const SWIPE_LABELS = { left: 'Still learning', right: 'Mastered' };

interface FlashcardDeckProps {
  deck: FlashcardStore;
  /** Replaces the exam's name above the card. */
  title?: string;
  onClearFilters: () => void;
}

/** The current card, the summary after the last card, or the empty state. */
export function FlashcardDeck({ deck, title, onClearFilters }: FlashcardDeckProps): ReactElement {
  const catalog = useCatalog();
  const { id, query, wordIds, cardIndex, masteredCount } = useStore(deck);
  const word = catalog.getWord(wordIds[cardIndex] ?? '');
  const isWordDeleted = !word && cardIndex < wordIds.length;

  // A sync can delete a custom word while the deck is open.
  useLayoutEffect(() => {
    if (isWordDeleted) deck.refreshDeck({});
  }, [deck, isWordDeleted]);

  if (wordIds.length === 0) return <NoMatchesState query={query} onClearFilters={onClearFilters} />;
  if (!word) {
    return (
      <DeckSummary
        cardCount={wordIds.length}
        masteredCount={masteredCount}
        onRepeatUnmastered={deck.repeatUnmastered}
        onRestart={deck.restartDeck}
      />
    );
  }
  return (
    <CardStack
      key={id}
      word={word}
      cardIndex={cardIndex}
      cardCount={wordIds.length}
      caption={`${title ?? getExamLabel(query.exam)} · ${FILTER_LABELS[query.filter]}`}
      labels={SWIPE_LABELS}
      onAnswer={deck.swipeCard}
    />
  );
}
