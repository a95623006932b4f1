import { KNOWN_REVIEW, MISSED_REVIEW } from '@/e2e/support/test-plan-overview';
import { createProgressView } from '@/e2e/support/test-progress-view';
import { getGreWord } from '@/e2e/support/test-words';

import { getWordStage } from './word-stage';

it.each([
  ['no review', 'new', {}],
  ['a low stability', 'learning', { review: { ...KNOWN_REVIEW, stability: 2 } }],
  ['a high stability', 'strong', { review: { ...KNOWN_REVIEW, stability: 8 } }],
  ['the mastered mark', 'mastered', { mastered: true }],
  ['a last miss', 'learning', { review: { ...MISSED_REVIEW, stability: 8 } }],
  ['a mastered mark that follows a miss', 'mastered', { mastered: true, review: MISSED_REVIEW }],
])('puts a word with %s in the stage %s', (_description, expectedStage, fields) => {
  const word = getGreWord(0);

  expect(getWordStage(word, createProgressView({ [word.id]: fields }))).toBe(expectedStage);
});
