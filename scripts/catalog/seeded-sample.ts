import { createHash } from 'node:crypto';

/** Draws `count` items without replacement by ranking each on the SHA-256 hash of `seed` and its ID. */
export function drawSample<Item extends { id: string }>(
  items: readonly Item[],
  seed: string,
  count: number,
): Item[] {
  return items
    .map((item) => ({
      item,
      hash: createHash('sha256').update(`${seed}:${item.id}`).digest('hex'),
    }))
    .sort((left, right) => (left.hash < right.hash ? -1 : 1))
    .slice(0, count)
    .map(({ item }) => item);
}
