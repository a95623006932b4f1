import { useState } from 'react';

import { useCatalog } from '@/hooks/use-catalog';
import { useProgressView } from '@/hooks/use-progress';
import { useSettingOverride } from '@/hooks/use-setting';
import { useOtherExamWords } from '@/hooks/words/use-other-exam-words';
import type { Word } from '@/shared/catalog/word-schema';
import type { QuizSource } from '@/shared/quiz/quiz-session';
import { listSourceWords } from '@/shared/quiz/quiz-words';
import type { WordSelection } from '@/shared/words/word-selection';
import type { QuizSetup } from '@/stores/quiz/quiz-store';

interface QuizSetupState {
  setup: QuizSetup;
  sourceWordCount: number;
  otherExamWords: readonly Word[];
  setFilter: (filter: QuizSource) => void;
  setQuestionCount: (questionCount: number) => void;
}

export function useQuizSetup({ exam, group }: Omit<WordSelection, 'filter'>): QuizSetupState {
  const catalog = useCatalog();
  const progressView = useProgressView();
  const [filter, setFilter] = useState<QuizSource>('all');
  const [questionCount, setQuestionCount] = useSettingOverride('defaultQuizCount');
  const selection = { exam, filter, group };
  const sourceWordCount = listSourceWords(catalog, progressView, selection).length;
  const otherExamWords = useOtherExamWords({ ...selection, searchText: '' });

  return {
    setup: { ...selection, questionCount },
    sourceWordCount,
    otherExamWords,
    setFilter,
    setQuestionCount,
  };
}
