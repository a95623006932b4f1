import type { ExamCode, ExamSelection } from '@/shared/catalog/exams';

/** The formats of the question bank, and the exam of each. */
export const EXAMS_BY_FORMAT = {
  'gre-text-completion': 'GRE',
  'gre-sentence-equivalence': 'GRE',
  'sat-words-in-context': 'SAT',
  'toefl-complete-the-words': 'TOEFL',
  'toefl-vocabulary': 'TOEFL',
  'ielts-paraphrase': 'IELTS',
  'ielts-collocation': 'IELTS',
  'gmat-reading': 'GMAT',
  'cat-reading': 'CAT',
} as const satisfies Record<string, ExamCode>;
export type ExamFormat = keyof typeof EXAMS_BY_FORMAT;
export const EXAM_FORMATS = Object.keys(EXAMS_BY_FORMAT) as ExamFormat[];

export function listExamFormats(exam: ExamSelection): ExamFormat[] {
  return EXAM_FORMATS.filter((format) => exam === null || EXAMS_BY_FORMAT[format] === exam);
}

/** The formats that are generated from a word's entry. */
export const DRILL_FORMATS = ['meaning', 'blank', 'synonym', 'typing', 'dictation'] as const;
export type DrillFormat = (typeof DRILL_FORMATS)[number];

/** `multiple-choice` is a question of an AI quiz, or of a practice that version 1.0 stored. */
export const QUESTION_FORMATS = [...EXAM_FORMATS, ...DRILL_FORMATS, 'multiple-choice' as const];
export type QuestionFormat = (typeof QUESTION_FORMATS)[number];
