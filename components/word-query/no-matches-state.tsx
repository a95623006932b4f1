import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/layout';
import { WordRow } from '@/components/word-list/word-row';
import { useOtherExamWords } from '@/hooks/words/use-other-exam-words';
import { toSearchKey, type WordQuery } from '@/shared/words/word-query';
import type { WordFilter } from '@/shared/words/word-selection';

import { OtherExamsNote } from './other-exams-note';

const MAX_ROW_COUNT = 10;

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
  const isSearching = toSearchKey(query.searchText) !== '';
  const otherExamWords = useOtherExamWords(isSearching ? { ...query, filter: 'all' } : query);
  const hasOtherExamWords = otherExamWords.length > 0;
  const hint = isSearching
    ? `No word here starts with “${query.searchText}”.`
    : FILTER_HINTS[query.filter];
  return (
    <EmptyState title="No words match these filters" hint={hint} isCompact={hasOtherExamWords}>
      {hasOtherExamWords && (
        <Column gap="$sm">
          <OtherExamsNote words={otherExamWords} />
          <Column gap="$sm">
            {otherExamWords.slice(0, MAX_ROW_COUNT).map((word) => (
              <WordRow key={word.id} word={word} />
            ))}
          </Column>
        </Column>
      )}
      <Button label="Clear filters" onPress={onClearFilters} />
    </EmptyState>
  );
}
