import type { ReactElement } from 'react';

import { ChipGroup } from '@/components/ui/chip-group';
import { WORD_FILTERS, type WordFilter } from '@/shared/words/word-selection';

export const FILTER_LABELS: Record<WordFilter, string> = {
  all: 'All',
  favorites: 'Favorites',
  bookmarked: 'Bookmarked',
  mastered: 'Mastered',
  unmastered: 'Unmastered',
  unseen: 'Unseen',
  bonus: 'Bonus',
};

interface FilterChipsProps {
  value: WordFilter;
  onChange: (filter: WordFilter) => void;
  isScrollable?: boolean;
  maxColumnCount?: number;
}

export function FilterChips(props: FilterChipsProps): ReactElement {
  return (
    <ChipGroup
      label="Filter"
      options={WORD_FILTERS}
      getOptionLabel={(filter) => FILTER_LABELS[filter]}
      {...props}
    />
  );
}
