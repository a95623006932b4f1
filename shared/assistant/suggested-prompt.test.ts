import { insertSuggestedPrompt } from './suggested-prompt';

const SUGGESTIONS = [{ text: 'First.' }, { text: 'Second.' }];

it.each([
  ['', 'Second.'],
  ['First.', 'Second.'],
  ['Typed', 'Typed\n\nSecond.'],
  ['Typed\n\nFirst.', 'Typed\n\nSecond.'],
])('turns the draft %j into %j', (draft, expected) => {
  expect(insertSuggestedPrompt(draft, 'Second.', SUGGESTIONS)).toBe(expected);
});
