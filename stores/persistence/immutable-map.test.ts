import fc from 'fast-check';

import { ImmutableMap } from './immutable-map';

const ORIGINAL = new ImmutableMap<number>().withEntries([
  ['a', 1],
  ['b', 2],
]);

it('withEntries replaces and adds values, and leaves the original unchanged', () => {
  const map = ORIGINAL.withEntries([
    ['a', 0],
    ['c', 3],
  ]);

  expect(map.listValues()).toEqual([0, 2, 3]);
  expect(ORIGINAL.listValues()).toEqual([1, 2]);
});

it('withoutKeys removes values, and leaves the original unchanged', () => {
  expect(ORIGINAL.withoutKeys(['a', 'c']).listValues()).toEqual([2]);
  expect(ORIGINAL.listValues()).toEqual([1, 2]);
});

it('withoutKeys returns the same map if it has none of the keys', () => {
  expect(ORIGINAL.withoutKeys(['c'])).toBe(ORIGINAL);
});

it('has in every version the content of a Map that got the same changes', () => {
  const keys = fc.nat(400).map(String);
  // Some changes fit the recent entries, and others make a new base.
  const changes = fc.record({
    entries: fc.array(fc.tuple(keys, fc.nat()), { maxLength: 250, size: 'max' }),
    removedKeys: fc.array(keys, { maxLength: 1 }),
  });

  fc.assert(
    fc.property(fc.array(changes, { maxLength: 8 }), (steps) => {
      let map = new ImmutableMap<number>();
      const model = new Map<string, number>();
      const versions = steps.map(({ entries, removedKeys }) => {
        map = map.withEntries(entries).withoutKeys(removedKeys);
        entries.forEach(([key, value]) => model.set(key, value));
        removedKeys.forEach((key) => model.delete(key));
        return { actual: map, expected: new Map(model) };
      });

      for (const { actual, expected } of versions) {
        expect(actual.size).toBe(expected.size);
        expect(actual.listValues()).toEqual([...expected.values()]);
        expect([...expected.keys()].map((key) => actual.get(key))).toEqual([...expected.values()]);
      }
    }),
    { seed: 20_270_107, numRuns: 50 },
  );
});
