import { questionFiles } from '@/data/question-files';

import type { Question } from './question';
import type { ExamFormat } from './question-formats';

/** Loads the format's file on first use. data/questions.test.ts validates it, so the app does not. */
export function listBankQuestions(format: ExamFormat): readonly Question[] {
  return questionFiles[format]() as Question[];
}
