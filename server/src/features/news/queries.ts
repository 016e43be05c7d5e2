import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { createPage, PAGE_SIZE, type Page } from '../../http/paging.js';
import { getImageUrls } from '../media/images.js';
import type { NewsItem } from './schemas.js';
import { newsItems, type NewsRow } from './tables.js';

interface NewsFilter {
  page: number;
  category?: NewsRow['category'];
  before?: string;
}

const LATEST_ITEM_COUNT = 50;

const isPublished = eq(newsItems.status, 'published');
const newestFirst = [desc(newsItems.publishedAt), desc(newsItems.id)];

function toNewsItem(row: NewsRow): NewsItem {
  return {
    ...row,
    ...getImageUrls(row.imageId),
    publishedAt: row.publishedAt ?? row.createdAt,
  };
}

/** Matches the items after `id` in the feed, or is undefined when `id` has no position in it. */
async function findCursorCondition(
  db: Database,
  id: string,
): Promise<SQL | undefined> {
  const [cursor] = await db
    .select({ publishedAt: newsItems.publishedAt, status: newsItems.status })
    .from(newsItems)
    .where(eq(newsItems.id, id));
  if (!cursor?.publishedAt || cursor.status === 'scheduled') return undefined;
  return sql`(${newsItems.publishedAt}, ${newsItems.id}) < (${cursor.publishedAt}, ${id})`;
}

export async function listPublishedNews(
  db: Database,
  { page, category, before }: NewsFilter,
): Promise<Page<NewsItem>> {
  const afterCursor = before
    ? await findCursorCondition(db, before)
    : undefined;
  // Selecting only ids lets the feed index skip the earlier pages without reading their rows.
  const pageIds = db
    .select({ id: newsItems.id })
    .from(newsItems)
    .where(
      and(
        isPublished,
        category && eq(newsItems.category, category),
        afterCursor,
      ),
    )
    .orderBy(...newestFirst)
    .limit(PAGE_SIZE + 1)
    .offset(afterCursor ? 0 : (page - 1) * PAGE_SIZE);
  const rows = await db
    .select()
    .from(newsItems)
    .where(inArray(newsItems.id, pageIds))
    .orderBy(...newestFirst);
  return createPage(rows.map(toNewsItem), page);
}

export async function listLatestNews(db: Database): Promise<Page<NewsItem>> {
  const rows = await db
    .select()
    .from(newsItems)
    .where(isPublished)
    .orderBy(...newestFirst)
    .limit(LATEST_ITEM_COUNT);
  return { items: rows.map(toNewsItem), nextPage: null };
}

export async function findPublishedNewsItem(
  db: Database,
  id: string,
): Promise<NewsItem | null> {
  const [row] = await db
    .select()
    .from(newsItems)
    .where(and(isPublished, eq(newsItems.id, id)));
  return row ? toNewsItem(row) : null;
}
