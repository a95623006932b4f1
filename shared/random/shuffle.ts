/** Returns a number in [0, 1), like `Math.random`. */
export type RandomGenerator = () => number;

/** Yields `items` in uniformly random order. A caller that stops early does not pay for the rest. */
export function* iterateShuffled<Item>(
  items: readonly Item[],
  random: RandomGenerator,
): Generator<Item> {
  const remaining = items.slice();
  for (let lastIndex = remaining.length - 1; lastIndex >= 0; lastIndex -= 1) {
    const index = Math.floor(random() * (lastIndex + 1));
    yield remaining[index] as Item;
    remaining[index] = remaining[lastIndex] as Item;
  }
}

export function shuffleItems<Item>(items: readonly Item[], random: RandomGenerator): Item[] {
  return [...iterateShuffled(items, random)];
}
