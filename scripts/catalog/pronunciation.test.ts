import type { PartOfSpeech } from '@/shared/catalog/word-schema';

import { findPhonetic } from './pronunciation';

describe('findPhonetic', () => {
  test.each<[string, string, PartOfSpeech, string]>([
    ['the only variant', 'candor', 'noun', 'ˈkændɚ'],
    ['first-syllable stress for a noun', 'permit', 'noun', 'ˈpɝˌmɪt'],
    ['second-syllable stress for a verb', 'permit', 'verb', 'pɚˈmɪt'],
    ['the full -ate ending for a verb', 'advocate', 'verb', 'ˈædvəˌkeɪt'],
    ['the reduced -ate ending for a noun', 'advocate', 'noun', 'ˈædvəkət'],
  ])('selects %s', (_title, headword, partOfSpeech, expected) => {
    expect(findPhonetic(headword, partOfSpeech)).toBe(expected);
  });

  test.each<[string, string, PartOfSpeech]>([
    ['a word that CMUdict lacks', 'petrichor', 'noun'],
    ['an adjective whose variants differ in stress', 'minute', 'adjective'],
    ['an -ate adjective that has only the verb variant', 'profligate', 'adjective'],
    ['a monosyllable whose variants differ in the vowel', 'sow', 'verb'],
    ['variants that end in s and z', 'abuse', 'verb'],
  ])('returns undefined for %s', (_title, headword, partOfSpeech) => {
    expect(findPhonetic(headword, partOfSpeech)).toBeUndefined();
  });
});
