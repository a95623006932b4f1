import fc from 'fast-check';

import { wordIdSchema } from '@/shared/catalog/word-id';

import { MAX_HEADWORD_LENGTH, toCustomWordId } from './custom-word';

describe('toCustomWordId', () => {
  it.each([
    [' Red  Herring ', 'red-herring'],
    ['devil’s advocate', 'devils-advocate'],
  ])('gives "%s" the catalog form %s', (headword, expectedId) => {
    expect(toCustomWordId(headword)).toBe(expectedId);
  });

  it('ignores case and Unicode composition', () => {
    expect(toCustomWordId('CAFE\u0301')).toBe(toCustomWordId('café'));
  });

  it('distinguishes headwords that differ by an accent', () => {
    expect(toCustomWordId('año')).not.toBe(toCustomWordId('ano'));
  });

  it('keeps the hash that stored records use', () => {
    expect(toCustomWordId('猫')).toBe('--v21tsm-z4f7ya');
  });

  it('returns a valid ID for any headword', () => {
    const headwords = fc.string({ unit: 'binary', maxLength: MAX_HEADWORD_LENGTH, size: 'max' });
    fc.assert(
      fc.property(headwords, (headword) => {
        expect(wordIdSchema.safeParse(toCustomWordId(headword)).success).toBe(true);
      }),
      { seed: 20_270_108, examples: [['a'.repeat(65)]] },
    );
  });
});
