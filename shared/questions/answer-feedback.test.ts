import {
  AI_QUESTION,
  createTypedQuestion,
  GAP_QUESTION,
  TWO_CHOICE_QUESTION,
} from '@/e2e/support/sample-questions';
import { bundledCatalog as catalog } from '@/shared/catalog/bundled-catalog';

import { createFeedback, findTermWord } from './answer-feedback';

test.each([
  [['penury', 'privation'], 'Correct'],
  [['penury', 'affluence'], '1 of 2 right'],
  [['affluence'], 'Not quite'],
  [[], 'Not answered'],
])('the verdict for %j is %j', (chosen, expectedVerdict) => {
  expect(createFeedback(catalog, TWO_CHOICE_QUESTION, [chosen]).verdict).toBe(expectedVerdict);
});

test('lists only the missed gaps, as whole words', () => {
  expect(createFeedback(catalog, GAP_QUESTION, [['ial'], ['ange']]).notes).toMatchObject([
    { term: 'medium', note: 'You wrote “medial”.' },
  ]);
});

test('marks a wrong gap as incorrect, and an empty one as unanswered', () => {
  expect(createFeedback(catalog, GAP_QUESTION, [['ial'], []]).notes).toMatchObject([
    { status: 'incorrect' },
    { status: 'unanswered' },
  ]);
});

test('omits an explanation that a note repeats', () => {
  expect(createFeedback(catalog, createTypedQuestion('typing', 'abate'), [])).toMatchObject({
    clue: '',
    notes: [{ term: 'abate', note: 'Its definition.' }],
  });
});

test('defines a distractor that has no note', () => {
  expect(createFeedback(catalog, AI_QUESTION, [['laconic']]).notes).toContainEqual({
    term: 'laconic',
    note: catalog.getWord('laconic')?.definitions[0],
    status: 'incorrect',
  });
});

test('does not define a bonus word', () => {
  const term = catalog.listWords(null).find(({ isBonus }) => isBonus)?.headword ?? '';
  const parts = [{ options: ['obdurate', term], correctAnswers: ['obdurate'] }];

  expect(createFeedback(catalog, { ...AI_QUESTION, parts }, []).notes).toContainEqual({
    term,
    status: 'unchosen',
  });
});

test('a wordId takes precedence over the term', () => {
  expect(findTermWord(catalog, { term: 'laconic', wordId: 'abate' })?.id).toBe('abate');
});
