import { gradeAnswer } from '@/shared/questions/grade-answer';
import type { Answer, Question } from '@/shared/questions/question';
import {
  listLateItems,
  type PracticeMode,
  type PracticeSession,
  type QuizItem,
} from '@/shared/quiz/practice-session';
import {
  addElapsedTime,
  createPracticeSession,
  isQuestionOpen,
  replaceDictations,
  setAnswer,
} from '@/shared/quiz/practice-transitions';
import { listReviewedResults } from '@/shared/quiz/quiz-results';
import type { LearnerContext } from '@/stores/learner-context';
import type { QuestionResultStore } from '@/stores/questions/question-result-store';
import type { ReviewRecorder } from '@/stores/review/review-recorder';

/** The writes to `practiceSessions`, which holds exam practice, word drills and timed sets. */
export interface PracticeActions {
  createSession: (mode: PracticeMode, questions: Question[]) => string;
  /** Does nothing if the question already has its final answer. */
  answerQuestion: (sessionId: string, questionIndex: number, answer: Answer) => void;
  /** Does nothing for an AI quiz, or if the question already has its final answer. */
  addElapsedTime: (sessionId: string, questionIndex: number, durationMs: number) => void;
  /** Ends the set and records the reviews of its answers. Does nothing if it has ended. */
  finishTimedSet: (sessionId: string) => void;
  /**
   * Records the reviews of the answers that a timed set's finishing device did not have.
   * Call it before `pulledSessions` are merged with the unsent copies.
   */
  recordLateAnswers: (pulledSessions: PracticeSession[]) => void;
  replaceDictations: (sessionId: string, buildReplacement: (item: Question) => Question) => void;
}

export function createPracticeActions(
  { services, database, collections: { practiceSessions }, clock }: LearnerContext,
  recordReview: ReviewRecorder,
  questionResults: QuestionResultStore,
): PracticeActions {
  const getSession = (sessionId: string): PracticeSession | undefined =>
    practiceSessions.getState().records.get(sessionId);
  const saveSession = (session: PracticeSession): void => practiceSessions.saveRecords([session]);

  function recordGrade(question: Question, answer: Answer, mode: PracticeMode): void {
    questionResults.recordResult(question, gradeAnswer(question, answer));
    for (const { wordId, isCorrect } of listReviewedResults({ question, answer }, mode))
      recordReview(wordId, isCorrect, 'quiz');
  }

  function recordTimedAnswers(items: QuizItem[]): void {
    for (const { question, answer } of items) {
      if (answer) recordGrade(question, answer, 'timed');
    }
  }

  return {
    createSession(mode, questions) {
      const identity = { id: services.createUuid(), mode, createdAt: clock.issueTimestamp() };
      saveSession(createPracticeSession(identity, questions, services.random));
      return identity.id;
    },
    answerQuestion(sessionId, questionIndex, answer) {
      const session = getSession(sessionId);
      const question = session?.items[questionIndex]?.question;
      if (!question || !isQuestionOpen(session, questionIndex)) return;
      database.runTransaction(() => {
        saveSession(setAnswer(session, questionIndex, answer, clock.issueTimestamp()));
        if (session.mode !== 'timed') recordGrade(question, answer, session.mode);
      });
    },
    addElapsedTime(sessionId, questionIndex, durationMs) {
      const session = getSession(sessionId);
      if (!session || !isQuestionOpen(session, questionIndex)) return;
      saveSession(addElapsedTime(session, questionIndex, durationMs));
    },
    finishTimedSet(sessionId) {
      const session = getSession(sessionId);
      if (session?.mode !== 'timed' || session.completedAt) return;
      database.runTransaction(() => {
        saveSession({ ...session, completedAt: clock.issueTimestamp() });
        recordTimedAnswers(session.items);
      });
    },

    recordLateAnswers(pulledSessions) {
      for (const pulled of pulledSessions) {
        const unsent = practiceSessions.getState().unsentRecords.get(pulled.id);
        if (unsent) recordTimedAnswers(listLateItems(pulled, unsent));
      }
    },
    replaceDictations(sessionId, buildReplacement) {
      const session = getSession(sessionId);
      if (session) saveSession(replaceDictations(session, buildReplacement));
    },
  };
}
