import { bundledCatalog } from '@/shared/catalog/bundled-catalog';
import type { TextRange } from '@/shared/catalog/headword-match';
import { MAX_SENTENCE_LENGTH } from '@/shared/my-words/custom-word';

import {
  extractSentence,
  extractTerm,
  findTermMatches,
  findWordRanges,
  isWordOrPhrase,
} from './text-terms';

function findRange(text: string, word: string): TextRange {
  return { start: text.indexOf(word), end: text.indexOf(word) + word.length };
}

describe('findWordRanges', () => {
  it('keeps accents and inner apostrophes, and omits numbers and punctuation', () => {
    const text = "“Naïve,” she didn’t say—42 'times'.";
    const words = findWordRanges(text).map(({ start, end }) => text.slice(start, end));
    expect(words).toEqual(['Naïve', 'she', 'didn’t', 'say', 'times']);
  });
});

describe('isWordOrPhrase', () => {
  it.each([
    ['take off', true],
    ['To lessen.', false],
    ['to become much less strong', false],
    ['', false],
  ])('for %j returns %s', (text, expected) => {
    expect(isWordOrPhrase(text)).toBe(expected);
  });
});

describe('extractSentence', () => {
  it.each([
    ['It rained. The storm abated! We left.', 'The storm abated!'],
    [
      'Dr. J. Lee said it abated, e.g. in 3.5 hours. Good.',
      'Dr. J. Lee said it abated, e.g. in 3.5 hours.',
    ],
    ['He said “Go.” “Has it abated?” she asked. No.', '“Has it abated?” she asked.'],
    ['Title\r\n\r\nThe storm\r\nabated at last', 'The storm abated at last'],
  ])('finds the sentence in %j', (text, expected) => {
    expect(extractSentence(text, findRange(text, 'abated'))).toBe(expected);
  });

  it('truncates a long sentence between words', () => {
    const text = `${'before '.repeat(200)}abated${' thereafter'.repeat(200)}`;
    const sentence = extractSentence(text, findRange(text, 'abated'));
    expect(sentence).toMatch(/^… (before )+abated( thereafter)+ …$/);
    expect(sentence.length).toBeLessThan(MAX_SENTENCE_LENGTH);
  });
});

describe('findTermMatches', () => {
  it.each([
    ['an ad hoc one', ['ad-hoc']],
    ['an ad, hoc one', []],
    ['a long-abated one', ['abate']],
  ])('finds the entries in %j', (text, expectedIds) => {
    expect(findTermMatches(bundledCatalog, text).map(({ word }) => word.id)).toEqual(expectedIds);
  });
});

describe('extractTerm', () => {
  const text = 'We met. It was an ad hoc picnic.';

  it.each([
    ['hoc', 'ad hoc'],
    ['nic', 'picnic'],
  ])('extends %s to %s', (word, term) => {
    expect(extractTerm(bundledCatalog, text, findRange(text, word))).toEqual({
      term,
      sentence: 'It was an ad hoc picnic.',
    });
  });
});
