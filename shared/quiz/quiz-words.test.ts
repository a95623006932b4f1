import { createProgressView } from '@/e2e/support/test-progress-view';
import { createReview } from '@/e2e/support/test-records';
import { createTestCatalog, getGreWord, GRE_STUDY_ORDER } from '@/e2e/support/test-words';
import { applyReview } from '@/shared/review/scheduler';

import { rankQuizWords } from './quiz-words';

it("ranks missed words, then seen, then the study order, and the last quiz's words last", () => {
  const today = '2027-01-07';
  const progressView = createProgressView({
    [getGreWord(3).id]: { seenAt: '2027-01-01T00:00:00.000Z' },
    [getGreWord(4).id]: { review: applyReview(null, createReview('miss', today)) },
  });

  const words = rankQuizWords(createTestCatalog(GRE_STUDY_ORDER.slice(0, 5)), progressView, {
    selection: { exam: 'GRE', filter: 'all' },
    lastQuizWordIds: [getGreWord(0).id],
    today,
  });

  expect(words).toEqual([4, 3, 1, 2, 0].map(getGreWord));
});
