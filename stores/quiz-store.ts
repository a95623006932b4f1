import type { RecordFilter } from '@/services/storage/record-queries';
import type { Provider } from '@/shared/assistant/providers';
import type { Word } from '@/shared/catalog/word-schema';
import { buildPracticeQuestion } from '@/shared/quiz/practice-questions';
import type { QuestionContent, QuizSession, QuizSource } from '@/shared/quiz/quiz-session';
import {
  createGeneratingSession,
  createReadySession,
  recordAnswer,
  type SessionIdentity,
} from '@/shared/quiz/quiz-transitions';
import { rankQuizWords, type QuizSelection } from '@/shared/quiz/quiz-words';
import { shuffleItems } from '@/shared/random/shuffle';
import { compareNewestFirst } from '@/shared/time/timestamp';

import type { LearnerContext } from './learner-context';
import type { ProgressStore } from './progress-store';
import { createDerivedStore, type ReadonlyStore } from './readonly-store';
import type { ReviewRecorder } from './review-recorder';

export interface QuizSetup extends QuizSelection {
  questionCount: number;
}

/** The next quiz avoids this session's words, and Quiz setup offers to resume it. */
export const LATEST_SESSION_FILTER: RecordFilter = { type: 'latest', count: 1 };

/** Covers the sessions that `loadSessions` has read, and those created or pulled since launch. */
interface QuizView {
  getSession: (sessionId: string) => QuizSession | undefined;
  /** Returns the sessions, newest first. */
  listSessions: () => QuizSession[];
}

export interface QuizStore extends ReadonlyStore<QuizView> {
  loadSessions: (filter: RecordFilter) => Promise<void>;
  /** Stores, on this device only, a session that has words and awaits its questions. */
  createAiQuiz: (setup: QuizSetup, provider: Provider) => QuizSession;
  /** Deletes the session if its status is `generating`. `getSession` keeps it for its open screen. */
  discardAiQuiz: (sessionId: string) => void;
  /** Stores a session whose questions come from the catalog. */
  createPractice: (setup: QuizSetup) => QuizSession;
  /** Stores a new session with the questions of `session`, reshuffled. */
  createRetry: (session: QuizSession) => QuizSession;
  /** Does nothing if the question already has an answer. */
  answerQuestion: (sessionId: string, questionIndex: number, chosenIndex: number) => void;
}

export function createQuizStore(
  { services, database, collections: { quizSessions }, clock }: LearnerContext,
  progress: ProgressStore,
  recordReview: ReviewRecorder,
): QuizStore {
  const { catalog, createUuid, random } = services;
  const discardedSessions = new Map<string, QuizSession>();
  const store = createDerivedStore([quizSessions], (): QuizView => {
    const { records } = quizSessions.getState();
    return {
      getSession: (sessionId) => records.get(sessionId) ?? discardedSessions.get(sessionId),
      listSessions: () => records.listValues().sort(compareNewestFirst),
    };
  });

  function createIdentity(provider: Provider | null, source: QuizSource): SessionIdentity {
    return { id: createUuid(), provider, source, createdAt: clock.issueTimestamp() };
  }

  function rankWords(selection: QuizSelection): Word[] {
    const lastQuiz = store
      .getState()
      .listSessions()
      .find((session) => session.questions.length > 0);
    return rankQuizWords(catalog, progress.getState(), {
      selection,
      lastQuizWordIds: lastQuiz?.wordIds ?? [],
      today: clock.getToday(),
    });
  }

  function saveSession(session: QuizSession): QuizSession {
    quizSessions.saveRecords([session]);
    return session;
  }

  function saveReadySession(identity: SessionIdentity, questions: QuestionContent[]): QuizSession {
    return saveSession(createReadySession(identity, shuffleItems(questions, random), random));
  }

  return {
    ...store,
    loadSessions: quizSessions.loadRecords,
    createAiQuiz(setup, provider) {
      const wordIds = rankWords(setup)
        .slice(0, setup.questionCount)
        .map((word) => word.id);
      const identity = createIdentity(provider, setup.filter);
      const session = createGeneratingSession(identity, shuffleItems(wordIds, random));
      // Not marked as unsent, because a session that has been pushed cannot be discarded.
      quizSessions.applyServerRecords([session]);
      return session;
    },
    discardAiQuiz(sessionId) {
      const session = store.getState().getSession(sessionId);
      if (session?.status !== 'generating') return;
      discardedSessions.set(sessionId, session);
      quizSessions.deleteRecords([session]);
    },
    createPractice(setup) {
      const questions: QuestionContent[] = [];
      for (const word of rankWords(setup)) {
        const question = buildPracticeQuestion(catalog, setup.exam, word, random);
        if (question) questions.push(question);
        if (questions.length === setup.questionCount) break;
      }
      return saveReadySession(createIdentity(null, setup.filter), questions);
    },
    createRetry({ provider, source, questions }) {
      return saveReadySession(createIdentity(provider, source), questions);
    },
    answerQuestion(sessionId, questionIndex, chosenIndex) {
      const session = store.getState().getSession(sessionId);
      const question = session?.questions[questionIndex];
      if (!session || question?.chosenIndex !== null) return;
      database.runTransaction(() => {
        saveSession(recordAnswer(session, questionIndex, chosenIndex, clock.issueTimestamp()));
        recordReview(question.wordId, chosenIndex === question.correctIndex, 'quiz');
      });
    },
  };
}
