import {
  createPlanDay,
  createTestOverview,
  fillProgress,
  KNOWN_REVIEW,
  MISSED_REVIEW,
  TODAY,
} from '@/e2e/support/test-plan-overview';
import { getGreWord } from '@/e2e/support/test-words';

import { buildLearningCurve, computeFormatAccuracies, countUnrecalledMastered } from './statistics';

it.each([
  ['accumulates first recalls', ['2027-01-05', '2027-01-03', '2027-01-05'], [0, 1, 3, 3]],
  ['leaves out a word that was never recalled', [null], [0, 0]],
  ['starts with the words of version 1.0', [undefined, TODAY], [1, 2]],
  ['counts a future date as today', ['2027-03-01'], [0, 1]],
])('buildLearningCurve %s', (_description, recallDates, expectedCounts) => {
  const startedWords = recallDates.map((firstRecallDate, index) => ({
    word: getGreWord(index),
    review: { ...KNOWN_REVIEW, firstRecallDate },
  }));

  const curve = buildLearningCurve(startedWords, TODAY);

  expect(curve.map((point) => point.wordCount)).toEqual(expectedCounts);
});

it('counts each mastered word once on the learning curve', () => {
  const overview = createTestOverview({
    progress: {
      ...fillProgress(0, 1, { mastered: true }),
      ...fillProgress(1, 2, { mastered: true, review: MISSED_REVIEW }),
      ...fillProgress(2, 3, { mastered: true, review: KNOWN_REVIEW }),
    },
  });

  const curve = buildLearningCurve(overview.startedWords, TODAY, countUnrecalledMastered(overview));

  expect(curve.at(-1)?.wordCount).toBe(3);
});

it("sums each format's credit over every day", () => {
  const studyDays = [
    { ...createPlanDay(0, 1, 1), formatCounts: { typing: { answerCount: 1, credit: 0.5 } } },
    { ...createPlanDay(1, 1, 3), formatCounts: { typing: { answerCount: 3, credit: 2.5 } } },
    createPlanDay(2, 1, 5),
  ];

  expect(computeFormatAccuracies(studyDays)).toEqual([
    { format: 'typing', answerCount: 4, percentage: 75 },
  ]);
});
