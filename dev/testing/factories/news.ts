import { LATEST_NEWS_COUNT } from '../../../src/domain/api/rules.generated';
import type {
  Collection,
  NewsItem,
} from '../../../src/services/queries/newsQueries';
import type { FakeRequest } from '../../memory/createFakeServer';

const PAGE_SIZE = 20;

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

export function createCollection(
  overrides: Partial<Collection> = {},
): Collection {
  return {
    donationUrl: 'https://dons.oulfa.test/hiver',
    siteName: 'dons.oulfa.test',
    goalAmount: 6000,
    raisedAmount: 4080,
    raisedUpdatedAt: '2027-01-10T10:00:00.000Z',
    endDate: '2027-01-23',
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
      return { items: allItems.slice(0, LATEST_NEWS_COUNT), nextPage: null };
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
