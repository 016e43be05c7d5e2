import { and, eq, isNull, lte, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { sendNotification } from '../../db/notifications.js';
import { createValidationError } from '../../http/errors.js';
import { createExcerpt } from '../../http/markdown.js';
import { invalidateCache } from '../../http/responseCache.js';
import { addJob, type Job } from '../../jobs/job.js';
import { sendPushMessage } from '../push/messages.js';
import type { NewsInput } from './schemas.js';
import { getNewsLink } from './sharePage.js';
import { NEWS_CACHE_TOPIC, newsItems, type NewsRow } from './tables.js';

/** An item keeps the date of its first publication, so a correction does not move it up the feed. */
export function resolvePublishedAt(
  input: NewsInput,
  previous: NewsRow | null,
): Date | null {
  if (input.status === 'scheduled') {
    if (!input.publishedAt || input.publishedAt <= new Date()) {
      throw createValidationError({
        publishedAt: 'Choisissez une date et une heure à venir.',
      });
    }
    return input.publishedAt;
  }
  const firstPublishedAt =
    previous && previous.status !== 'scheduled' ? previous.publishedAt : null;
  return firstPublishedAt ?? (input.status === 'published' ? new Date() : null);
}

/** Sends the item's notification if it is published, asks for one and has not sent it yet. */
export async function sendPendingNotification(
  transaction: Database,
  id: string,
): Promise<void> {
  const [item] = await transaction
    .update(newsItems)
    .set({ notifiedAt: new Date() })
    .where(
      and(
        eq(newsItems.id, id),
        eq(newsItems.status, 'published'),
        eq(newsItems.shouldNotify, true),
        isNull(newsItems.notifiedAt),
      ),
    )
    .returning();
  if (!item) return;
  const pushMessageId = await sendPushMessage(transaction, {
    topic: item.category,
    title: item.title,
    body: createExcerpt(item.body, 140),
    link: getNewsLink(id),
    newsItemId: id,
  });
  await transaction
    .update(newsItems)
    .set({ pushMessageId })
    .where(eq(newsItems.id, id));
}

/** At the commit, sends connected devices the item, or its withdrawal. `row` is the item before or after the write. */
export async function announceChange(
  transaction: Database,
  row: Pick<NewsRow, 'id' | 'status'> | null,
): Promise<void> {
  if (row?.status !== 'published') return;
  await sendNotification(transaction, 'news_item_changed', row.id);
}

/** Does nothing when the item was rescheduled or withdrawn since the job was queued. */
export const publishScheduledNewsJob: Job<{ id: string }> = {
  name: 'publishScheduledNews',
  run: ({ db }, { id }) =>
    db.transaction(async (transaction) => {
      const { rowCount } = await transaction
        .update(newsItems)
        .set({ status: 'published', version: sql`${newsItems.version} + 1` })
        .where(
          and(
            eq(newsItems.id, id),
            eq(newsItems.status, 'scheduled'),
            lte(newsItems.publishedAt, sql`now()`),
          ),
        );
      if (!rowCount) return;
      await invalidateCache(transaction, [NEWS_CACHE_TOPIC]);
      await announceChange(transaction, { id, status: 'published' });
      await sendPendingNotification(transaction, id);
    }),
};

export async function schedulePublication(
  transaction: Database,
  { id, status, publishedAt }: NewsRow,
): Promise<void> {
  if (status !== 'scheduled' || !publishedAt) return;
  await addJob(
    transaction,
    publishScheduledNewsJob,
    { id },
    { runAt: publishedAt, key: `publishNews:${id}` },
  );
}
