import { useProgressView } from '@/hooks/use-progress';
import { useServices } from '@/hooks/use-runtime';
import type { Word } from '@/shared/catalog/word-schema';
import { listOtherExamWords } from '@/shared/words/other-exams';
import type { WordQuery } from '@/shared/words/word-query';

export function useOtherExamWords(query: WordQuery): Word[] {
  const { catalog } = useServices();
  const view = useProgressView();
  return listOtherExamWords(catalog, query, view);
}
