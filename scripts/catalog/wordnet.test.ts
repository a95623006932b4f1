import { listWordNetPartsOfSpeech } from './wordnet';

describe('listWordNetPartsOfSpeech', () => {
  test('lists every part of speech of a word', () => {
    expect(listWordNetPartsOfSpeech('flag')).toEqual(['noun', 'verb']);
  });

  test('finds a phrase by its ID', () => {
    expect(listWordNetPartsOfSpeech('faux-pas')).toEqual(['noun']);
  });

  test('returns an empty array for an unknown word', () => {
    expect(listWordNetPartsOfSpeech('petrichor')).toEqual([]);
  });
});
