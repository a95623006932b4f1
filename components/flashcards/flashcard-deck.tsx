import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { CardStack } from '@/components/deck/card-stack';
import { getExamLabel } from '@/components/exam/exam-labels';
import { FILTER_LABELS } from '@/components/word-query/filter-chips';
import { NoMatchesState } from '@/components/word-query/no-matches-state';
import { useLearnerStores, useServices } from '@/hooks/use-runtime';

import { DeckSummary } from './deck-summary';

const SWIPE_LABELS = { left: 'Still learning', right: 'Mastered' };

/** The current card, the summary after the last card, or the empty state. */
export function FlashcardDeck({ onClearFilters }: { onClearFilters: () => void }): ReactElement {
  const { catalog } = useServices();
  const { flashcards } = useLearnerStores();
  const { id, query, wordIds, cardIndex, masteredCount } = useStore(flashcards);
  const word = catalog.getWord(wordIds[cardIndex] ?? '');

  if (wordIds.length === 0) return <NoMatchesState query={query} onClearFilters={onClearFilters} />;
  if (!word) {
    return (
      <DeckSummary
        cardCount={wordIds.length}
        masteredCount={masteredCount}
        onRepeatUnmastered={flashcards.repeatUnmastered}
        onRestart={() => flashcards.startDeck({})}
      />
    );
  }
  return (
    <CardStack
      key={id}
      word={word}
      cardIndex={cardIndex}
      cardCount={wordIds.length}
      caption={`${getExamLabel(query.exam)} · ${FILTER_LABELS[query.filter]}`}
      labels={SWIPE_LABELS}
      onAnswer={flashcards.swipeCard}
    />
  );
}
