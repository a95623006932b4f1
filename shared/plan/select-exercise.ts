import { clamp } from 'es-toolkit/math/clamp';

import type { Word } from '@/shared/catalog/word-schema';
import type { Question } from '@/shared/questions/question';
import { wasLastMissed } from '@/shared/review/scheduler';

import type { Exercise, Lesson, TestFormat, TestPurpose } from './exercise';
import { isUnreviewed, listPickedWords, selectNewWords } from './new-words';
import type { PlanContext } from './plan-context';
import type { PlanSession } from './plan-session';

export const ROUND_LENGTH = 10;
const CLASSIFICATION_SIZE = 12;
/** Near the end of the day a classification shrinks, so that its words can still be taught. */
const MIN_CLASSIFICATION_SIZE = 2;
const LESSON_DURATION_MS = 15_000;
const TEST_DURATION_MS = 10_000;
/** This many of the learner's own picks come before the reviews, however many of those are due. */
export const DAILY_PICKED_WORD_COUNT = 6;
/** The number of exercises between a lesson and its test. */
const RETRY_GAP = 3;
const EXAM_QUESTION_TIME_SHARE = 0.2;
/** How many of the next due words are searched for an exam question. */
const EXAM_QUESTION_LOOKAHEAD = 20;

export interface ExerciseContext extends PlanContext {
  session: PlanSession;
  /** From `buildReviewQueue`. The words that have been answered since are skipped. */
  reviewQueue: readonly Word[];
  /** The words of `reviewQueue` that this session has asked. They are skipped whatever the answer was. */
  askedWordIds?: ReadonlySet<string>;
  /** True to ask every word of `reviewQueue`, even one answered today, and no new word. */
  isReviewOnly: boolean;
  /** What is left of the day's time. At zero, only the words already begun are finished. */
  remainingMs: number;
  isCardsOnly: boolean;
  isSoundEnabled: boolean;
  /** Returns a question of the exam that tests `word` and that the learner has not yet answered. */
  findExamQuestion: (word: Word) => Question | undefined;
}

/** TOEFL and IELTS test writing and listening, so every second recall is typed; for the others, every sixth. */
function selectRecallFormat({ settings, session, isSoundEnabled }: ExerciseContext): TestFormat {
  const period = settings.selectedExam === 'TOEFL' || settings.selectedExam === 'IELTS' ? 2 : 6;
  const answerNumber = (session.roundNumber - 1) * ROUND_LENGTH + session.roundResults.length + 1;
  if (answerNumber % period !== 0) return 'card';
  return isSoundEnabled && answerNumber % (2 * period) === 0 ? 'dictation' : 'typing';
}

function createTest(context: ExerciseContext, word: Word): Exercise {
  const state = context.progressView.getReviewState(word.id);
  let purpose: TestPurpose = 'recall';
  if (!state) purpose = 'check';
  else if (state.firstRecallDate === null) purpose = 'recognition';

  const format = purpose === 'recall' ? selectRecallFormat(context) : 'meaning';
  return { type: 'test', word, purpose, format: context.isCardsOnly ? 'card' : format };
}

/** Another device or screen can have answered or deleted a word since the session listed it. */
function listMissedWords({ catalog, progressView }: ExerciseContext, wordIds: string[]): Word[] {
  return wordIds.flatMap((wordId) => {
    const state = progressView.getReviewState(wordId);
    return state && wasLastMissed(state) ? (catalog.getWord(wordId) ?? []) : [];
  });
}

function createLesson({ progressView }: ExerciseContext, word: Word): Lesson {
  const state = progressView.getReviewState(word.id);
  const missCount = state?.missCount ?? 0;
  return {
    type: 'lesson',
    word,
    missCount,
    isNew: state?.firstRecallDate === null && missCount === 1,
  };
}

/** A word whose only answer is a miss on another device or screen is taught before it is asked. */
function createReview(context: ExerciseContext, word: Word): Exercise {
  const lesson = createLesson(context, word);
  return lesson.isNew && !context.isCardsOnly ? lesson : createTest(context, word);
}

function selectLesson(context: ExerciseContext): Exercise | undefined {
  const [word] = listMissedWords(context, context.session.lessonWordIds);
  return word && createLesson(context, word);
}

