import type { Catalog } from '@/shared/catalog/catalog';
import type { Word } from '@/shared/catalog/word-schema';
import type { ProgressView } from '@/shared/progress/progress-view';

import { queryWords, toSearchKey, type WordQuery } from './word-query';
import type { WordFilter } from './word-selection';

const MARK_FILTERS: readonly WordFilter[] = ['favorites', 'bookmarked', 'mastered'];

/** Returns the searched or marked words that only `query.exam` excludes, from A to Z. */
export function listOtherExamWords(
  catalog: Catalog,
  query: WordQuery,
  progressView: ProgressView,
): Word[] {
  const { exam, filter, searchText } = query;
  const isSelective = MARK_FILTERS.includes(filter) || toSearchKey(searchText) !== '';
  if (exam === null || !isSelective) return [];
  return queryWords(catalog, { ...query, exam: null }, progressView).filter(
    (word) => !word.exams.includes(exam),
  );
}
