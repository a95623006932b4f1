import { z } from 'zod';

export const EXAM_CODES = ['GRE', 'TOEFL', 'IELTS', 'SAT', 'GMAT', 'CAT'] as const;
export const examCodeSchema = z.enum(EXAM_CODES);
export type ExamCode = z.infer<typeof examCodeSchema>;

/** The value of the exam picker. `null` is "All exams". */
export type ExamSelection = ExamCode | null;
