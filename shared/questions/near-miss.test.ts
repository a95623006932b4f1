import { findNearMiss } from './near-miss';

test.each([
  [' Accomodate ', 'One letter is missing'],
  ['accommodat', 'One letter is missing'],
  ['accommodatte', 'One letter too many'],
  ['accommadate', 'One letter is wrong'],
  ['accommodaet', 'Two letters are swapped'],
  ['acomodate', 'Two spelling slips'],
])('summarizes %j as %j', (typedText, expectedSummary) => {
  expect(findNearMiss(typedText, ['accommodate'])?.summary).toBe(expectedSummary);
});

test.each([
  ['the correct spelling', 'abate', 'abate'],
  ['one edit in three letters', 'vax', 'vex'],
  ['two edits in seven letters', 'lakonik', 'laconic'],
  ['three edits', 'acomodat', 'accommodate'],
])('returns undefined for %s', (_description, typedText, spelling) => {
  expect(findNearMiss(typedText, [spelling])).toBeUndefined();
});

test('aligns the letters around a missing one', () => {
  expect(findNearMiss('lad', ['laud'])?.letters).toEqual([
    { typed: 'l', expected: 'l' },
    { typed: 'a', expected: 'a' },
    { typed: '', expected: 'u' },
    { typed: 'd', expected: 'd' },
  ]);
});

test('compares with the closest spelling', () => {
  expect(findNearMiss('endevour', ['endeavor', 'endeavour'])?.summary).toBe(
    'One letter is missing',
  );
});

test('compares with the readings of a phrase', () => {
  expect(findNearMiss('acuse someone of something', ['accuse sb. of sth.'])?.summary).toBe(
    'One letter is missing',
  );
});
