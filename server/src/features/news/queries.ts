import { and, desc, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/database.js';
import { createPage, PAGE_SIZE, type Page } from '../../http/paging.js';
import { LATEST_NEWS_COUNT } from '../../sharedRules.js';
import { getImageUrls } from '../media/images.js';
import { toRecording } from '../media/recordings.js';
import { media } from '../media/tables.js';
import { toCollection } from './collection.js';
import type { NewsItem } from './schemas.js';
import { newsItems, type NewsRow } from './tables.js';

interface NewsFilter {
  page: number;
  category?: NewsRow['category'];
  before?: string;
}

const FEATURED_ITEM_COUNT = 10;

const isPublished = eq(newsItems.status, 'published');
const newestFirst = [desc(newsItems.publishedAt), desc(newsItems.id)];

/** The published items that match `condition`, newest first. */
async function readNewsItems(
  db: Database,
  condition: SQL | undefined,
): Promise<NewsItem[]> {
  const rows = await db
    .select({ row: newsItems, recording: media })
    .from(newsItems)
    .leftJoin(media, eq(media.id, newsItems.mediaId))
    .where(and(isPublished, condition))
    .orderBy(...newestFirst);
  return rows.map(({ row, recording }) => ({
    ...row,
    ...getImageUrls(row.imageId),
    publishedAt: row.publishedAt ?? row.createdAt,
    collection: toCollection(row),
    recording: recording && toRecording(recording),
  }));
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
  return createPage(
    await readNewsItems(db, inArray(newsItems.id, pageIds)),
    page,
  );
}

/**
 * The newest items, and the pinned items and collections that end last, however old they are.
 * Ended ones are not filtered out, because the response is cached: the app compares the dates.
 */
export async function listLatestNews(db: Database): Promise<Page<NewsItem>> {
  const featuredUntil = sql`greatest(${newsItems.pinnedUntil}, ${newsItems.collectionEndDate})`;
  const selectIds = () => db.select({ id: newsItems.id }).from(newsItems);
  const ids = union(
    selectIds()
      .where(isPublished)
      .orderBy(...newestFirst)
      .limit(LATEST_NEWS_COUNT),
    selectIds()
      .where(and(isPublished, isNotNull(featuredUntil)))
      .orderBy(desc(featuredUntil), newsItems.id)
      .limit(FEATURED_ITEM_COUNT),
  );
  return {
    items: await readNewsItems(db, inArray(newsItems.id, ids)),
    nextPage: null,
  };
}

export async function findPublishedNewsItem(
  db: Database,
  id: string,
): Promise<NewsItem | null> {
  const [item] = await readNewsItems(db, eq(newsItems.id, id));
  return item ?? null;
}
