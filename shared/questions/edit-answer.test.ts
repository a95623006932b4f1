import {
  GAP_QUESTION,
  TWO_BLANK_QUESTION,
  TWO_CHOICE_QUESTION,
} from '@/e2e/support/sample-questions';

import { setTypedText, toggleOption } from './edit-answer';

test('a third choice replaces the oldest of two', () => {
  expect(toggleOption(TWO_CHOICE_QUESTION, [['affluence', 'penury']], 0, 'privation')).toEqual([
    ['penury', 'privation'],
  ]);
});

test('choosing one of two again deselects it', () => {
  expect(toggleOption(TWO_CHOICE_QUESTION, [['penury']], 0, 'penury')).toEqual([[]]);
});

test('a choice changes only its own blank', () => {
  expect(toggleOption(TWO_BLANK_QUESTION, [['laud'], ['extol']], 1, 'deride')).toEqual([
    ['laud'],
    ['deride'],
  ]);
});

test('blank text leaves a part unanswered', () => {
  expect(setTypedText(GAP_QUESTION, [['ium']], 0, ' ')).toEqual([[], []]);
});

test('typed text loses the characters that cannot be stored', () => {
  expect(setTypedText(GAP_QUESTION, [], 0, 'iu\ud83d')).toEqual([['iu'], []]);
});
