export type Pair<Item> = [Item, Item?];

/** The rows of a grid of two columns. */
export function listPairs<Item>(items: readonly Item[]): Pair<Item>[] {
  return items.flatMap((item, index): Pair<Item>[] =>
    index % 2 === 0 ? [[item, items[index + 1]]] : [],
  );
}
