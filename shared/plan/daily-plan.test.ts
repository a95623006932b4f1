import { createProgressView } from '@/e2e/support/test-progress-view';
import { getGreWord, GRE_STUDY_ORDER } from '@/e2e/support/test-words';
import { bundledCatalog } from '@/shared/catalog/bundled-catalog';
import { DEFAULT_SETTINGS } from '@/shared/settings/settings';

import { planCards } from './daily-plan';
import type { PlanContext } from './plan-context';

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
    view: createProgressView(Object.fromEntries(entries)),
    settings: { ...DEFAULT_SETTINGS, examDate },
    today: TODAY,
  };
}

it('reviews the best remembered words first in a backlog', () => {
  const { reviewWords } = planCards(createContext([1, 5, 3], TODAY, null), 10);

  expect(reviewWords).toEqual([1, 2, 0].map(getGreWord));
});

it('reviews the weakest words first in the last three days, although none is due', () => {
  const { reviewWords } = planCards(createContext([50, 10, 30], '2027-02-01', '2027-01-10'), 10);

  expect(reviewWords).toEqual([1, 2, 0].map(getGreWord));
});

it('does not review early four days before the exam', () => {
  expect(planCards(createContext([50], '2027-02-01', '2027-01-11'), 10).reviewWords).toEqual([]);
});

it('adds no new word on exam day', () => {
  expect(planCards(createContext([1], TODAY, TODAY), 10).newWords).toEqual([]);
});

it('plans nothing when more than the daily cards have been used', () => {
  expect(planCards(createContext([1, 2], TODAY, null), -1)).toMatchObject({
    reviewWords: [],
    newWords: [],
  });
});
