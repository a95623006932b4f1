import { expandPhrase, listPhraseReadings } from './phrase-notation';

it.each([
  ['take sth into account', 'take something into account'],
  ['accuse sb. of sth.', 'accuse somebody of something'],
  ["pull sb.'s leg", "pull somebody's leg"],
  ['not only... but also', 'not only but also'],
  ['play a (key) role in', 'play a key role in'],
  ['look after sb/sth', 'look after somebody or something'],
  ['SMB', 'SMB'],
])('expands %j to %j', (text, expectedText) => {
  expect(expandPhrase(text)).toBe(expectedText);
});

it('limits the readings of a text with many optional parts', () => {
  expect(listPhraseReadings('(a)'.repeat(33))).toHaveLength(64);
});
