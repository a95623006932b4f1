import { listBankQuestions } from './question-bank';
import { parseGapTokens, parseTextSegments } from './text-segments';

test('numbers the blanks and unwraps the marked word', () => {
  expect(parseTextSegments('_____ a **b c** _____')).toEqual([
    { type: 'blank', partIndex: 0 },
    { type: 'plain', text: ' a ' },
    { type: 'marked', text: 'b c' },
    { type: 'plain', text: ' ' },
    { type: 'blank', partIndex: 1 },
  ]);
});

test('keeps an unpaired marker as text', () => {
  expect(parseTextSegments('2 ** 3')).toEqual([{ type: 'plain', text: '2 ** 3' }]);
});

test('splits a gap into its prefix, length and punctuation', () => {
  expect(parseGapTokens('of exch____.')).toEqual([
    'of',
    { partIndex: 0, prefix: 'exch', letterCount: 4, suffix: '.' },
  ]);
});

test('every accepted answer of the bank fits its gap', () => {
  const oversizedAnswers = listBankQuestions('toefl-complete-the-words').flatMap(
    ({ text, parts }) =>
      parseGapTokens(text)
        .filter((token) => typeof token !== 'string')
        .flatMap((gap) =>
          parts[gap.partIndex]?.correctAnswers.filter(({ length }) => length > gap.letterCount),
        ),
  );

  expect(oversizedAnswers).toEqual([]);
});
