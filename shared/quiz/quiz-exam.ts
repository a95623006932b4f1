import { EXAM_CODES, type ExamCode, type ExamSelection } from '@/shared/catalog/exams';
import type { Word } from '@/shared/catalog/word-schema';

/**
 * Returns the exam in whose style to ask `words`: `selectedExam`, unless it lacks one of them.
 * The selection can change between a failed generation and its retry.
 */
export function findQuizExam(
  words: readonly Pick<Word, 'exams'>[],
  selectedExam: ExamSelection,
): ExamSelection {
  if (selectedExam === null) return null;
  const hasEveryWord = (exam: ExamCode): boolean =>
    words.every(({ exams }) => exams.includes(exam));
  return [selectedExam, ...EXAM_CODES].find(hasEveryWord) ?? null;
}
