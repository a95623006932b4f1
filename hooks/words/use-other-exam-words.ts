import { useCatalog } from '@/hooks/use-catalog';
import { useProgressView } from '@/hooks/use-progress';
import type { Word } from '@/shared/catalog/word-schema';
import { listOtherExamWords } from '@/shared/words/other-exams';
import type { WordQuery } from '@/shared/words/word-query';

export function useOtherExamWords(query: WordQuery): Word[] {
  const catalog = useCatalog();
  const progressView = useProgressView();
  return listOtherExamWords(catalog, query, progressView);
}
