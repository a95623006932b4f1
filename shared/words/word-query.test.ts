import { createProgressView } from '@/e2e/support/test-progress-view';
import { createTestCatalog, getTestWord } from '@/e2e/support/test-words';

import { listOtherExamWords } from './other-exams';
import { queryWords, type WordQuery } from './word-query';

const catalog = createTestCatalog([
  { ...getTestWord('abate'), exams: ['GRE', 'SAT'] },
  { ...getTestWord('trade-off'), exams: ['TOEFL'] },
  { ...getTestWord('well-being'), exams: ['IELTS'] },
]);
const progressView = createProgressView({
  abate: { favorite: true },
  'trade-off': { favorite: true },
});

describe('queryWords', () => {
  it.each([
    ['wellbeing', ['well-being']],
    ['well b', ['well-being']],
    ['tradeoff', ['trade-off']],
    ['Trade – off', ['trade-off']],
    ['a-bate', ['abate']],
    [' - ', ['abate', 'trade-off', 'well-being']],
  ])('ignores the spaces and hyphens of %j', (searchText, expectedIds) => {
    const words = queryWords(catalog, { exam: null, filter: 'all', searchText }, progressView);

    expect(words.map((word) => word.id)).toEqual(expectedIds);
  });
});

describe('listOtherExamWords', () => {
  it.each<[Partial<WordQuery>, string[]]>([
    [{ filter: 'favorites' }, ['trade-off']],
    [{ searchText: 'well' }, ['well-being']],
    [{ searchText: 'abate' }, []],
    [{ filter: 'unseen' }, []],
    [{ filter: 'favorites', exam: null }, []],
  ])('maps a GRE query with %j to %j', (changes, expectedIds) => {
    const query: WordQuery = { exam: 'GRE', filter: 'all', searchText: '', ...changes };

    expect(listOtherExamWords(catalog, query, progressView).map((word) => word.id)).toEqual(
      expectedIds,
    );
  });
});
