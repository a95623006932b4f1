import { createProgressView } from '@/e2e/support/test-progress-view';
import { createReview } from '@/e2e/support/test-records';
import { getGreWord, getTestWord, GRE_STUDY_ORDER } from '@/e2e/support/test-words';
import { bundledCatalog } from '@/shared/catalog/bundled-catalog';
import type { Word } from '@/shared/catalog/word-schema';
import type { ProgressFields } from '@/shared/progress/word-progress';
import { listWordQuestions } from '@/shared/questions/questions-by-word';
import { applyReview } from '@/shared/review/scheduler';
import { DEFAULT_SETTINGS } from '@/shared/settings/settings';

import { capDuration, completeExercise } from './complete-exercise';
import type { Exercise } from './exercise';
import { getSessionForDay, INITIAL_PLAN_SESSION } from './plan-session';
import { buildReviewQueue } from './review-queue';
import { selectExercise, type ExerciseContext } from './select-exercise';

const TODAY = '2027-01-07';
const DUE_REVIEW = {
  stability: 3,
  difficulty: 5,
  lastReviewDate: '2027-01-01',
  dueDate: TODAY,
  missCount: 1,
};
const ALL_WORD_IDS = bundledCatalog.listWords(null).map((word) => word.id);

let fieldsByWordId: Record<string, Partial<ProgressFields>>;
let context: ExerciseContext;

function startDay(
  dueWordCount: number,
  overrides: Partial<ExerciseContext> = {},
  bookmarkedWords: Word[] = [],
): void {
  fieldsByWordId = {};
  for (const { id } of GRE_STUDY_ORDER.slice(0, dueWordCount))
    fieldsByWordId[id] = { review: DUE_REVIEW };
  for (const { id } of bookmarkedWords) fieldsByWordId[id] = { bookmarked: true };
  const planContext = {
    catalog: bundledCatalog,
    progressView: createProgressView(fieldsByWordId),
    settings: DEFAULT_SETTINGS,
    today: TODAY,
  };
  context = {
    ...planContext,
    session: getSessionForDay(INITIAL_PLAN_SESSION, TODAY),
    reviewQueue: buildReviewQueue(planContext),
    remainingMs: 900_000,
    isReviewOnly: false,
    isCardsOnly: false,
    isSoundEnabled: true,
    findExamQuestion: () => undefined,
    ...overrides,
  };
}

/** Completes up to `count` exercises of 10 s each, knowing only `correctWordIds`, and returns them. */
function runExercises(count: number, correctWordIds: string[]): Exercise[] {
  const exercises: Exercise[] = [];
  for (
    let exercise = selectExercise(context);
    exercise && exercises.length < count;
    exercise = selectExercise(context)
  ) {
    const { session, reviews } = completeExercise(context, exercise, {
      correctWordIds,
      durationMs: 10_000,
    });
    for (const { wordId, rating } of reviews)
      fieldsByWordId[wordId] = {
        review: applyReview(
          context.progressView.getReviewState(wordId),
          createReview(rating, TODAY),
        ),
      };
    context = {
      ...context,
      session,
      progressView: createProgressView(fieldsByWordId),
      remainingMs: context.remainingMs - 10_000,
    };
    exercises.push(exercise);
  }
  return exercises;
}

const listFormats = (exercises: Exercise[]): string[] =>
  exercises.flatMap((exercise) => (exercise.type === 'test' ? exercise.format : []));

