import fc from 'fast-check';

import { ImmutableMap } from './immutable-map';

interface Item {
  key: string;
  count: number;
}

const EMPTY_MAP = new ImmutableMap((item: Item) => item.key);
const ORIGINAL = EMPTY_MAP.withValues([
  { key: 'a', count: 1 },
  { key: 'b', count: 2 },
]);

const listCounts = (map: ImmutableMap<Item>): number[] =>
  map.listValues().map(({ count }) => count);

it('withValues replaces and adds values, and leaves the original unchanged', () => {
  const map = ORIGINAL.withValues([
    { key: 'a', count: 0 },
    { key: 'c', count: 3 },
  ]);

  expect(listCounts(map)).toEqual([0, 2, 3]);
  expect(listCounts(ORIGINAL)).toEqual([1, 2]);
});

it('withoutKeys removes values, and leaves the original unchanged', () => {
  expect(listCounts(ORIGINAL.withoutKeys(['a', 'c']))).toEqual([2]);
  expect(listCounts(ORIGINAL)).toEqual([1, 2]);
});

it('withoutKeys returns the same map if it has none of the keys', () => {
  expect(ORIGINAL.withoutKeys(['c'])).toBe(ORIGINAL);
});

it('has in every version the content of a Map that got the same changes', () => {
  const keys = fc.nat(400).map(String);
  // Some changes fit the recent values, and others make a new base.
  const changes = fc.record({
    items: fc.array(fc.record({ key: keys, count: fc.nat() }), { maxLength: 250, size: 'max' }),
    removedKeys: fc.array(keys, { maxLength: 1 }),
  });

  fc.assert(
    fc.property(fc.array(changes, { maxLength: 8 }), (steps) => {
      let map = EMPTY_MAP;
      const model = new Map<string, Item>();
      const versions = steps.map(({ items, removedKeys }) => {
        map = map.withValues(items).withoutKeys(removedKeys);
        items.forEach((item) => model.set(item.key, item));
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
