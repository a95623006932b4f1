import { useState } from 'react';

import { useProgressView } from '@/hooks/use-progress';
import { useServices } from '@/hooks/use-runtime';
import { useSetting, useSettingOverride } from '@/hooks/use-setting';
import { useOtherExamWords } from '@/hooks/words/use-other-exam-words';
import type { Word } from '@/shared/catalog/word-schema';
import type { QuizSource } from '@/shared/quiz/quiz-session';
import { listSourceWords } from '@/shared/quiz/quiz-words';
import type { QuizSetup } from '@/stores/quiz-store';

interface QuizSetupForm {
  setup: QuizSetup;
  sourceWordCount: number;
  otherExamWords: readonly Word[];
  setSource: (source: QuizSource) => void;
  setQuestionCount: (questionCount: number) => void;
}

export function useQuizSetup(): QuizSetupForm {
  const { catalog } = useServices();
  const view = useProgressView();
  const [exam] = useSetting('selectedExam');
  const [source, setSource] = useState<QuizSource>('all');
  const [questionCount, setQuestionCount] = useSettingOverride('defaultQuizCount');
  const sourceWordCount = listSourceWords(catalog, view, { exam, source }).length;
  const otherExamWords = useOtherExamWords({ exam, filter: source, searchText: '' });

  return {
    setup: { exam, source, questionCount },
    sourceWordCount,
    otherExamWords,
    setSource,
    setQuestionCount,
  };
}
