import { getTestWord } from '@/e2e/support/test-words';

import { formatPhonetic, getHeadword, respellHeadword } from './localize-word';

const LABOR = { ...getTestWord('labor'), phonetic: 'ˈleɪbɚ' };

describe('getHeadword', () => {
  it.each([
    ['labor', 'en-US', 'labor'],
    ['labor', 'en-GB', 'labour'],
    ['abate', 'en-GB', 'abate'],
  ] as const)('spells %s in %s as %s', (wordId, accent, expectedHeadword) => {
    expect(getHeadword(getTestWord(wordId), accent)).toBe(expectedHeadword);
  });
});

describe('respellHeadword', () => {
  it.each([
    ['Labor ends, and his labors begin.', 'Labour ends, and his labours begin.'],
    ['A laborious task', 'A laborious task'],
  ])('respells %j as %j', (text, expectedText) => {
    expect(respellHeadword(text, LABOR, 'en-GB')).toBe(expectedText);
  });

  it.each([
    ['analyze', 'analyzed', 'analysed'],
    ['urbanization', 'urbanize', 'urbanise'],
    ['labor', 'laborer', 'labourer'],
    ['catalog', 'cataloged', 'catalogued'],
    ['meager', 'meagerly', 'meagrely'],
    ['enroll', 'enrolled', 'enrolled'],
    ['humor', 'humorous', 'humorous'],
  ])('spells the form of %s, %s, as %s', (wordId, form, expectedForm) => {
    expect(respellHeadword(form, getTestWord(wordId), 'en-GB')).toBe(expectedForm);
  });
});

describe('formatPhonetic', () => {
  it.each([
    ['en-US', 'ˈleɪbə', '/ˈleɪbɚ/'],
    ['en-GB', 'ˈleɪbə', '/ˈleɪbə/'],
    ['en-GB', undefined, 'US /ˈleɪbɚ/'],
  ] as const)(
    'in %s with britishPhonetic %s returns %s',
    (accent, britishPhonetic, expectedText) => {
      expect(formatPhonetic(LABOR, { id: 'labor', britishPhonetic }, accent)).toBe(expectedText);
    },
  );
});
