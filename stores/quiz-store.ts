import type { Services } from '@/services/services';
import type { Provider } from '@/shared/assistant/providers';
import type { ExamSelection } from '@/shared/catalog/exams';
import type { Word } from '@/shared/catalog/word-schema';
import { buildPracticeQuestion } from '@/shared/quiz/practice-questions';
import type { QuestionContent, QuizSession, QuizSource } from '@/shared/quiz/quiz-session';
import {
  createGeneratingSession,
  createReadySession,
  recordAnswer,
  type SessionIdentity,
} from '@/shared/quiz/quiz-transitions';
import { rankQuizWords } from '@/shared/quiz/quiz-words';
import { shuffleItems } from '@/shared/random/shuffle';
import { toLocalDate } from '@/shared/time/local-date';
import { compareNewestFirst } from '@/shared/time/timestamp';

import type { ChangeClock } from './change-clock';
import type { SyncedCollections } from './persistence/synced-collections';
import type { ProgressStore } from './progress-store';
import { createDerivedStore, type ReadonlyStore } from './readonly-store';
import type { ReviewRecorder } from './review-recorder';

export interface QuizSetup {
  exam: ExamSelection;
  source: QuizSource;
  questionCount: number;
}

interface QuizView {
  getSession: (sessionId: string) => QuizSession | undefined;
  /** Returns the sessions, newest first. */
  listSessions: () => QuizSession[];
}

export interface QuizStore extends ReadonlyStore<QuizView> {
  /** Stores a session that has words and awaits its questions. */
  createAiQuiz: (setup: QuizSetup, provider: Provider) => QuizSession;
  /** Stores a session whose questions come from the catalog. */
  createPractice: (setup: QuizSetup) => QuizSession;
  /** Stores a new session with the questions of `session`, reshuffled. */
  createRetry: (session: QuizSession) => QuizSession;
  /** Does nothing if the question already has an answer. */
  answerQuestion: (sessionId: string, questionIndex: number, chosenIndex: number) => void;
}

export function createQuizStore(
  { catalog, createUuid, getCurrentTime, random }: Services,
  { quizSessions }: SyncedCollections,
  clock: ChangeClock,
  progress: ProgressStore,
  recordReview: ReviewRecorder,
): QuizStore {
  const store = createDerivedStore([quizSessions], (): QuizView => {
    const { getRecord, listRecords } = quizSessions.getState();
    return { getSession: getRecord, listSessions: () => listRecords().sort(compareNewestFirst) };
  });

  function createIdentity(provider: Provider | null, source: QuizSource): SessionIdentity {
    return { id: createUuid(), provider, source, createdAt: clock.issueTimestamp() };
  }

  function rankWords({ exam, source }: QuizSetup): Word[] {
    const lastQuiz = store
      .getState()
      .listSessions()
      .find((session) => session.questions.length > 0);
    return rankQuizWords(catalog, progress.getState(), {
      exam,
      source,
      lastQuizWordIds: lastQuiz?.wordIds ?? [],
      today: toLocalDate(getCurrentTime()),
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
    createAiQuiz(setup, provider) {
      const wordIds = rankWords(setup)
        .slice(0, setup.questionCount)
        .map((word) => word.id);
      return saveSession(
        createGeneratingSession(
          createIdentity(provider, setup.source),
          shuffleItems(wordIds, random),
        ),
      );
    },
    createPractice(setup) {
      const questions: QuestionContent[] = [];
      for (const word of rankWords(setup)) {
        const question = buildPracticeQuestion(catalog, setup.exam, word, random);
        if (question) questions.push(question);
        if (questions.length === setup.questionCount) break;
      }
      return saveReadySession(createIdentity(null, setup.source), questions);
    },
    createRetry({ provider, source, questions }) {
      return saveReadySession(createIdentity(provider, source), questions);
    },
    answerQuestion(sessionId, questionIndex, chosenIndex) {
      const session = store.getState().getSession(sessionId);
      const question = session?.questions[questionIndex];
      if (!session || question?.chosenIndex !== null) return;
      saveSession(recordAnswer(session, questionIndex, chosenIndex, clock.issueTimestamp()));
      recordReview(question.wordId, chosenIndex === question.correctIndex, 'quiz');
    },
  };
}
