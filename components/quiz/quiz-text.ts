import type { ExamSelection } from '@/shared/catalog/exams';
import type { Quiz } from '@/shared/quiz/quiz';
import { MIN_SOURCE_WORD_COUNT } from '@/shared/quiz/quiz-limits';

export const MODE_LABELS: Record<Quiz['mode'], string> = {
  ai: 'AI quiz',
  exam: 'Exam practice',
  drill: 'Word drills',
  timed: 'Timed set',
};

export const TOO_FEW_WORDS_MESSAGE = `Add at least ${MIN_SOURCE_WORD_COUNT} words to this list`;

export const UNOFFICIAL_NOTE = 'These questions were written by an AI model and are unofficial.';

/** Returns `undefined` for an exam that tests vocabulary directly. */
export function getNoVocabularySectionNote(exam: ExamSelection): string | undefined {
  if (exam === null)
    return 'The GMAT and CAT have no vocabulary section, so their questions ask about words in reading.';
  if (exam === 'GMAT' || exam === 'CAT')
    return `The ${exam} has no vocabulary section, so its questions ask about words in reading.`;
  return undefined;
}
