import { sumBy } from 'es-toolkit/math/sumBy';

import type { Question } from '@/shared/questions/question';
import type { QuestionFormat } from '@/shared/questions/question-formats';

/** docs/questions.md gives the basis of each figure. */
const SECONDS_BY_FORMAT: Record<QuestionFormat, number> = {
  'gre-text-completion': 75,
  'gre-sentence-equivalence': 60,
  'sat-words-in-context': 71,
  'toefl-complete-the-words': 180,
  'toefl-vocabulary': 60,
  'ielts-paraphrase': 90,
  'ielts-collocation': 30,
  'gmat-reading': 117,
  'cat-reading': 100,
  meaning: 30,
  blank: 30,
  synonym: 30,
  typing: 30,
  dictation: 30,
  'multiple-choice': 30,
};

export function computeTimeLimitMs(questions: readonly Question[]): number {
  return 1000 * sumBy(questions, ({ format }) => SECONDS_BY_FORMAT[format]);
}
