import type { RecordFilter } from '@/services/storage/record-queries';
import type { Provider } from '@/shared/assistant/providers';
import type { Word } from '@/shared/catalog/word-schema';
import type { DrillContext } from '@/shared/questions/drills/drill-context';
import {
  buildDictationReplacement,
  listPracticeFormats,
  selectPracticeQuestions,
  type PracticeFormat,
} from '@/shared/quiz/practice-questions';
import type { PracticeMode } from '@/shared/quiz/practice-session';
import { convertPracticeSession, convertQuizSession, type Quiz } from '@/shared/quiz/quiz';
import type { QuizSession } from '@/shared/quiz/quiz-session';
import { rankQuizWords, type QuizSelection } from '@/shared/quiz/quiz-words';
import { compareNewestFirst } from '@/shared/time/timestamp';
import type { LearnerContext } from '@/stores/learner-context';
import { listRecords } from '@/stores/persistence/record-store';
import type { ProgressStore } from '@/stores/progress/progress-store';
import type { QuestionResultStore } from '@/stores/questions/question-result-store';
import { createDerivedStore, type ReadonlyStore } from '@/stores/readonly-store';
import type { ReviewRecorder } from '@/stores/review/review-recorder';
import type { SettingsStore } from '@/stores/settings/settings-store';

import { createAiQuizActions } from './ai-quiz-actions';
import { createPracticeActions, type PracticeActions } from './practice-actions';

export interface QuizSetup extends QuizSelection {
  questionCount: number;
}

export interface PracticeSetup extends QuizSetup {
  mode: PracticeMode;
  /** The default is a mix of the formats that `mode` has for `selectedExam`. `exam` only selects words. */
  format?: PracticeFormat;
}

/** The next quiz avoids this session's words, and Quiz setup offers to resume it. */
export const LATEST_SESSION_FILTER: RecordFilter = { type: 'latest', count: 1 };

/** Covers the quizzes that `loadQuizzes` has read, and those created or pulled since launch. */
interface QuizView {
  getQuiz: (quizId: string) => Quiz | undefined;
  /** Returns the quizzes, newest first. */
  listQuizzes: () => Quiz[];
}

export interface QuizStore
  extends
    ReadonlyStore<QuizView>,
    Pick<
      PracticeActions,
      'answerQuestion' | 'addElapsedTime' | 'finishTimedSet' | 'recordLateAnswers'
    > {
  /** Applies `filter` to each of the two collections. */
  loadQuizzes: (filter: RecordFilter) => Promise<void>;
  /** Stores, on this device only, a session that has words and awaits its questions. */
  createAiQuiz: (setup: QuizSetup, provider: Provider) => QuizSession;
  /** Returns an AI quiz in the shape that its generation needs. */
  getAiSession: (quizId: string) => QuizSession | undefined;
  /** Deletes the quiz if its status is `generating`. `getQuiz` keeps it for its open screen. */
  discardAiQuiz: (quizId: string) => void;
  /** Stores a session of bank questions or drills, and resolves with its ID. */
  createPractice: (setup: PracticeSetup) => Promise<string>;
  /** Stores a new session with the questions of `quiz`, reshuffled, and returns its ID. */
  createRetry: (quiz: Quiz) => string;
  /** Replaces the unanswered dictations with questions that need no audio. */
  replaceDictations: (quizId: string) => void;
}

interface QuizDependencies {
  progress: ProgressStore;
  settings: SettingsStore;
  questionResults: QuestionResultStore;
  recordReview: ReviewRecorder;
}

export function createQuizStore(
  context: LearnerContext,
  { progress, settings, questionResults, recordReview }: QuizDependencies,
): QuizStore {
  const { services, collections, clock, words } = context;
  const { quizSessions, practiceSessions } = collections;
  const aiQuiz = createAiQuizActions(context, recordReview);
  const practice = createPracticeActions(context, recordReview, questionResults);

  const store = createDerivedStore<QuizView>([quizSessions, practiceSessions], () => ({
    getQuiz(quizId) {
      const aiSession = aiQuiz.getSession(quizId);
      if (aiSession) return convertQuizSession(aiSession);
      const practiceSession = practiceSessions.getState().records.get(quizId);
      return practiceSession && convertPracticeSession(practiceSession);
    },
    listQuizzes: () =>
      listRecords(quizSessions)
        // Version 1.0 could store a practice without questions.
        .filter(({ questionCount }) => questionCount > 0)
        .map(convertQuizSession)
        .concat(listRecords(practiceSessions).map(convertPracticeSession))
        .sort(compareNewestFirst),
  }));

  async function loadQuizzes(filter: RecordFilter): Promise<void> {
    await Promise.all([quizSessions.loadRecords(filter), practiceSessions.loadRecords(filter)]);
  }

  function rankWords(selection: QuizSelection): Word[] {
    const lastQuiz = store
      .getState()
      .listQuizzes()
      .find(({ items }) => items.length > 0);
    return rankQuizWords(words.getState(), progress.getState(), {
      selection,
      lastQuizWordIds: lastQuiz?.items.flatMap(({ question }) => question.wordIds) ?? [],
      today: clock.getToday(),
    });
  }

  function createDrillContext(): DrillContext {
    const { selectedExam, accent } = settings.getState();
    return { catalog: words.getState(), exam: selectedExam, accent, random: services.random };
  }

  return {
    ...store,
    loadQuizzes,
    createAiQuiz(setup, provider) {
      const wordIds = rankWords(setup)
        .slice(0, setup.questionCount)
        .map((word) => word.id);
      return aiQuiz.createSession(provider, setup.filter, wordIds);
    },
    getAiSession: aiQuiz.getSession,
    discardAiQuiz: aiQuiz.discardSession,
    async createPractice({ mode, format, questionCount, ...selection }) {
      await Promise.all([loadQuizzes(LATEST_SESSION_FILTER), questionResults.loadResults()]);
      const drillContext = createDrillContext();
      const { getResult } = questionResults;
      const questions = selectPracticeQuestions(
        rankWords(selection),
        {
          formats: format ? [format] : listPracticeFormats(mode, drillContext.exam),
          questionCount,
        },
        { ...drillContext, progressView: progress.getState(), getResult },
      );
      return practice.createSession(mode, questions);
    },
    createRetry({ id, mode, items }) {
      const questions = items.map(({ question }) => question);
      if (mode !== 'ai') return practice.createSession(mode, questions);
      const aiSession = aiQuiz.getSession(id);
      if (!aiSession) throw new Error(`quizSessions has no loaded record with the ID ${id}`);
      return aiQuiz.createRetry(aiSession);
    },
    answerQuestion(quizId, questionIndex, answer) {
      const actions = aiQuiz.getSession(quizId) ? aiQuiz : practice;
      actions.answerQuestion(quizId, questionIndex, answer);
    },
    addElapsedTime: practice.addElapsedTime,
    finishTimedSet: practice.finishTimedSet,
    recordLateAnswers: practice.recordLateAnswers,
    replaceDictations(quizId) {
      practice.replaceDictations(quizId, (dictation) =>
        buildDictationReplacement(dictation, createDrillContext()),
      );
    },
  };
}
