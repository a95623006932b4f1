import { bundledCatalog } from '@/shared/catalog/bundled-catalog';

import { findLevel } from './levels';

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
