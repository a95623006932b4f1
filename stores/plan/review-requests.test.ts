import { createTestDevice } from '@/e2e/support/test-device';
import { GRE_STUDY_ORDER } from '@/e2e/support/test-words';
import type { PlanOverview } from '@/shared/plan/plan-overview';
import { forecastReviews } from '@/shared/plan/statistics';
import { MILLISECONDS_PER_DAY } from '@/shared/time/local-date';
import { loadAppRuntime } from '@/stores/app-runtime';
import type { LearnerStores } from '@/stores/learner-stores';

import { createStudySession } from './study-session';

let learner: LearnerStores;

const getOverview = (): PlanOverview =>
  learner.planOverview.getState().getOverview(learner.clock.getToday());
const listQueuedIds = (): string[] => getOverview().reviewQueue.map((word) => word.id);
const advanceDay = (): void => jest.setSystemTime(Date.now() + MILLISECONDS_PER_DAY);

function createList(wordIds: string[], isStudiedFirst: boolean): void {
  learner.myWords.addToList(
    learner.myWords.createList({ name: 'Misses', isStudiedFirst }),
    wordIds,
  );
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 12) });
  ({ learner } = (await loadAppRuntime(createTestDevice())).session.getState());
  await learner.questionResults.loadResults();
});

describe('a word that was known yesterday', () => {
  beforeEach(() => {
    learner.progress.markSeen('laud');
    learner.recordReview('laud', true, 'classification');
    advanceDay();
  });

  describe.each([
    ['bookmarked', () => learner.progress.changeProgress('laud', { bookmarked: true })],
    ['unmastered', () => learner.progress.changeProgress('laud', { mastered: false })],
    ['added to a list that is studied first', () => createList(['laud'], true)],
  ])('and is then %s', (_description, pickWord) => {
    beforeEach(pickWord);

    it('is reviewed today', () => {
      expect(listQueuedIds()).toEqual(['laud']);
    });

    it('is reviewed only once', () => {
      learner.recordReview('laud', true, 'plan');
      advanceDay();

      expect(listQueuedIds()).toEqual([]);
    });
  });

  it.each([
    ['a list that is not studied first', () => createList(['laud'], false)],
    ['a reset of the mastered marks', () => learner.progress.resetField('mastered')],
  ])('is not requested by %s', (_description, changeData) => {
    changeData();

    expect(listQueuedIds()).toEqual([]);
  });
});

it('does not take an undone swipe for a request', () => {
  learner.recordReview('laud', true, 'plan');
  advanceDay();
  const undoSwipe = learner.recordReview('laud', true, 'flashcards');

  undoSwipe();

  expect(listQueuedIds()).toEqual([]);
});

it('forecasts a word that is picked on the day of its review for tomorrow', () => {
  learner.recordReview('laud', true, 'classification');

  createList(['laud'], true);

  const { startedWords, today } = getOverview();
  expect(forecastReviews(startedWords, today).slice(0, 2)).toMatchObject([
    { dueCount: 0 },
    { dueCount: 1 },
  ]);
});

it('puts only six requested words before a due word', () => {
  const wordIds = GRE_STUDY_ORDER.slice(0, 10).map((word) => word.id);
  for (const wordId of wordIds) learner.recordReview(wordId, true, 'classification');
  createList(wordIds, true);
  learner.recordReview('zeal', false, 'flashcards');
  advanceDay();

  expect(listQueuedIds().indexOf('zeal')).toBe(6);
});

it.each([
  ['2027-01-06', ['laud']],
  ['2027-01-07', []],
])('compares a pick with the lastReviewDate %s of version 1.0', (lastReviewDate, expectedIds) => {
  const review = {
    stability: 40,
    difficulty: 5,
    lastReviewDate,
    dueDate: '2027-03-01',
    missCount: 0,
  };
  learner.progress.changeProgress('laud', { review });
  createList(['laud'], true);
  advanceDay();

  expect(listQueuedIds()).toEqual(expectedIds);
});

describe('a mastered word without a review', () => {
  it('is classified and checked if it is picked afterwards', () => {
    learner.progress.changeProgress('tax', { mastered: true });
    createList(['tax'], true);
    const session = createStudySession(learner, 'today');

    session.completeStep(['tax'], 1000);

    expect(session.getState().exercise).toMatchObject({ purpose: 'check', word: { id: 'tax' } });
  });

  it('is skipped if it was picked before', () => {
    createList(['tax'], true);

    learner.progress.changeProgress('tax', { mastered: true });

    expect(getOverview().pickedWords).toEqual([]);
  });
});
