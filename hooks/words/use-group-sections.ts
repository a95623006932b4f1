import { useState } from 'react';

import { useCatalog } from '@/hooks/use-catalog';
import { listGroupSections, type GroupSection } from '@/shared/words/group-sections';

import { useSearchInput, type SearchInput } from './use-search-input';

interface GroupSectionsState {
  /** The selected section, or all of them, without those that the search leaves empty. */
  sections: GroupSection[];
  sectionTitles: string[];
  /** `null` selects every section. */
  selectedTitle: string | null;
  searchText: string;
  searchInput: SearchInput;
  setSelectedTitle: (title: string | null) => void;
  clearFilters: () => void;
}

export function useGroupSections(): GroupSectionsState {
  const catalog = useCatalog();
  const [selectedTitle, setSelectedTitle] = useState<string | null>(null);
  const [searchText, setSearchText] = useState('');
  const searchInput = useSearchInput(searchText, setSearchText);
  const allSections = listGroupSections(catalog, searchText);

  return {
    sections: allSections
      .filter(({ title }) => selectedTitle === null || title === selectedTitle)
      .filter(({ groups }) => groups.length > 0),
    sectionTitles: allSections.map(({ title }) => title),
    selectedTitle,
    searchText,
    searchInput,
    setSelectedTitle,
    clearFilters() {
      setSelectedTitle(null);
      setSearchText('');
      searchInput.setText('');
    },
  };
}
