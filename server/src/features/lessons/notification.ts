import { and, eq, inArray, isNotNull, isNull } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { sendPushMessage } from '../push/messages.js';
import { lessons, lessonSeries } from './tables.js';

/**
 * Announces the visible episodes of a series that ask for it and were never announced.
 * Episodes that become visible together, when their series is published, share one message.
 */
export async function sendPendingNotification(
  transaction: Database,
  seriesId: string,
): Promise<void> {
  const announced = await transaction
    .update(lessons)
    .set({ notifiedAt: new Date() })
    .from(lessonSeries)
    .where(
      and(
        eq(lessonSeries.id, seriesId),
        eq(lessonSeries.status, 'published'),
        eq(lessons.seriesId, seriesId),
        eq(lessons.status, 'published'),
        isNotNull(lessons.mediaId),
        eq(lessons.shouldNotify, true),
        isNull(lessons.notifiedAt),
      ),
    )
    .returning({
      id: lessons.id,
      title: lessons.title,
      seriesTitle: lessonSeries.title,
    });
  const [first] = announced;
  if (!first) return;
  const pushMessageId = await sendPushMessage(transaction, {
    topic: 'lessons',
    title: first.seriesTitle,
    body:
      announced.length === 1
        ? `Nouvel épisode\u00a0: ${first.title}`
        : `${announced.length} nouveaux épisodes sont disponibles.`,
    link: `oulfa://lessons/${seriesId}`,
  });
  await transaction
    .update(lessons)
    .set({ pushMessageId })
    .where(
      inArray(
        lessons.id,
        announced.map(({ id }) => id),
      ),
    );
}
