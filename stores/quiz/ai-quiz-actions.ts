import type { Provider } from '@/shared/assistant/providers';
import type { Answer } from '@/shared/questions/question';
import type { QuizSession, QuizSource } from '@/shared/quiz/quiz-session';
import {
  createGeneratingSession,
  createReadySession,
  recordAnswer,
  type SessionIdentity,
} from '@/shared/quiz/quiz-transitions';
import { shuffleItems } from '@/shared/random/shuffle';
import type { LearnerContext } from '@/stores/learner-context';
import type { ReviewRecorder } from '@/stores/review/review-recorder';

/** The writes to `quizSessions`, which holds AI quizzes and the practice of version 1.0. */
interface AiQuizActions {
  getSession: (sessionId: string) => QuizSession | undefined;
  createSession: (provider: Provider, source: QuizSource, wordIds: string[]) => QuizSession;
  discardSession: (sessionId: string) => void;
  createRetry: (session: QuizSession) => string;
  answerQuestion: (sessionId: string, questionIndex: number, answer: Answer) => void;
}

export function createAiQuizActions(
  { services, database, collections: { quizSessions }, clock }: LearnerContext,
  recordReview: ReviewRecorder,
): AiQuizActions {
  const { createUuid, random } = services;
  const discardedSessions = new Map<string, QuizSession>();

  function getSession(sessionId: string): QuizSession | undefined {
    return quizSessions.getState().records.get(sessionId) ?? discardedSessions.get(sessionId);
  }

  function createIdentity(provider: Provider | null, source: QuizSource): SessionIdentity {
    return { id: createUuid(), provider, source, createdAt: clock.issueTimestamp() };
  }

  return {
    getSession,
    createSession(provider, source, wordIds) {
      const identity = createIdentity(provider, source);
      const session = createGeneratingSession(identity, shuffleItems(wordIds, random));
      // Not marked as unsent, because a session that has been pushed cannot be discarded.
      quizSessions.applyServerRecords([session]);
      return session;
    },
    discardSession(sessionId) {
      const session = getSession(sessionId);
      if (session?.status !== 'generating') return;
      discardedSessions.set(sessionId, session);
      quizSessions.deleteRecords([session]);
    },
    createRetry({ provider, source, questions }) {
      const identity = createIdentity(provider, source);
      const session = createReadySession(identity, shuffleItems(questions, random), random);
      quizSessions.saveRecords([session]);
      return session.id;
    },
    answerQuestion(sessionId, questionIndex, answer) {
      const session = getSession(sessionId);
      const question = session?.questions[questionIndex];
      if (!session || question?.chosenIndex !== null) return;
      const chosenIndex = question.options.findIndex((option) => answer[0]?.includes(option));
      const answered = recordAnswer(session, questionIndex, chosenIndex, clock.issueTimestamp());
      database.runTransaction(() => {
        quizSessions.saveRecords([answered]);
        recordReview(question.wordId, chosenIndex === question.correctIndex, 'quiz');
      });
    },
  };
}
