import { findHeadwordRanges } from './headword-match';

it.each([
  ['abate', 'Abating winds let the storm abate.', ['Abating', 'abate']],
  ['flag', 'Her interest flagged.', ['flagged']],
  ['vilify', 'They vilified him.', ['vilified']],
  ['hypothesis', 'Two hypotheses remain.', ['hypotheses']],
  ['ad hoc', 'An ad hoc panel met.', ['ad hoc']],
  ['cliché', 'It is full of clichés.', ['clichés']],
  ['apt', 'He adapts, with an aptitude for it.', []],
])('finds the forms of %j in %j', (headword, sentence, expectedForms) => {
  const ranges = findHeadwordRanges(sentence, headword);

  expect(ranges.map(({ start, end }) => sentence.slice(start, end))).toEqual(expectedForms);
});
