import type { Schemas } from '../api/schemas';
import type { IsoDate } from '../time/isoDate';

type NewsItem = Schemas['NewsItem'];

const HOME_ITEM_COUNT = 5;

export function isPinned({ pinnedUntil }: NewsItem, today: IsoDate): boolean {
  return pinnedUntil !== null && today <= pinnedUntil;
}

function hasOpenCollection({ collection }: NewsItem, today: IsoDate): boolean {
  return collection !== null && today <= collection.endDate;
}

/** Pinned items, then open collections, then the newest. One slot is always left for the newest. */
export function selectHomeItems(items: NewsItem[], today: IsoDate): NewsItem[] {
  const featuredItems = new Set([
    ...items.filter((item) => isPinned(item, today)),
    ...items.filter((item) => hasOpenCollection(item, today)),
  ]);
  const firstItems = [...featuredItems].slice(0, HOME_ITEM_COUNT - 1);
  return [...new Set([...firstItems, ...items])].slice(0, HOME_ITEM_COUNT);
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
