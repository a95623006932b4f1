import type { ReactElement } from 'react';

import { LookUpRow } from '@/components/dictionary/look-up-row';
import { ExamMenu } from '@/components/exam/exam-menu';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { ContentColumn } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { BrowseRow } from '@/components/words/groups/browse-row';
import { FilterChips } from '@/components/words/search/filter-chips';
import { NoMatchesState } from '@/components/words/search/no-matches-state';
import { OtherExamsNote } from '@/components/words/search/other-exams-note';
import { SearchField } from '@/components/words/search/search-field';
import { openAddWord } from '@/hooks/navigation';
import { useWordList } from '@/hooks/words/use-word-list';
import { toWordId } from '@/shared/catalog/word-id';
import { getSortKey } from '@/shared/catalog/word-schema';
import { formatCount } from '@/shared/text/format-count';

import { WordList } from './word-list';

export function WordListScreen(): ReactElement {
  const { query, words, otherExamWords, examWordCount, searchInput, setFilter, clearFilters } =
    useWordList();
  const isFiltered = query.filter !== 'all' || query.searchText !== '';
  const termId = toWordId(query.searchText);
  const isTermUnlisted = termId !== '' && !words.some((word) => getSortKey(word) === termId);

  return (
    <Screen>
      <Header
        title="Words"
        left={<IconButton label="Add a word" icon="add" onPress={() => openAddWord()} />}
        right={<ExamMenu />}
      />
      <ContentColumn gap="$xs" paddingBottom="$xxs" paddingHorizontal="$lg" paddingTop="$md">
        <SearchField
          input={searchInput}
          placeholder={`Search ${formatCount(examWordCount, 'word')}`}
        />
        <FilterChips value={query.filter} isScrollable onChange={setFilter} />
        {words.length > 0 && <OtherExamsNote words={otherExamWords} />}
      </ContentColumn>
      {words.length > 0 ? (
        <WordList
          query={query}
          words={words}
          header={isFiltered ? null : <BrowseRow />}
          footer={isTermUnlisted ? <LookUpRow term={query.searchText.trim()} /> : null}
        />
      ) : (
        <NoMatchesState query={query} onClearFilters={clearFilters} />
      )}
    </Screen>
  );
}
