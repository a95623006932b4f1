import { createTestCatalog, getGreWord, GRE_STUDY_ORDER } from '@/e2e/support/test-words';
import { EMPTY_PROGRESS_FIELDS } from '@/shared/progress/word-progress';
import { scheduleReview } from '@/shared/review/scheduler';

import { rankQuizWords } from './quiz-words';

it("ranks missed words, then seen, then the study order, and the last quiz's words last", () => {
  const today = '2027-01-07';
  const fieldsById = {
    [getGreWord(3).id]: { seenAt: '2027-01-01T00:00:00.000Z' },
    [getGreWord(4).id]: { review: scheduleReview(null, false, today) },
  };
  const view = {
    getProgress: (wordId: string) => ({ ...EMPTY_PROGRESS_FIELDS, ...fieldsById[wordId] }),
    listProgress: () => [],
    isLocked: () => false,
  };

  const words = rankQuizWords(createTestCatalog(GRE_STUDY_ORDER.slice(0, 5)), view, {
    exam: 'GRE',
    source: 'all',
    lastQuizWordIds: [getGreWord(0).id],
    today,
  });

  expect(words).toEqual([4, 3, 1, 2, 0].map(getGreWord));
});
