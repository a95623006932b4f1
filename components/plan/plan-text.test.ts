import {
  createTestOverview,
  fillProgress,
  KNOWN_REVIEW,
  MISSED_REVIEW,
  TODAY,
  type OverviewOptions,
} from '@/e2e/support/test-plan-overview';
import { findTestWord, GRE_STUDY_ORDER } from '@/e2e/support/test-words';
import { estimateGoal } from '@/shared/plan/goal';
import { forecastPickedWords } from '@/shared/plan/picked-word-forecast';

import {
  describeDaysLeft,
  describeGoalLevel,
  describeGoalWords,
  describePickedWords,
  describePlanWords,
  describeTimeLeft,
  describeToday,
} from './plan-text';

type TextCase = [expectedText: string, options: OverviewOptions];

const TOMORROW = '2027-01-08';
const DUE_PROGRESS = fillProgress(0, 51, { review: MISSED_REVIEW });
const COMPLETE_PROGRESS = fillProgress(0, Infinity, { review: KNOWN_REVIEW });

it.each<TextCase>([
  ['56 days to your GRE', {}],
  ['Your exam is tomorrow', { examDate: TOMORROW, selectedExam: null }],
  ['Your GRE is today', { examDate: TODAY }],
  ['Exam date has passed', { examDate: '2027-01-06' }],
  ['Set exam date', { examDate: null }],
])('describes the days left as "%s"', (expectedText, options) => {
  expect(describeDaysLeft(createTestOverview(options))).toBe(expectedText);
});

it.each<TextCase>([
  ['15 minutes today', { examDate: TODAY }],
  ['5 minutes left', { usedMinutes: 10 }],
  ['1 minute left', { usedMinutes: 14.9 }],
  ["Today's plan is done", { usedMinutes: 16 }],
  ['All caught up', { progress: COMPLETE_PROGRESS }],
])('describes the time left as "%s"', (expectedText, options) => {
  expect(describeTimeLeft(createTestOverview(options))).toBe(expectedText);
});

it.each<TextCase>([
  ['Start with the most important words', { examDate: TODAY }],
  ['51 to review, then new words', { progress: DUE_PROGRESS }],
  ["51 to review. What doesn't fit can wait", { progress: DUE_PROGRESS, dailyMinutes: 5 }],
  ['A last look at your weakest words', { progress: COMPLETE_PROGRESS, examDate: TOMORROW }],
  ["You've started every word, and none is due", { progress: COMPLETE_PROGRESS }],
  ['Good luck in your exam!', { examDate: TODAY, usedMinutes: 15 }],
])('describes today as "%s"', (expectedText, options) => {
  expect(describeToday(createTestOverview(options))).toBe(expectedText);
});

it.each<TextCase>([
  ['Level 1 now, level 27 by exam day', {}],
  [
    'Level 1, after the words you picked',
    { progress: fillProgress(1000, 2000, { bookmarked: true }) },
  ],
  ['Level 1 now', { examDate: TODAY, usedMinutes: 15 }],
])('describes the level of the goal as "%s"', (expectedText, options) => {
  const overview = createTestOverview(options);

  expect(describeGoalLevel(overview, estimateGoal(overview))).toBe(expectedText);
});

it.each<TextCase>([
  ["At this pace you'll cover about 810 words.", {}],
  [
    'About 30 words ready today. On pace to cover 840.',
    { progress: fillProgress(0, 30, { mastered: true }) },
  ],
])('describes the words of the goal as "%s"', (expectedText, options) => {
  const overview = createTestOverview(options);

  expect(describeGoalWords(overview, estimateGoal(overview))).toBe(expectedText);
});

it.each([
  ['Your GRE words', true],
  ['GRE and your own words', false],
])('names the plan "%s" when isExamWord is %s for its bookmark', (expectedText, isExamWord) => {
  const { id } = findTestWord(({ exams }) => exams.includes('GRE') === isExamWord);
  const overview = createTestOverview({ progress: { [id]: { bookmarked: true } } });

  expect(describePlanWords(overview)).toBe(expectedText);
});

it.each<[string, number, OverviewOptions]>([
  ['5 new words, coming today', 5, {}],
  ['5 new words, coming tomorrow', 5, { usedMinutes: 5 }],
  ['30 new words: the first today, the last around Jan 11', 30, {}],
  [
    '30 new words: the first today, the last around Jan 11, after your exam',
    30,
    { examDate: '2027-01-10' },
  ],
])('describes a list in a backlog as "%s"', (expectedText, wordCount, options) => {
  const addedAt = '2027-01-07T08:00:00.000Z';
  const entries = GRE_STUDY_ORDER.slice(-wordCount).map((word) => ({ word, addedAt }));
  const lists = [{ id: 'class', name: 'Class', studiedFirstSince: addedAt, entries }];
  const overview = createTestOverview({
    ...options,
    lists,
    progress: DUE_PROGRESS,
    dailyMinutes: 5,
  });

  const forecasts = forecastPickedWords(overview);

  expect(forecasts.map((forecast) => describePickedWords(forecast, overview))).toEqual([
    expectedText,
  ]);
});