describe('new words', () => {
  beforeEach(() => startDay(0));

  it('arrive twelve at a time, in study order', () => {
    expect(selectExercise(context)).toEqual({
      type: 'classification',
      words: GRE_STUDY_ORDER.slice(0, 12),
    });
  });

  it('are checked one in four if they are claimed as known', () => {
    runExercises(1, ALL_WORD_IDS);

    expect(context.session.checkWordIds).toHaveLength(3);
  });

  it('come due after 60 days if they are known', () => {
    runExercises(4, ALL_WORD_IDS);

    expect(context.progressView.listReviewStates().map((state) => state.dueDate)).toEqual(
      Array(12).fill('2027-03-08'),
    );
  });

  it('are checked twice as often after a failed check', () => {
    runExercises(1, ALL_WORD_IDS);

    runExercises(1, []);

    expect(context.session.checkShare).toBe(0.5);
  });

  it('are taught if unknown, and recognized three exercises later', () => {
    runExercises(1, []);

    expect(runExercises(5, ALL_WORD_IDS)).toMatchObject([
      ...[0, 1, 2, 3].map((index) => ({ type: 'lesson', word: getGreWord(index), isNew: true })),
      { type: 'test', word: getGreWord(0), purpose: 'recognition', format: 'meaning' },
    ]);
  });

  it('are all recognized even if the time runs out after their classification', () => {
    runExercises(1, []);
    context = { ...context, remainingMs: 0 };

    expect(listFormats(runExercises(100, ALL_WORD_IDS))).toEqual(Array(12).fill('meaning'));
  });
});

it('always checks a familiar word whose exam sense is another one', () => {
  startDay(0, {}, [getTestWord('flag')]);

  runExercises(1, ['flag']);

  expect(selectExercise(context)).toMatchObject({ purpose: 'check', word: { id: 'flag' } });
});

it('teaches a missed review again at once', () => {
  startDay(20);

  runExercises(1, []);

  expect(selectExercise(context)).toMatchObject({
    type: 'lesson',
    word: getGreWord(0),
    isNew: false,
  });
});

it('shows a summary after ten answers', () => {
  startDay(20);

  expect(runExercises(11, ALL_WORD_IDS).at(-1)).toEqual({ type: 'round_summary' });
});

it('does not ask a word right after the summary that shows its meaning', () => {
  startDay(20);
  runExercises(7, ALL_WORD_IDS);
  runExercises(1, []);

  expect(runExercises(5, ALL_WORD_IDS).slice(-2)).toMatchObject([
    { type: 'round_summary' },
    { word: getGreWord(10) },
  ]);
});

it.each([5, 10, 15])('ends a first day of %i minutes less than a minute late', (minutes) => {
  startDay(0, { remainingMs: minutes * 60_000 });

  while (selectExercise(context))
    runExercises(1, selectExercise(context)?.type === 'classification' ? [] : ALL_WORD_IDS);

  expect(context.remainingMs).toBeGreaterThan(-60_000);
});

it('ends the day for a learner who misses everything', () => {
  startDay(5, { remainingMs: 60_000 });

  runExercises(100, []);

  expect(selectExercise(context)).toBeUndefined();
});

it('brings up picked words before a backlog of reviews', () => {
  const pickedWords = GRE_STUDY_ORDER.slice(900, 905);
  startDay(200, {}, pickedWords);

  expect(selectExercise(context)).toEqual({ type: 'classification', words: pickedWords });
});

it('gives exam questions about a fifth of the time', () => {
  startDay(200, { findExamQuestion: (word) => listWordQuestions('GRE', word.id)[0] });

  runExercises(50, ALL_WORD_IDS);

  expect(context.session.examQuestionMs / context.session.durationMs).toBeCloseTo(0.2, 1);
});

it.each([
  ['GRE', {}, ['card', 'card', 'card', 'card']],
  ['IELTS', {}, ['card', 'typing', 'card', 'dictation']],
  ['IELTS', { isSoundEnabled: false }, ['card', 'typing', 'card', 'typing']],
  ['IELTS', { isCardsOnly: true }, ['card', 'card', 'card', 'card']],
] as const)('recalls %s words with %j as %j', (selectedExam, overrides, expectedFormats) => {
  startDay(20, { ...overrides, settings: { ...DEFAULT_SETTINGS, selectedExam } });

  expect(listFormats(runExercises(4, ALL_WORD_IDS))).toEqual(expectedFormats);
});

it('follows a classification with the cards of its unknown words, with cards only', () => {
  startDay(0, { isCardsOnly: true });

  expect(runExercises(3, []).map(({ type }) => type)).toEqual(['classification', 'test', 'test']);
});

it('counts at most 45 s of an hour on one lesson', () => {
  expect(
    capDuration({ type: 'lesson', word: getGreWord(0), missCount: 1, isNew: true }, 3_600_000),
  ).toBe(45_000);
});
