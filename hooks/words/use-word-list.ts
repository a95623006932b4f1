import { useMemo, useState } from 'react';

import { useCatalog } from '@/hooks/use-catalog';
import { useProgressView } from '@/hooks/use-progress';
import { useSetting } from '@/hooks/use-setting';
import type { Word } from '@/shared/catalog/word-schema';
import { queryWords, type WordQuery } from '@/shared/words/word-query';
import type { WordFilter } from '@/shared/words/word-selection';

import { useOtherExamWords } from './use-other-exam-words';
import { useSearchInput, type SearchInput } from './use-search-input';

interface WordListState {
  query: WordQuery;
  words: readonly Word[];
  otherExamWords: readonly Word[];
  examWordCount: number;
  searchInput: SearchInput;
  setFilter: (filter: WordFilter) => void;
  clearFilters: () => void;
}

export function useWordList(): WordListState {
  const catalog = useCatalog();
  const progressView = useProgressView();
  const [exam] = useSetting('selectedExam');
  const [filter, setFilter] = useState<WordFilter>('all');
  const [searchText, setSearchText] = useState('');
  const searchInput = useSearchInput(searchText, setSearchText);

  const query = useMemo(() => ({ exam, filter, searchText }), [exam, filter, searchText]);
  const words = useMemo(
    () => queryWords(catalog, query, progressView),
    [catalog, query, progressView],
  );
  const otherExamWords = useOtherExamWords({ exam, filter, searchText: '' });

  return {
    query,
    words,
    otherExamWords,
    examWordCount: catalog.listWords(exam).length,
    searchInput,
    setFilter,
    clearFilters() {
      setFilter('all');
      setSearchText('');
      searchInput.setText('');
    },
  };
}
