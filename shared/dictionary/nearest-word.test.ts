import { bundledCatalog } from '@/shared/catalog/bundled-catalog';

import { findNearestWord } from './nearest-word';

describe('findNearestWord', () => {
  it.each([
    ['ephemerel', 'ephemeral'],
    ['Obdurrate', 'obdurate'],
    ['efemeral', 'ephemeral'],
    ['abtae', 'abate'],
    ['kogent', 'cogent'],
  ])('corrects %s to %s', (term, expectedId) => {
    expect(findNearestWord(bundledCatalog, term)?.id).toBe(expectedId);
  });

  it.each([
    ['obsequius', 'obsequious', 'obsequies'],
    ['caprcious', 'capricious', 'capacious'],
  ])('corrects %s to %s, which is studied before the equally near %s', (term, expectedId) => {
    expect(findNearestWord(bundledCatalog, term)?.id).toBe(expectedId);
  });

  it.each(['', 'vez', 'zzzzzzzz', '.*', '猫'])('returns undefined for "%s"', (term) => {
    expect(findNearestWord(bundledCatalog, term)).toBeUndefined();
  });
});
