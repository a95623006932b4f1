import type { Grade } from '@/shared/questions/grade-answer';
import type { Question } from '@/shared/questions/question';
import { EXAMS_BY_FORMAT } from '@/shared/questions/question-formats';
import type { QuestionResult } from '@/shared/questions/question-result';
import type { LearnerContext } from '@/stores/learner-context';
import type { StudyDayStore } from '@/stores/plan/study-day-store';

/** Which questions of the bank the learner has answered, in a quiz or elsewhere. */
export interface QuestionResultStore {
  /** Must have resolved before `getResult` is called. */
  loadResults: () => Promise<void>;
  getResult: (questionId: string) => QuestionResult | undefined;
  /** Counts any question towards its format's accuracy, and remembers one that is from the bank. */
  recordResult: (question: Question, grade: Pick<Grade, 'isCorrect' | 'credit'>) => void;
}

export function createQuestionResultStore(
  { collections: { questionResults }, clock }: LearnerContext,
  studyDays: StudyDayStore,
): QuestionResultStore {
  return {
    loadResults: () => questionResults.loadRecords({ type: 'all' }),
    getResult: (questionId) => questionResults.getState().records.get(questionId),
    recordResult({ id, format }, { isCorrect, credit }) {
      studyDays.addQuestionResult(format, credit);
      if (!(format in EXAMS_BY_FORMAT)) return;
      questionResults.saveRecords([
        { questionId: id, isCorrect, answeredAt: clock.issueTimestamp() },
      ]);
    },
  };
}
