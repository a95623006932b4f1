import { createStore } from 'zustand/vanilla';

import type { Word } from '@/shared/catalog/word-schema';
import { addDuration, capDuration, completeExercise } from '@/shared/plan/complete-exercise';
import type { Exercise } from '@/shared/plan/exercise';
import { listStartedWords, type PlanContext } from '@/shared/plan/plan-context';
import { getSessionForDay, INITIAL_PLAN_SESSION } from '@/shared/plan/plan-session';
import { selectExercise, type ExerciseContext } from '@/shared/plan/select-exercise';
import { listMostMissedWords } from '@/shared/plan/statistics';
import { getDailyBudgetMs, MILLISECONDS_PER_MINUTE } from '@/shared/plan/study-pace';
import { buildDrillQuestion } from '@/shared/questions/drills/build-drill-question';
import { shuffleOptions } from '@/shared/questions/drills/shuffle-options';
import { gradeAnswer } from '@/shared/questions/grade-answer';
import type { Answer, Question } from '@/shared/questions/question';
import { listWordQuestions } from '@/shared/questions/questions-by-word';
import type { LearnerStores } from '@/stores/learner-stores';
import type { ReadonlyStore } from '@/stores/readonly-store';

import { readPlanContext } from './plan-context';

export const EXTRA_MINUTES = 5;
/** What a session studies: the rest of today's plan, extra minutes of it, or the most missed words. */
export type StudyMode = 'today' | 'extra' | 'missed';

export interface StudyStep {
  /** Increases with each step on screen, also after an undo. */
  stepNumber: number;
  context: ExerciseContext;
  /** `undefined` once the session is over. */
  exercise: Exercise | undefined;
  /** Set for an exam question, and for a test that is not a card. */
  question: Question | undefined;
  previousQuestion: Question | undefined;
  /** The session's whole time. It is infinite for the most missed words. */
  totalMs: number;
  canUndo: boolean;
}

export interface StudySession extends ReadonlyStore<StudyStep> {
  /** Completes an exercise that has no feedback, and shows the next. */
  completeStep: (correctWordIds: string[], elapsedMs: number) => void;
  /** Records the answer. The question stays on screen with its feedback until `leaveQuestion`. */
  answerQuestion: (answer: Answer, elapsedMs: number) => void;
  leaveQuestion: (elapsedMs: number) => void;
  /** Replaces dictation by typing for the rest of the session. */
  stopDictation: () => void;
  /** Reverts the last card or classification. The time spent stays counted. */
  undoStep: () => void;
}

function buildQuestion(
  { services: { random }, settings, words }: LearnerStores,
  exercise?: Exercise,
): Question | undefined {
  if (exercise?.type === 'exam_question') return shuffleOptions(exercise.question, random);
  if (exercise?.type !== 'test' || exercise.format === 'card') return undefined;
  const { selectedExam: exam, accent } = settings.getState();
  const catalog = words.getState();
  return buildDrillQuestion(exercise.word, {
    catalog,
    exam,
    accent,
    formats: [exercise.format],
    // The second sense of "tax" or "court" is the familiar one, so knowing it proves nothing.
    isFirstSenseOnly:
      exercise.purpose === 'check' || catalog.getDetails(exercise.word.id).hasFamiliarSense,
    random,
  });
}

/** A position that is not stored, for a session that must leave the plan's where it is. */
function createTemporaryPosition(): Pick<LearnerStores['planSession'], 'getState' | 'updateValue'> {
  const { getState, setState } = createStore(() => INITIAL_PLAN_SESSION);
  return { getState, updateValue: setState };
}

