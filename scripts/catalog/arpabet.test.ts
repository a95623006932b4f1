import { convertArpabetToIpa } from './arpabet';

describe('convertArpabetToIpa', () => {
  test.each([
    ['marks primary and secondary stress', 'M IH1 T AH0 G EY2 T', 'ˈmɪtəˌɡeɪt'],
    ['leaves a monosyllable unmarked', 'F L AE1 G', 'flæɡ'],
    ['distinguishes stressed from unstressed AH', 'AH0 B AH1 T', 'əˈbʌt'],
    ['distinguishes stressed from unstressed ER', 'F ER1 V ER0', 'ˈfɝvɚ'],
    ['puts the mark before the longest legal onset', 'IH0 K S K L UW1 D', 'ɪkˈsklud'],
    ['splits a cluster that is not a legal onset', 'AE0 T L AE1 N T IH0 K', 'ætˈlæntɪk'],
    ['treats any initial cluster as an onset', 'S V EH1 L T ER0', 'ˈsvɛltɚ'],
    ['does not start a syllable with NG', 'HH AE1 NG AW2 T', 'ˈhæŋˌaʊt'],
    ['moves the r of ER0 into a stressed syllable', 'ER0 AY1 Z', 'əˈraɪz'],
  ])('%s', (_title, arpabet, expected) => {
    expect(convertArpabetToIpa(arpabet)).toBe(expected);
  });

  test('rejects an unknown phoneme', () => {
    expect(() => convertArpabetToIpa('Q AE1 T')).toThrow('Unknown ARPAbet phoneme "Q"');
  });
});
