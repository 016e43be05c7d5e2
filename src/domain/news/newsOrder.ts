import type { Schemas } from '../api/schemas';
import type { IsoDate } from '../time/isoDate';

type NewsItem = Schemas['NewsItem'];

const NEWEST_ITEM_COUNT = 5;

export function isPinned({ pinnedUntil }: NewsItem, today: IsoDate): boolean {
  return pinnedUntil !== null && today <= pinnedUntil;
}

function hasOpenCollection({ collection }: NewsItem, today: IsoDate): boolean {
  return collection !== null && today <= collection.endDate;
}

/** Every pinned item, then every open collection, then the rest of the 5 newest items. */
export function selectHomeItems(items: NewsItem[], today: IsoDate): NewsItem[] {
  const homeItems = new Set([
    ...items.filter((item) => isPinned(item, today)),
    ...items.filter((item) => hasOpenCollection(item, today)),
    ...items.slice(0, NEWEST_ITEM_COUNT),
  ]);
  return [...homeItems];
}

/** Replaces or inserts the item `id` in a list that is sorted newest first, or removes it if `item` is null. */
export function applyNewsChange(
  items: NewsItem[],
  id: string,
  item: NewsItem | null,
): NewsItem[] {
  const otherItems = items.filter((other) => other.id !== id);
  if (!item) return otherItems;
  return [
    ...otherItems.filter(({ publishedAt }) => publishedAt > item.publishedAt),
    item,
    ...otherItems.filter(({ publishedAt }) => publishedAt <= item.publishedAt),
  ];
}
