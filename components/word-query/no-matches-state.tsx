import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useProgressView } from '@/hooks/use-progress';
import { useServices } from '@/hooks/use-runtime';
import { useSetting } from '@/hooks/use-setting';
import { queryWords, type WordFilter, type WordQuery } from '@/shared/words/word-query';

const FILTER_HINTS: Record<WordFilter, string> = {
  all: 'There are no words left here.',
  favorites: 'Tap the heart on a word to keep it here.',
  bookmarked: 'Tap the bookmark on a word to keep it here.',
  mastered: 'Swipe right on a flashcard to mark it mastered.',
  unmastered: "You've mastered every word here.",
  unseen: "You've seen every word here.",
  bonus: 'Unlock bonus words in the Words tab to study them.',
};

interface NoMatchesStateProps {
  query: WordQuery;
  onClearFilters: () => void;
}

export function NoMatchesState({ query, onClearFilters }: NoMatchesStateProps): ReactElement {
  const { catalog } = useServices();
  const view = useProgressView();
  const [, setSelectedExam] = useSetting('selectedExam');

  const searchText = query.searchText.trim();
  const hint = searchText
    ? `No word here starts with “${searchText}”.`
    : FILTER_HINTS[query.filter];
  const hasMatchInOtherExam =
    query.exam !== null &&
    queryWords(catalog, { ...query, exam: null }, view).some((word) => !word.isBonus);

  return (
    <EmptyState title="No words match these filters" hint={hint}>
      <Button label="Clear filters" onPress={onClearFilters} />
      {hasMatchInOtherExam && (
        <Button label="Look in All exams" tone="neutral" onPress={() => setSelectedExam(null)} />
      )}
    </EmptyState>
  );
}
