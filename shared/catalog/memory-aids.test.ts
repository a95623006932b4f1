import { bundledCatalog } from './bundled-catalog';
import { findHookRanges, findMorphemeRoot } from './memory-aids';

describe('findHookRanges', () => {
  it.each([
    ['A DURable opinion.', ['DUR']],
    ['Like a BOMB made of plASTIC.', ['BOMB', 'ASTIC']],
    ['A TV SERIES.', ['SERIES']],
  ])('finds the hooks of %j', (mnemonic, expectedHooks) => {
    const ranges = findHookRanges(mnemonic);

    expect(ranges.map(({ start, end }) => mnemonic.slice(start, end))).toEqual(expectedHooks);
  });
});

describe('findMorphemeRoot', () => {
  const roots = bundledCatalog.listRoots();
  const morpheme = { text: 'a', meaning: 'without' };

  it('returns the root that lists both the form and the word', () => {
    expect(findMorphemeRoot(roots, 'apathy', morpheme)?.id).toBe('a-not');
  });

  it('ignores a root that lists only the form', () => {
    expect(findMorphemeRoot(roots, 'laconic', morpheme)).toBeUndefined();
  });
});
