import { memoize } from 'es-toolkit/function/memoize';

import type { ExamSelection } from '@/shared/catalog/exams';

import type { Question } from './question';
import { listBankQuestions } from './question-bank';
import { listExamFormats } from './question-formats';

const indexQuestions = memoize((exam: ExamSelection) => {
  const questionsByWordId = new Map<string, Question[]>();
  for (const question of listExamFormats(exam).flatMap(listBankQuestions)) {
    for (const wordId of question.wordIds)
      questionsByWordId.set(wordId, [...(questionsByWordId.get(wordId) ?? []), question]);
  }
  return questionsByWordId;
});

/** Returns the bank questions of `exam` that test the word. */
export function listWordQuestions(exam: ExamSelection, wordId: string): readonly Question[] {
  return indexQuestions(exam).get(wordId) ?? [];
}