function selectCheck(context: ExerciseContext): Exercise | undefined {
  const word = context.session.checkWordIds
    .flatMap((wordId) => context.catalog.getWord(wordId) ?? [])
    .find((candidate) => isUnreviewed(candidate, context.progressView));
  return word && createTest(context, word);
}

function selectRetry(context: ExerciseContext, minGap: number): Exercise | undefined {
  const { retries, exerciseCount } = context.session;
  const readyRetries = retries.filter(
    ({ taughtAtCount }) => exerciseCount - taughtAtCount >= minGap,
  );
  const [word] = listMissedWords(
    context,
    readyRetries.map((retry) => retry.wordId),
  );
  return word && createTest(context, word);
}

function selectPickedWords(context: ExerciseContext): Exercise | undefined {
  const { classifiedWordCount, roundResults } = context.session;
  // Listing the picks reads all progress, so only the start of a round does it.
  if (classifiedWordCount >= DAILY_PICKED_WORD_COUNT || roundResults.length > 0) return undefined;
  const words = listPickedWords(context).slice(0, DAILY_PICKED_WORD_COUNT);
  return words.length > 0 ? { type: 'classification', words } : undefined;
}

function listNextReviews({
  catalog,
  progressView,
  session,
  reviewQueue,
  askedWordIds,
  isReviewOnly,
  today,
}: ExerciseContext): Word[] {
  const words: Word[] = [];
  for (const { id } of reviewQueue) {
    if (askedWordIds?.has(id)) continue;
    const word = catalog.getWord(id);
    const state = progressView.getReviewState(id);
    if (!word || !state) continue;
    const isAnswered = !isReviewOnly && state.lastReviewDate === today && !wasLastMissed(state);
    if (!isAnswered && !session.retries.some((retry) => retry.wordId === id)) words.push(word);
    if (words.length === EXAM_QUESTION_LOOKAHEAD) break;
  }
  return words;
}

function selectExamQuestion(context: ExerciseContext, dueWords: Word[]): Exercise | undefined {
  const { session, progressView, isCardsOnly, findExamQuestion } = context;
  if (isCardsOnly || session.examQuestionMs >= EXAM_QUESTION_TIME_SHARE * session.durationMs)
    return undefined;
  for (const word of dueWords) {
    const question =
      progressView.getReviewState(word.id)?.firstRecallDate !== null && findExamQuestion(word);
    if (question)
      return {
        type: 'exam_question',
        question,
        words: dueWords.filter(({ id }) => question.wordIds.includes(id)),
      };
  }
  return undefined;
}

function selectClassification(context: ExerciseContext): Exercise | undefined {
  const retryCount = context.session.retries.length;
  // With cards only, no lessons fill the retry gap, so one classification would follow another.
  if (context.isCardsOnly && retryCount > RETRY_GAP) return undefined;
  const spareMs = context.remainingMs - retryCount * TEST_DURATION_MS;
  if (spareMs <= 0) return undefined;
  const affordableCount = Math.floor(spareMs / (LESSON_DURATION_MS + TEST_DURATION_MS));
  const words = selectNewWords(
    context,
    clamp(affordableCount, MIN_CLASSIFICATION_SIZE, CLASSIFICATION_SIZE),
  );
  return words.length > 0 ? { type: 'classification', words } : undefined;
}

function selectNextWord(context: ExerciseContext): Exercise | undefined {
  if (context.remainingMs <= 0) return undefined;
  const dueWords = listNextReviews(context);
  const [firstDueWord] = dueWords;
  if (context.isReviewOnly) return firstDueWord && createReview(context, firstDueWord);
  if (!firstDueWord) return selectClassification(context);
  return (
    selectPickedWords(context) ??
    selectExamQuestion(context, dueWords) ??
    createReview(context, firstDueWord)
  );
}

/** Returns the next exercise, or `undefined` when the day is done. */
export function selectExercise(context: ExerciseContext): Exercise | undefined {
  const { roundResults, lessonWordIds } = context.session;
  const lesson = selectLesson(context);
  const followsMiss = lessonWordIds[0] === roundResults.at(-1)?.wordId;
  if (lesson && followsMiss) return lesson;

  const exercise =
    selectCheck(context) ??
    selectRetry(context, RETRY_GAP) ??
    lesson ??
    selectNextWord(context) ??
    selectRetry(context, 0);
  return exercise && roundResults.length >= ROUND_LENGTH ? { type: 'round_summary' } : exercise;
}
