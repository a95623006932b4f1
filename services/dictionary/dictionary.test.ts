import { openDictionaryFile, testDictionary } from '@/e2e/support/test-dictionary';
import type { DictionaryEntry } from '@/shared/dictionary/dictionary-entry';

import { createDictionary } from './dictionary';

async function lookUpTerm(term: string): Promise<DictionaryEntry | undefined> {
  return (await testDictionary.lookUpTerms([term])).get(term);
}

describe('lookUpTerms', () => {
  it('returns definitions as sentences', async () => {
    expect(await lookUpTerm('stevedore')).toEqual({
      headword: 'stevedore',
      senses: [
        { partOfSpeech: 'noun', definition: 'A laborer who loads and unloads vessels in a port.' },
      ],
    });
  });

  it.each([
    [' Stevedores', 'stevedore'],
    ['geese', 'goose'],
    ['are', 'be'],
    ['does', 'do'],
    ['took off', 'take off'],
    ['carbon dioxide', 'carbon dioxide'],
    ['procrustean', 'procrustean'],
    ['cafés', 'cafe'],
    ['glasses', 'glasses'],
    ['constructor', 'constructor'],
  ])('resolves "%s" to %s', async (term, expectedHeadword) => {
    expect((await lookUpTerm(term))?.headword).toBe(expectedHeadword);
  });

  it.each([
    ['ran', ['verb']],
    ['runs', ['verb', 'noun']],
  ])('returns only the parts of speech that have the form %s', async (term, expected) => {
    const entry = await lookUpTerm(term);
    expect(new Set(entry?.senses.map((sense) => sense.partOfSpeech))).toEqual(new Set(expected));
  });

  it.each(['', 'his', 'Chicago', '猫', '%', `"'); DROP TABLE entries; --`])(
    'has no entry for "%s"',
    async (term) => {
      expect(await lookUpTerm(term)).toBeUndefined();
    },
  );

  it.each([
    ['chink', /Chinese/],
    ['prick', /insulting|obscene/i],
  ])('keeps %s without its offensive senses', async (term, offensivePattern) => {
    const definitions = (await lookUpTerm(term))?.senses.map((sense) => sense.definition);
    expect(definitions?.join(' ')).not.toMatch(offensivePattern);
  });

  it('runs three queries for 50,000 terms', async () => {
    const connection = await openDictionaryFile();
    const getAllAsync = jest.spyOn(connection, 'getAllAsync');
    const terms = [...Array.from({ length: 49_999 }, (_, index) => `term${index}s`), 'geese'];

    const entries = await createDictionary(async () => connection).lookUpTerms(terms);

    expect([...entries.keys()]).toEqual(['geese']);
    expect(getAllAsync).toHaveBeenCalledTimes(3);
  });

  it('opens the file once, at the first look-up', async () => {
    const openFile = jest.fn(openDictionaryFile);
    const dictionary = createDictionary(openFile);
    expect(openFile).not.toHaveBeenCalled();

    await Promise.all([dictionary.lookUpTerms(['cat']), dictionary.lookUpTerms(['dog'])]);

    expect(openFile).toHaveBeenCalledTimes(1);
  });

  it('opens the file again after a failure', async () => {
    const dictionary = createDictionary(
      jest.fn(openDictionaryFile).mockRejectedValueOnce(new Error('disk is full')),
    );

    await expect(dictionary.lookUpTerms(['cat'])).rejects.toThrow('disk is full');

    expect((await dictionary.lookUpTerms(['cat'])).has('cat')).toBe(true);
  });
});
