import { createTypedQuestion } from '@/e2e/support/sample-questions';
import { bundledCatalog } from '@/shared/catalog/bundled-catalog';

import { findRetryReason } from './typed-attempt';

test.each([
  ['a listed synonym', 'typing', 'obdurate', 'unyielding', 'synonym'],
  ['an entry that lists the word', 'typing', 'obdurate', 'obstinate', 'synonym'],
  ['a synonym of such an entry', 'typing', 'obdurate', 'stubborn', 'synonym'],
  ['a family form', 'typing', 'obdurate', 'obduracy', 'word-form'],
  ['an inflection', 'typing', 'abate', 'abated', 'word-form'],
  ['a misspelling', 'typing', 'obdurate', 'obdurite', 'near-miss'],
  ['the answer', 'typing', 'obdurate', ' Obdurate ', undefined],
  ['an unrelated word', 'typing', 'obdurate', 'happy', undefined],
  ['another headword one letter away', 'typing', 'adapt', 'adopt', undefined],
  ['a synonym', 'dictation', 'obdurate', 'stubborn', undefined],
] as const)('classifies %s in %s', (_description, format, wordId, typedText, expectedType) => {
  const question = createTypedQuestion(format, wordId);

  expect(findRetryReason(bundledCatalog, question, [[typedText]])?.type).toBe(expectedType);
});