/** `learner.questionResults` must have been loaded. */
export function createStudySession(learner: LearnerStores, mode: StudyMode): StudySession {
  const { database, studyDays, questionResults, recordReview } = learner;
  const position = mode === 'missed' ? createTemporaryPosition() : learner.planSession;
  let sessionMs = 0;
  let queue: { date: string; words: Word[] } = { date: '', words: [] };
  let undoActions: (() => void)[] = [];
  const askedWordIds = new Set<string>();
  let canListen = true;

  function addPlanTime(durationMs: number): void {
    sessionMs += durationMs;
    studyDays.addPlanTime(durationMs);
  }

  function getBudget(context: PlanContext): { totalMs: number; remainingMs: number } {
    if (mode === 'missed') return { totalMs: Infinity, remainingMs: Infinity };
    const isExtra = mode === 'extra';
    const totalMs = isExtra ? EXTRA_MINUTES * MILLISECONDS_PER_MINUTE : getDailyBudgetMs(context);
    const usedMs = isExtra ? sessionMs : studyDays.getState().sumPlanMs(context.today);
    return { totalMs, remainingMs: totalMs - usedMs };
  }

  function createStep(previous?: StudyStep): StudyStep {
    const settings = learner.settings.getState();
    const planContext = readPlanContext(learner);
    const { today } = planContext;
    if (queue.date !== today) {
      const words =
        mode === 'missed'
          ? listMostMissedWords(listStartedWords(planContext))
          : learner.planOverview.getState().getOverview(today).reviewQueue;
      queue = { date: today, words };
      askedWordIds.clear();
    }

    const { totalMs, remainingMs } = getBudget(planContext);
    const context: ExerciseContext = {
      ...planContext,
      session: getSessionForDay(position.getState(), today),
      reviewQueue: queue.words,
      askedWordIds,
      isReviewOnly: mode === 'missed',
      remainingMs,
      isCardsOnly: settings.isCardsOnly,
      isSoundEnabled: settings.isSoundEnabled && canListen,
      findExamQuestion: (word) =>
        listWordQuestions(settings.selectedExam, word.id).find(
          ({ id }) => !questionResults.getResult(id),
        ),
    };
    const exercise = selectExercise(context);
    return {
      stepNumber: (previous?.stepNumber ?? 0) + 1,
      context,
      exercise,
      question: buildQuestion(learner, exercise),
      previousQuestion: previous?.question,
      totalMs,
      canUndo: undoActions.length > 0,
    };
  }

  const store = createStore(() => createStep());
  const showNextStep = (): void => store.setState(createStep);

  /** Stores the result in one transaction, and returns a function that undoes it. */
  function saveResult(exercise: Exercise, correctWordIds: string[], elapsedMs: number): () => void {
    const { context } = store.getState();
    const durationMs = capDuration(exercise, elapsedMs);
    const { session, reviews } = completeExercise(context, exercise, {
      correctWordIds,
      durationMs,
    });
    const newlyAskedIds = reviews.map(({ wordId }) => wordId).filter((id) => !askedWordIds.has(id));
    newlyAskedIds.forEach((id) => askedWordIds.add(id));

    return database.runTransaction(() => {
      const undoReviews = reviews.map(({ wordId, rating }) =>
        recordReview(wordId, rating !== 'miss', rating === 'known' ? 'classification' : 'plan'),
      );
      addPlanTime(durationMs);
      position.updateValue(session);
      return () => {
        undoReviews.forEach((undoReview) => undoReview());
        position.updateValue(context.session);
        newlyAskedIds.forEach((id) => askedWordIds.delete(id));
      };
    });
  }

  return {
    ...store,
    completeStep(correctWordIds, elapsedMs) {
      const { exercise } = store.getState();
      if (!exercise) return;
      const undoResult = saveResult(exercise, correctWordIds, elapsedMs);
      if (exercise.type === 'test' || exercise.type === 'classification')
        undoActions.push(undoResult);
      showNextStep();
    },
    answerQuestion(answer, elapsedMs) {
      const { exercise, question } = store.getState();
      if (!exercise || !question) return;
      const grade = gradeAnswer(question, answer);
      const correctResults = grade.wordResults.filter((result) => result.isCorrect);
      database.runTransaction(() => {
        saveResult(
          exercise,
          correctResults.map((result) => result.wordId),
          elapsedMs,
        );
        questionResults.recordResult(question, grade);
      });
      // The learner has seen the key, so neither this answer nor those before it can be given again.
      undoActions = [];
      store.setState({ canUndo: false });
    },
    leaveQuestion(elapsedMs) {
      const { exercise } = store.getState();
      if (!exercise) return;
      const durationMs = capDuration(exercise, elapsedMs);
      database.runTransaction(() => {
        addPlanTime(durationMs);
        position.updateValue(addDuration(position.getState(), exercise, durationMs));
      });
      showNextStep();
    },
    stopDictation() {
      canListen = false;
      showNextStep();
    },
    undoStep() {
      const undoResult = undoActions.pop();
      if (undoResult) database.runTransaction(undoResult);
      showNextStep();
    },
  };
}
