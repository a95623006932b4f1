import type { ReactElement } from 'react';

import { PassageRow } from '@/components/dictionary/passage-row';
import { ExamMenu } from '@/components/exam/exam-menu';
import { BackButton } from '@/components/ui/back-button';
import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip-group';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { ContentColumn } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/words/search/search-field';
import { useGroupSections } from '@/hooks/words/use-group-sections';

import { GroupList } from './group-list';

export function BrowseScreen(): ReactElement {
  const {
    sections,
    sectionTitles,
    selectedTitle,
    searchText,
    searchInput,
    setSelectedTitle,
    clearFilters,
  } = useGroupSections();

  return (
    <Screen>
      <Header title="Browse" left={<BackButton />} right={<ExamMenu />} />
      <ContentColumn gap="$xs" paddingBottom="$xxs" paddingHorizontal="$lg" paddingTop="$md">
        <SearchField
          input={searchInput}
          label="Search lists, topics and roots"
          placeholder="List, topic or root"
        />
        <ChipGroup
          label="Section"
          options={[null, ...sectionTitles]}
          value={selectedTitle}
          getOptionLabel={(title) => title ?? 'All'}
          isScrollable
          onChange={setSelectedTitle}
        />
      </ContentColumn>
      {sections.length > 0 ? (
        // A new key scrolls the list to the top.
        <GroupList
          key={`${selectedTitle}/${searchText}`}
          sections={sections}
          header={selectedTitle || searchText ? undefined : <PassageRow />}
        />
      ) : (
        <EmptyState
          title="Nothing here matches"
          hint="Try a subject such as “health”, a root such as “bene”, or a meaning such as “time”."
        >
          <Button label="Clear filters" onPress={clearFilters} />
        </EmptyState>
      )}
    </Screen>
  );
}
