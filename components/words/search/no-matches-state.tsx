import type { ReactElement } from 'react';

import { SearchSuggestion } from '@/components/dictionary/search-suggestion';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Column, Row } from '@/components/ui/layout';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { WordRow } from '@/components/words/list/word-row';
import { useOtherExamWords } from '@/hooks/words/use-other-exam-words';
import { toSearchKey, type WordQuery } from '@/shared/words/word-query';
import type { WordFilter } from '@/shared/words/word-selection';

import { OtherExamsNote } from './other-exams-note';

const TITLE = 'No words match these filters';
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
  const listedWords = otherExamWords.slice(0, MAX_ROW_COUNT);
  const hasOtherExamWords = otherExamWords.length > 0;
  const otherExamRows = hasOtherExamWords && (
    <Column gap="$sm">
      <OtherExamsNote words={otherExamWords} />
      {listedWords.map((word) => (
        <WordRow key={word.id} word={word} />
      ))}
    </Column>
  );

  if (!isSearching) {
    return (
      <EmptyState title={TITLE} hint={FILTER_HINTS[query.filter]} isCompact={hasOtherExamWords}>
        {otherExamRows}
        <Button label="Clear filters" onPress={onClearFilters} />
      </EmptyState>
    );
  }

  return (
    <ScrollContent>
      <Row flexWrap="wrap" justifyContent="space-between" rowGap={0}>
        <Text variant="label" role="heading" flexShrink={1}>
          {TITLE}
        </Text>
        <TextButton label="Clear filters" onPress={onClearFilters} />
      </Row>
      {otherExamRows}
      <SearchSuggestion term={query.searchText.trim()} listedWords={listedWords} />
    </ScrollContent>
  );
}
