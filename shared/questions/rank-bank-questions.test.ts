import { createSeededRandom } from '@/dev/fakes/seeded-random';
import { createProgressView } from '@/e2e/support/test-progress-view';
import { findTestQuestion } from '@/e2e/support/test-questions';
import { createTimestamp } from '@/e2e/support/test-records';

import { rankBankQuestions } from './rank-bank-questions';

it('ranks unseen questions on started words, other unseen, missed by age, then correct', () => {
  const expectedIds = ['started', 'unseen', 'missed-earlier', 'missed-later', 'correct'];
  const questions = expectedIds
    .map((id) => ({ ...findTestQuestion('cat-reading'), id, wordIds: [id] }))
    .reverse();
  const results = [
    { questionId: 'correct', isCorrect: true, answeredAt: createTimestamp(1) },
    { questionId: 'missed-earlier', isCorrect: false, answeredAt: createTimestamp(2) },
    { questionId: 'missed-later', isCorrect: false, answeredAt: createTimestamp(3) },
  ];

  const ranked = rankBankQuestions(questions, {
    progressView: createProgressView({ started: { seenAt: createTimestamp(1) } }),
    getResult: (id) => results.find(({ questionId }) => questionId === id),
    random: createSeededRandom(1),
  });

  expect(ranked.map(({ id }) => id)).toEqual(expectedIds);
});
