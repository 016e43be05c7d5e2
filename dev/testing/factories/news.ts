import type { NewsItem } from '../../../src/services/queries/newsQueries';
import type { FakeRequest } from '../../memory/createFakeServer';

const PAGE_SIZE = 20;
const LATEST_ITEM_COUNT = 50;

export function createNewsItem(overrides: Partial<NewsItem> = {}): NewsItem {
  return {
    id: 'news-1',
    category: 'general',
    title: 'Actualité 1',
    body: 'Texte de l’actualité.',
    imageUrl: null,
    thumbnailUrl: null,
    publishedAt: '2027-01-08T10:00:00.000Z',
    status: 'published',
    pinnedUntil: null,
    collection: null,
    recording: null,
    ...overrides,
  };
}

export function createNewsItems(count: number): NewsItem[] {
  return Array.from({ length: count }, (_, index) =>
    createNewsItem({
      id: `news-${index + 1}`,
      title: `Actualité ${index + 1}`,
      body: `Texte ${index + 1}`,
    }),
  );
}

/** Answers `GET /news` from the current content of `allItems`. */
export function createNewsHandler(
  allItems: NewsItem[],
): (request: FakeRequest) => object {
  return ({ query: { category, before, page = 1, scope } }) => {
    if (scope === 'latest') {
      return { items: allItems.slice(0, LATEST_ITEM_COUNT), nextPage: null };
    }
    const items = allItems.filter(
      (item) => !category || item.category === category,
    );
    const start = before
      ? items.findIndex(({ id }) => id === before) + 1
      : (Number(page) - 1) * PAGE_SIZE;
    return {
      items: items.slice(start, start + PAGE_SIZE),
      nextPage: start + PAGE_SIZE < items.length ? Number(page) + 1 : null,
    };
  };
}
