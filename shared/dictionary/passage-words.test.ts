import { createProgressView } from '@/e2e/support/test-progress-view';
import { findTestWord } from '@/e2e/support/test-words';
import { bundledCatalog } from '@/shared/catalog/bundled-catalog';

import { extractExcerpt, findPassageWords, groupByMastery } from './passage-words';

describe('findPassageWords', () => {
  it('lists each word once, with its first sentence', () => {
    expect(
      findPassageWords(bundledCatalog, 'Her candour belied it. He belies it too.'),
    ).toMatchObject([
      { id: 'candor', sentence: 'Her candour belied it.' },
      { id: 'belie', sentence: 'Her candour belied it.' },
    ]);
  });
});

describe('extractExcerpt', () => {
  it.each([
    [
      'cuts a long sentence',
      'So it was that they all lauded her, as we had done.',
      '…they all ',
      ' her, as…',
    ],
    ['keeps a short sentence whole', 'He was “lauded”.', 'He was “', '”.'],
    ['skips a longer word that contains the term', 'They applaud and laud.', '…applaud and ', '.'],
  ])('%s', (_description, passage, before, after) => {
    const passageWords = findPassageWords(bundledCatalog, passage).filter(
      ({ id }) => id === 'laud',
    );

    expect(passageWords.map(extractExcerpt)).toEqual([{ before, after }]);
  });
});

describe('groupByMastery', () => {
  it('separates the mastered words', () => {
    const passageWords = findPassageWords(bundledCatalog, 'abate, laconic');
    const progressView = createProgressView({ abate: { mastered: true } });
    expect(groupByMastery(passageWords, 'GRE', progressView)).toMatchObject({
      mastered: [{ id: 'abate' }],
      unmastered: [{ id: 'laconic' }],
    });
  });

  it.each([
    ['GRE', 0],
    [null, 1],
  ] as const)('with exam %s, keeps %i words of another exam', (exam, expectedCount) => {
    const { headword } = findTestWord((word) => !word.exams.includes('GRE'));
    const passageWords = findPassageWords(bundledCatalog, headword);
    expect(groupByMastery(passageWords, exam, createProgressView()).unmastered).toHaveLength(
      expectedCount,
    );
  });
});
