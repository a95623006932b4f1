import { findHeadwordRanges } from './headword-match';

it.each([
  ['abate', 'Abating winds let the storm abate.', ['Abating', 'abate']],
  ['flag', 'Her interest flagged.', ['flagged']],
  ['vilify', 'They vilified him.', ['vilified']],
  ['hypothesis', 'Two hypotheses remain.', ['hypotheses']],
  ['ad hoc', 'An ad hoc panel met.', ['ad hoc']],
  ['carry out', 'They carried out tests and carried on.', ['carried out']],
  ['side effect', 'It has side effects.', ['side effects']],
  ['cliché', 'It is full of clichés.', ['clichés']],
  ['hygge', 'İzmir has no hygge.', ['hygge']],
  ['apt', 'He adapts, with an aptitude for it.', []],
])('finds the forms of %j in %j', (headword, sentence, expectedForms) => {
  const ranges = findHeadwordRanges(sentence, headword);

  expect(ranges.map(({ start, end }) => sentence.slice(start, end))).toEqual(expectedForms);
});

it('finds a form in irregularForms', () => {
  const ranges = findHeadwordRanges('It brought about change.', 'bring about', ['brought about']);

  expect(ranges).toEqual([{ start: 3, end: 16 }]);
});
