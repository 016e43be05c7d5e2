/** Joins pages in order, keeping the first item of each id. */
export function mergePages<Item extends { id: string }>(
  pages: readonly { items: readonly Item[] }[],
): Item[] {
  const itemsById = new Map<string, Item>();
  for (const item of pages.flatMap((page) => page.items)) {
    if (!itemsById.has(item.id)) itemsById.set(item.id, item);
  }
  return [...itemsById.values()];
}
