import { EXAM_CODES, type ExamCode, type ExamSelection } from '@/shared/catalog/exams';

export const EXAM_SELECTIONS: ExamSelection[] = [...EXAM_CODES, null];

const EXAM_DESCRIPTIONS: Record<ExamCode, string> = {
  GRE: 'Graduate school admission',
  TOEFL: 'Academic English',
  IELTS: 'English for study, work and migration',
  SAT: 'College admission',
  GMAT: 'Business school admission',
  CAT: 'Management entrance in India',
};

export function getExamLabel(exam: ExamSelection): string {
  return exam ?? 'All exams';
}

export function getExamDescription(exam: ExamSelection): string {
  return exam ? EXAM_DESCRIPTIONS[exam] : 'Every word in Wordlark';
}
