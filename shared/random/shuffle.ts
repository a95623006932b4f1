/** Returns a number in [0, 1), like `Math.random`. */
export type RandomGenerator = () => number;

/** Returns a uniformly shuffled copy of `items`. */
export function shuffleItems<Item>(items: readonly Item[], random: RandomGenerator): Item[] {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index -= 1) {
    const swapIndex = Math.floor(random() * (index + 1));
    [shuffled[index], shuffled[swapIndex]] = [shuffled[swapIndex] as Item, shuffled[index] as Item];
  }
  return shuffled;
}
