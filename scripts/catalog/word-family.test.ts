import { findFamilyWords } from './word-family';

describe('findFamilyWords', () => {
  test('finds a word with the same stem and another suffix', () => {
    expect(findFamilyWords('Showing arrogance.', 'arrogant')).toEqual(['arrogance']);
  });

  test('finds the base of a negated headword', () => {
    expect(findFamilyWords('Not plausible.', 'implausible')).toEqual(['plausible']);
  });

  test('ignores a short word after an apparent negative prefix', () => {
    expect(findFamilyWords('To share part of what you know.', 'impart')).toEqual([]);
  });

  test('ignores a word that shares only its first letters', () => {
    expect(findFamilyWords('A contest.', 'contend')).toEqual([]);
  });
});
