import { createCustomWord, createListMember } from '@/e2e/support/test-custom-words';
import { createProgressView } from '@/e2e/support/test-progress-view';
import { findTestWord } from '@/e2e/support/test-words';
import { bundledCatalog } from '@/shared/catalog/bundled-catalog';
import type { Catalog } from '@/shared/catalog/catalog';
import { compareWords } from '@/shared/catalog/word-schema';
import { indexByInitialLetter, OTHER_INITIAL } from '@/shared/words/letter-index';
import { listByImportance, type WordQuery } from '@/shared/words/word-query';

import type { CustomWord } from './custom-word';
import { MY_WORDS_LIST_ID } from './word-list';
import { createWordSource } from './word-source';

const group = { type: 'list', id: MY_WORDS_LIST_ID } as const;

function createSource(customWords: CustomWord[], memberIds: string[] = []): Catalog {
  return createWordSource(bundledCatalog, {
    customWords,
    lists: [],
    listMembers: memberIds.map(createListMember),
  });
}

function listHeadwords(source: Catalog, query: Partial<WordQuery>): string[] {
  const words = listByImportance(
    source,
    { exam: 'GRE', filter: 'all', searchText: '', ...query },
    createProgressView(),
  );
  return words.map((word) => word.headword);
}

describe('custom words in several scripts', () => {
  const source = createSource(
    ['Кошка', 'éclair', '-ology', '24/7', '고양이'].map((headword) => createCustomWord(headword)),
  );
  const words = source.listWords('GRE');

  it('are sorted in among the catalog words', () => {
    expect(words).toEqual(
      [...bundledCatalog.listWords('GRE'), ...source.listCustomWords()].sort(compareWords),
    );
  });

  it.each([
    ['кош', 'Кошка'],
    ['eclai', 'éclair'],
    ['olog', '-ology'],
    ['고', '고양이'],
  ])('match the search "%s"', (searchText, expectedHeadword) => {
    expect(listHeadwords(source, { searchText })).toEqual([expectedHeadword]);
  });

  it('are indexed under OTHER_INITIAL after Z', () => {
    expect(indexByInitialLetter(words).get(OTHER_INITIAL)).toBe(words.length - 2);
  });
});

it('prefers the catalog entry to a custom word with its ID', () => {
  const source = createSource([createCustomWord('abate')]);

  expect(source.listWords(null).filter(({ id }) => id === 'abate')).toEqual([
    bundledCatalog.getWord('abate'),
  ]);
});

describe('"My words"', () => {
  it('has its members from the newest, then the other custom words', () => {
    const source = createSource(
      [createCustomWord('hygge'), createCustomWord('sobremesa')],
      ['sobremesa', 'abate'],
    );

    expect(listHeadwords(source, { group })).toEqual(['abate', 'sobremesa', 'hygge']);
  });

  it('omits a deleted word', () => {
    const source = createSource([{ ...createCustomWord('hygge'), isDeleted: true }], ['hygge']);

    expect(listHeadwords(source, { group })).toEqual([]);
  });

  it('ignores the exam', () => {
    const word = findTestWord(({ exams }) => !exams.includes('GRE'));

    expect(listHeadwords(createSource([], [word.id]), { group })).toEqual([word.headword]);
  });
});
