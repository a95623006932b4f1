import { KNOWN_REVIEW, MISSED_REVIEW } from '@/e2e/support/test-plan-overview';
import { createProgressView } from '@/e2e/support/test-progress-view';
import { getGreWord } from '@/e2e/support/test-words';
import { bundledCatalog } from '@/shared/catalog/bundled-catalog';

import { findLevel } from './levels';
import { getWordStage } from './word-stage';

it.each([
  ['IELTS-2', 'IELTS'],
  ['all-2', null],
] as const)('gives level %s the second 30 words of its study order', (levelId, exam) => {
  expect(findLevel(bundledCatalog, levelId)?.words).toEqual(
    bundledCatalog.listStudyOrder(exam).slice(30, 60),
  );
});

it.each(['GRE-0', 'GRE-9999', 'LSAT-1', ''])('finds no level "%s"', (levelId) => {
  expect(findLevel(bundledCatalog, levelId)).toBeUndefined();
});

it.each([
  ['no review', 'new', {}],
  ['a low stability', 'learning', { review: { ...KNOWN_REVIEW, stability: 2 } }],
  ['a high stability', 'strong', { review: { ...KNOWN_REVIEW, stability: 8 } }],
  ['the mastered mark', 'mastered', { mastered: true }],
  ['the mastered mark and a last miss', 'learning', { mastered: true, review: MISSED_REVIEW }],
])('puts a word with %s in the stage %s', (_description, expectedStage, fields) => {
  const word = getGreWord(0);

  expect(getWordStage(word, createProgressView({ [word.id]: fields }))).toBe(expectedStage);
});
