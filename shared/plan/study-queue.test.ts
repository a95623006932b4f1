import { getTestWord } from '@/e2e/support/test-words';

import { advanceQueue, createStudyQueue } from './study-queue';

const WORDS = ['abate', 'candor', 'laconic'].map(getTestWord);

it.each([
  ['adds a retry if there is time', 4, [false], ['abate', 'candor', 'laconic', 'abate']],
  ['replaces the last word if there is none', 3, [false], ['abate', 'candor', 'abate']],
  [
    'still repeats the last card',
    3,
    [true, true, false],
    ['abate', 'candor', 'laconic', 'laconic'],
  ],
])('a miss %s', (_description, maxCardCount, answers, expectedIds) => {
  const queue = answers.reduce(advanceQueue, createStudyQueue(WORDS, maxCardCount));

  expect(queue.cards.map(({ word }) => word.id)).toEqual(expectedIds);
});
