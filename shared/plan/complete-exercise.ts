import { clamp } from 'es-toolkit/math/clamp';

import type { Word } from '@/shared/catalog/word-schema';
import type { ReviewRating } from '@/shared/review/review';

import type { Exercise } from './exercise';
import { MIN_CHECK_SHARE, type PlanSession } from './plan-session';
import type { ExerciseContext } from './select-exercise';

const CHECK_SHARE_STEPS = { failed: 0.25, passed: -0.05 };

/** The most time that an exercise counts for. The rest is taken to be idle. */
const MAX_DURATIONS_MS: Record<Exercise['type'], number> = {
  classification: 60_000,
  lesson: 45_000,
  test: 40_000,
  exam_question: 150_000,
  round_summary: 10_000,
};

export function capDuration({ type }: Exercise, elapsedMs: number): number {
  return Math.round(clamp(elapsedMs, 0, MAX_DURATIONS_MS[type]));
}

export function addDuration(
  session: PlanSession,
  { type }: Exercise,
  durationMs: number,
): PlanSession {
  return {
    ...session,
    durationMs: session.durationMs + durationMs,
    examQuestionMs: session.examQuestionMs + (type === 'exam_question' ? durationMs : 0),
  };
}

export interface ExerciseResult {
  /** The words that were answered correctly, or in a classification, tapped as known. */
  correctWordIds: readonly string[];
  durationMs: number;
}

interface Completion {
  session: PlanSession;
  /** The reviews to log. */
  reviews: { wordId: string; rating: ReviewRating }[];
}

function addRetry(session: PlanSession, wordId: string): PlanSession {
  return {
    ...session,
    retries: [...session.retries, { wordId, taughtAtCount: session.exerciseCount }],
  };
}

/** A flipped card has just taught its word, so with cards only there is no lesson. */
function queueLessons(
  { isCardsOnly }: ExerciseContext,
  session: PlanSession,
  wordIds: string[],
): PlanSession {
  if (isCardsOnly) return wordIds.reduce(addRetry, session);
  return { ...session, lessonWordIds: [...wordIds, ...session.lessonWordIds] };
}

function completeClassification(
  context: ExerciseContext,
  words: Word[],
  claimedIds: readonly string[],
): Completion {
  const { catalog, session } = context;
  const reviews: Completion['reviews'] = [];
  const checkWordIds: string[] = [];
  let { checkCredit } = session;

  for (const { id: wordId } of words) {
    if (!claimedIds.includes(wordId)) {
      reviews.push({ wordId, rating: 'miss' });
    } else if (catalog.getDetails(wordId).hasFamiliarSense) {
      checkWordIds.push(wordId);
    } else {
      checkCredit += session.checkShare;
      if (checkCredit >= 1) checkWordIds.push(wordId);
      else reviews.push({ wordId, rating: 'known' });
      checkCredit %= 1;
    }
  }

  const classifiedWordCount = session.classifiedWordCount + words.length;
  const unknownIds = reviews.filter(({ rating }) => rating === 'miss').map(({ wordId }) => wordId);
  // A classification is selected only when no lesson is pending, so any that is still listed is obsolete.
  const classified = {
    ...session,
    classifiedWordCount,
    checkWordIds,
    checkCredit,
    lessonWordIds: [],
  };
  return { session: queueLessons(context, classified, unknownIds), reviews };
}

function completeTest(
  context: ExerciseContext,
  words: Word[],
  correctIds: readonly string[],
): Completion {
  const { session, remainingMs, isCardsOnly } = context;
  const results = words.map(({ id }) => ({ wordId: id, isCorrect: correctIds.includes(id) }));
  const isTested = (wordId: string): boolean => words.some(({ id }) => id === wordId);
  const tested = {
    ...session,
    retries: session.retries.filter(({ wordId }) => !isTested(wordId)),
    roundResults: [...session.roundResults, ...results],
  };
  const missedIds = results.filter(({ isCorrect }) => !isCorrect).map(({ wordId }) => wordId);
  return {
    session: isCardsOnly && remainingMs <= 0 ? tested : queueLessons(context, tested, missedIds),
    reviews: results.map(({ wordId, isCorrect }) => ({
      wordId,
      rating: isCorrect ? 'recall' : 'miss',
    })),
  };
}

function completeCheck(context: ExerciseContext, word: Word, isCorrect: boolean): Completion {
  const { session } = completeTest(context, [word], isCorrect ? [word.id] : []);
  const checkShare = session.checkShare + CHECK_SHARE_STEPS[isCorrect ? 'passed' : 'failed'];
  return {
    session: {
      ...session,
      checkWordIds: session.checkWordIds.filter((wordId) => wordId !== word.id),
      checkShare: clamp(checkShare, MIN_CHECK_SHARE, 1),
    },
    reviews: [{ wordId: word.id, rating: isCorrect ? 'known' : 'miss' }],
  };
}

/** The round's summary has shown the meanings of its missed words, so their retry gaps start again. */
function startNextRound(session: PlanSession): PlanSession {
  const { exerciseCount, roundNumber, roundResults } = session;
  const missedIds = roundResults.filter(({ isCorrect }) => !isCorrect).map(({ wordId }) => wordId);
  const retries = session.retries.map((retry) =>
    missedIds.includes(retry.wordId) ? { ...retry, taughtAtCount: exerciseCount } : retry,
  );
  return { ...session, retries, roundNumber: roundNumber + 1, roundResults: [] };
}

/** Returns the session after `exercise`, and the reviews that it gives. */
export function completeExercise(
  previousContext: ExerciseContext,
  exercise: Exercise,
  { correctWordIds, durationMs }: ExerciseResult,
): Completion {
  const previous = previousContext.session;
  const session: PlanSession = {
    ...addDuration(previous, exercise, durationMs),
    exerciseCount: previous.exerciseCount + 1,
  };
  const context = { ...previousContext, session };

  switch (exercise.type) {
    case 'classification':
      return completeClassification(context, exercise.words, correctWordIds);
    case 'test':
      return exercise.purpose === 'check'
        ? completeCheck(context, exercise.word, correctWordIds.includes(exercise.word.id))
        : completeTest(context, [exercise.word], correctWordIds);
    case 'exam_question':
      return completeTest(context, exercise.words, correctWordIds);
    case 'lesson': {
      const wordId = exercise.word.id;
      const taught = {
        ...session,
        lessonWordIds: session.lessonWordIds.filter((id) => id !== wordId),
      };
      // Once the time is up, a word that is missed again waits for tomorrow, so that the day ends.
      const needsTest = exercise.isNew || context.remainingMs > 0;
      return { session: needsTest ? addRetry(taught, wordId) : taught, reviews: [] };
    }
    case 'round_summary':
      return { session: startNextRound(session), reviews: [] };
  }
}
