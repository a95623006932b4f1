import { useState } from 'react';

import { useProgressView } from '@/hooks/use-progress';
import { useSetting } from '@/hooks/use-setting';
import type { ExamSelection } from '@/shared/catalog/exams';
import type { Word } from '@/shared/catalog/word-schema';
import { countProgress, type ProgressCounts } from '@/shared/progress/progress-counts';
import { getGroupExam, listGroupWords, type WordGroup } from '@/shared/words/word-group';

export interface GroupWords {
  exam: ExamSelection;
  /** The learner's exam and all exams, or empty if both have the same words. */
  examOptions: ExamSelection[];
  words: readonly Word[];
  counts: ProgressCounts;
  setExam: (exam: ExamSelection) => void;
}

export function useGroupWords(group: WordGroup): GroupWords {
  const progressView = useProgressView();
  const [selectedExam] = useSetting('selectedExam');
  const [includesAllExams, setIncludesAllExams] = useState(false);

  const groupExam = getGroupExam(group, selectedExam);
  const hasOtherWords = listGroupWords(group, groupExam).length < group.words.length;
  const exam = includesAllExams ? null : groupExam;
  const words = listGroupWords(group, exam);

  return {
    exam,
    examOptions: hasOtherWords ? [groupExam, null] : [],
    words,
    counts: countProgress(words, progressView),
    setExam: (newExam) => setIncludesAllExams(newExam === null),
  };
}
