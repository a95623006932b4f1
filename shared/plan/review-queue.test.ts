import { createProgressView } from '@/e2e/support/test-progress-view';
import { getGreWord } from '@/e2e/support/test-words';
import { bundledCatalog } from '@/shared/catalog/bundled-catalog';
import { DEFAULT_SETTINGS } from '@/shared/settings/settings';

import type { PlanContext } from './plan-context';
import { buildReviewQueue } from './review-queue';

const TODAY = '2027-01-07';

/** Gives the first GRE words one review each, on January 1, with the listed stabilities. */
function createContext(
  stabilities: number[],
  dueDate: string,
  examDate: string | null,
): PlanContext {
  const entries = stabilities.map((stability, index): [string, object] => [
    getGreWord(index).id,
    { review: { stability, difficulty: 5, lastReviewDate: '2027-01-01', dueDate, missCount: 0 } },
  ]);
  return {
    catalog: bundledCatalog,
    progressView: createProgressView(Object.fromEntries(entries)),
    settings: { ...DEFAULT_SETTINGS, examDate },
    today: TODAY,
  };
}

it('reviews the best remembered words first in a backlog', () => {
  expect(buildReviewQueue(createContext([1, 5, 3], TODAY, null))).toEqual(
    [1, 2, 0].map(getGreWord),
  );
});

it('reviews the weakest words first on the day before the exam, although none is due', () => {
  const context = createContext([50, 10, 30], '2027-02-01', '2027-01-08');

  expect(buildReviewQueue(context)).toEqual([1, 2, 0].map(getGreWord));
});

it('does not review early two days before the exam', () => {
  expect(buildReviewQueue(createContext([50], '2027-02-01', '2027-01-09'))).toEqual([]);
});
