import type { Question } from '@/shared/questions/question';
import { EXAMS_BY_FORMAT } from '@/shared/questions/question-formats';
import type { QuestionResult } from '@/shared/questions/question-result';

import type { LearnerContext } from './learner-context';

/** Which questions of the bank the learner has answered, in a quiz or elsewhere. */
export interface QuestionResultStore {
  /** Must have resolved before `getResult` is called. */
  loadResults: () => Promise<void>;
  getResult: (questionId: string) => QuestionResult | undefined;
  /** Does nothing for a question that is not from the bank. */
  recordResult: (question: Question, isCorrect: boolean) => void;
}

export function createQuestionResultStore({
  collections: { questionResults },
  clock,
}: LearnerContext): QuestionResultStore {
  return {
    loadResults: () => questionResults.loadRecords({ type: 'all' }),
    getResult: (questionId) => questionResults.getState().records.get(questionId),
    recordResult({ id, format }, isCorrect) {
      if (!(format in EXAMS_BY_FORMAT)) return;
      questionResults.saveRecords([
        { questionId: id, isCorrect, answeredAt: clock.issueTimestamp() },
      ]);
    },
  };
}
