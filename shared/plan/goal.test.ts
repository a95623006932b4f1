import { range } from 'es-toolkit/math/range';

import {
  createPlanDay,
  createTestOverview,
  fillProgress,
  KNOWN_REVIEW,
  MISSED_REVIEW,
  TODAY,
  type OverviewOptions,
} from '@/e2e/support/test-plan-overview';
import { GRE_STUDY_ORDER } from '@/e2e/support/test-words';

import { estimateCoverage } from './coverage';
import { countReadyWords, estimateGoal, forecastReadyWords } from './goal';

const countGoalWords = (options?: OverviewOptions): number =>
  estimateGoal(createTestOverview(options)).wordCount;

it.each([
  [0.25, 820],
  [0.6, 1310],
])(
  'estimates the coverage for knownShare %d near the simulated %i',
  (knownShare, simulatedCount) => {
    const wordCount = estimateCoverage({ knownShare, answerMs: 10_000, dailyMs: 900_000 }, 0, 55);

    expect(Math.abs(wordCount / simulatedCount - 1)).toBeLessThan(0.02);
  },
);

describe('estimateGoal', () => {
  it('uses the priors on the first day', () => {
    expect(estimateGoal(createTestOverview())).toMatchObject({ wordCount: 810, levelNumber: 27 });
  });

  it.each([null, '2027-01-06'])('ends in eight weeks when examDate is %s', (examDate) => {
    expect(estimateGoal(createTestOverview({ examDate })).date).toBe('2027-03-04');
  });

  it('does not change over a first day at the assumed pace', () => {
    const progress = {
      ...fillProgress(0, 11, { review: KNOWN_REVIEW }),
      ...fillProgress(11, 46, { review: { ...KNOWN_REVIEW, missCount: 1 } }),
    };

    expect(countGoalWords({ progress, usedMinutes: 15 })).toBe(countGoalWords());
  });

  it.each([
    ['slow answers', range(1, 15).map((daysAgo) => createPlanDay(daysAgo, 15, 45))],
    ['missed days', range(2, 15, 2).map((daysAgo) => createPlanDay(daysAgo, 15, 90))],
  ])('falls after two weeks with %s', (_description, studyDays) => {
    expect(countGoalWords({ studyDays })).toBeLessThan(0.7 * countGoalWords());
  });

  it('never exceeds the words of the exam', () => {
    expect(countGoalWords({ examDate: '2040-01-01' })).toBe(GRE_STUDY_ORDER.length);
  });

  it('includes the words that are only marked as mastered', () => {
    const progress = fillProgress(0, 50, { mastered: true });

    expect(countGoalWords({ progress })).toBe(countGoalWords() + 50);
  });

  it('reaches a lower level when picked words come first', () => {
    const progress = fillProgress(2000, 2300, { bookmarked: true });

    expect(estimateGoal(createTestOverview({ progress })).levelNumber).toBe(17);
  });
});

describe('ready words', () => {
  const progress = {
    ...fillProgress(0, 10, { review: KNOWN_REVIEW }),
    ...fillProgress(10, 1000, { review: MISSED_REVIEW }),
  };

  it('exclude the words that were last missed', () => {
    expect(countReadyWords(createTestOverview({ progress }))).toBe(10);
  });

  it('include the words that are only marked as mastered', () => {
    const overview = createTestOverview({ progress: fillProgress(0, 50, { mastered: true }) });

    expect(countReadyWords(overview)).toBe(50);
  });

  it('are forecast to grow by no more than the answers that are left', () => {
    const overview = createTestOverview({ progress, examDate: '2027-01-09' });

    expect(forecastReadyWords(overview, estimateGoal(overview))).toBeLessThan(10 + 2 * 90);
  });

  it("are forecast at today's count once exam day's plan is done", () => {
    const overview = createTestOverview({ progress, examDate: TODAY, usedMinutes: 15 });

    expect(forecastReadyWords(overview, estimateGoal(overview))).toBe(10);
  });
});
