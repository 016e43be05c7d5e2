/** Returns a number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

/** Returns a copy of `items` in a uniformly random order. */
export function shuffleItems<Item>(
  items: readonly Item[],
  random: RandomSource = Math.random,
): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}
