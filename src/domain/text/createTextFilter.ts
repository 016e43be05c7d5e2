import { normalizeSearchText } from './normalizeSearchText';

/** Normalizes the texts of `items` once. The filter keeps the items that hold every word of a query. */
export function createTextFilter<Item>(
  items: readonly Item[],
  getTexts: (item: Item) => string[],
): (query: string) => Item[] {
  const entries = items.map((item) => ({
    item,
    searchKey: normalizeSearchText(getTexts(item).join(' ')),
  }));
  return (query) => {
    const words = normalizeSearchText(query).split(' ');
    return entries
      .filter(({ searchKey }) =>
        words.every((word) => searchKey.includes(word)),
      )
      .map(({ item }) => item);
  };
}
