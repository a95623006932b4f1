import { createProgressView } from '@/e2e/support/test-progress-view';
import { findTestWord } from '@/e2e/support/test-words';
import { bundledCatalog } from '@/shared/catalog/bundled-catalog';

import { findPassageWords, selectUnmasteredWords } from './passage-words';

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

describe('selectUnmasteredWords', () => {
  it('omits a mastered word', () => {
    const passageWords = findPassageWords(bundledCatalog, 'abate, laconic');
    const progressView = createProgressView({ abate: { mastered: true } });
    expect(selectUnmasteredWords(passageWords, 'GRE', progressView)).toMatchObject([
      { id: 'laconic' },
    ]);
  });

  it.each([
    ['GRE', 0],
    [null, 1],
  ] as const)('with exam %s, keeps %i words of another exam', (exam, expectedCount) => {
    const { headword } = findTestWord((word) => !word.exams.includes('GRE'));
    const passageWords = findPassageWords(bundledCatalog, headword);
    expect(selectUnmasteredWords(passageWords, exam, createProgressView())).toHaveLength(
      expectedCount,
    );
  });
});
