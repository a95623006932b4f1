import { drawSample } from './seeded-sample';

const items = Array.from({ length: 100 }, (_, index) => ({ id: `word-${index}` }));

describe('drawSample', () => {
  test('draws the requested number of distinct items', () => {
    expect(new Set(drawSample(items, '1', 30)).size).toBe(30);
  });

  test('draws the same sample for the same seed in any input order', () => {
    expect(drawSample([...items].reverse(), '1', 30)).toEqual(drawSample(items, '1', 30));
  });

  test('draws another sample for another seed', () => {
    expect(drawSample(items, '2', 30)).not.toEqual(drawSample(items, '1', 30));
  });
});
