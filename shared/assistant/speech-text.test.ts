import fc from 'fast-check';

import { groupIntoChunks, joinSentences, splitIntoSentences } from './speech-text';

it.each([
  ['# Roots\n**Dur** means *hard*. See `durable`!', ['Roots.', 'Dur means hard.', 'See durable!']],
  ['1. First\n2. Second\n   - Nested', ['First.', 'Second.', 'Nested.']],
  ['Read [this](https://a.example). ![A lark](https://b.example/c.png)', ['Read this.', 'A lark.']],
  [
    'Dr. Rao scored 3.5, e.g. on AWA. "Good." She left.',
    ['Dr. Rao scored 3.5, e.g. on AWA.', '"Good."', 'She left.'],
  ],
  ['| Word | Sense |\n|---|---|\n| flag | tire |', ['Word: flag.', 'Sense: tire.']],
])('splits %j into sentences without Markdown marks', (markdown, expectedSentences) => {
  expect(splitIntoSentences(markdown)).toEqual(expectedSentences);
});

it('starts with a short chunk and doubles the length of each later one', () => {
  const sentences = Array<string>(30).fill('A'.repeat(99));

  expect(groupIntoChunks(sentences).map((chunk) => chunk.length)).toEqual([2, 4, 8, 16]);
});

it('keeps every letter in order, in chunks of at most 4,000 characters', () => {
  const words = fc.integer({ min: 1, max: 4500 }).map((length) => 'A'.repeat(length));
  const texts = fc
    .array(fc.tuple(words, fc.constantFrom(' ', '. ', '\n\n')))
    .map((parts) => parts.flat().join(''));
  const getLetters = (text: string): string => text.replace(/\W/g, '');

  fc.assert(
    fc.property(texts, (text) => {
      const chunks = groupIntoChunks(splitIntoSentences(text)).map(joinSentences);

      expect(chunks.filter((chunk) => chunk.length > 4000)).toEqual([]);
      expect(getLetters(chunks.join(''))).toBe(getLetters(text));
    }),
    { seed: 20_270_107 },
  );
});
