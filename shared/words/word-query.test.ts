import { createProgressView } from '@/e2e/support/test-progress-view';
import { createTestCatalog, getTestWord } from '@/e2e/support/test-words';
import { bundledCatalog } from '@/shared/catalog/bundled-catalog';

import { listOtherExamWords } from './other-exams';
import { queryWords, type WordQuery } from './word-query';
import type { WordFilter } from './word-selection';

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

describe('a search of the bundled catalog', () => {
  function searchWordIds(searchText: string): string[] {
    const query: WordQuery = { exam: null, filter: 'all', searchText };
    return queryWords(bundledCatalog, query, progressView).map((word) => word.id);
  }

  it.each([' NAIVE ', 'naïve'])('finds naïve for %j', (searchText) => {
    expect(searchWordIds(searchText)).toContain('naive');
  });

  it.each(['(', '.*', 'aconic'])('finds nothing for %j', (searchText) => {
    expect(searchWordIds(searchText)).toEqual([]);
  });

  it('finds a word by its British spelling', () => {
    expect(searchWordIds('candour')).toEqual(['candor']);
  });
});

describe('the filter of a query', () => {
  const markedCatalog = createTestCatalog(
    ['abate', 'laconic', 'mitigate', 'petrichor'].map(getTestWord),
  );
  const markedProgress = createProgressView({
    abate: { favorite: true },
    laconic: { bookmarked: true },
    mitigate: { mastered: true, seenAt: '2027-01-01T00:00:00.000Z' },
  });

  it.each<[WordFilter, string[]]>([
    ['all', ['abate', 'laconic', 'mitigate', 'petrichor']],
    ['favorites', ['abate']],
    ['bookmarked', ['laconic']],
    ['mastered', ['mitigate']],
    ['unmastered', ['abate', 'laconic', 'petrichor']],
    ['unseen', ['abate', 'laconic', 'petrichor']],
    ['bonus', ['petrichor']],
  ])('%s matches %j', (filter, expectedIds) => {
    const words = queryWords(
      markedCatalog,
      { exam: 'GRE', filter, searchText: '' },
      markedProgress,
    );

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
