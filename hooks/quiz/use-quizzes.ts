import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { useLearnerStores } from '@/hooks/use-runtime';
import { useStoreWhileFocused } from '@/hooks/use-store-while-focused';
import { useStoredData } from '@/hooks/use-stored-data';
import type { RecordFilter } from '@/services/storage/record-queries';
import type { Quiz } from '@/shared/quiz/quiz';

const PAGE_SIZE = 40;

/** Returns at least the quizzes that match the memoized `filter`, newest first. */
export function useQuizzes(filter: RecordFilter): { quizzes: Quiz[]; isLoaded: boolean } {
  const store = useLearnerStores().quizzes;
  const isLoaded = useStoredData(useCallback(() => store.loadQuizzes(filter), [store, filter]));
  return { quizzes: useStoreWhileFocused(store).listQuizzes(), isLoaded };
}

/** Reads by page, because each quiz holds the whole text of its questions. */
export function usePastQuizzes(): { quizzes: Quiz[]; isLoaded: boolean; loadNextPage: () => void } {
  const [filter, setFilter] = useState({ type: 'latest' as const, count: PAGE_SIZE });
  const { quizzes, isLoaded } = useQuizzes(filter);

  function loadNextPage(): void {
    if (quizzes.length >= filter.count) setFilter({ ...filter, count: filter.count + PAGE_SIZE });
  }

  return { quizzes: quizzes.slice(0, filter.count), isLoaded, loadNextPage };
}

export function useQuiz(quizId: string): { quiz: Quiz | undefined; isLoaded: boolean } {
  const store = useLearnerStores().quizzes;
  const isLoaded = useStoredData(
    useCallback(() => store.loadQuizzes({ type: 'ids', ids: [quizId] }), [store, quizId]),
  );
  return { quiz: useStore(store).getQuiz(quizId), isLoaded };
}
