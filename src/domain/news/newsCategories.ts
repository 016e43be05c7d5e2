import { LATEST_NEWS_COUNT } from '../api/rules.generated';
import { ENUM_VALUES } from '../api/schema.generated';
import type { Schemas } from '../api/schemas';

export type NewsCategory = Schemas['NewsCategory'];

export const NEWS_CATEGORIES = ENUM_VALUES.NewsCategory;

/** The categories that have an item. A full list of latest items may omit older ones, so it gives them all. */
export function listUsedCategories(
  latestItems: Schemas['NewsItem'][],
): readonly NewsCategory[] {
  if (latestItems.length >= LATEST_NEWS_COUNT) return NEWS_CATEGORIES;
  return NEWS_CATEGORIES.filter((category) =>
    latestItems.some((item) => item.category === category),
  );
}
