import { and, eq } from 'drizzle-orm';
import { registerCrudRoutes } from '../../http/crud.js';
import { ApiError, requireRow } from '../../http/errors.js';
import type { AddRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { requireMedia } from '../media/usage.js';
import {
  resolvePublishedAt,
  schedulePublication,
  sendPendingNotification,
} from './publication.js';
import {
  newsCategorySchema,
  newsInputSchema,
  newsStatusSchema,
  staffNewsItemSchema,
} from './schemas.js';
import { NEWS_CACHE_TOPIC, newsItems } from './tables.js';

export function registerStaffNewsRoutes(addRoute: AddRoute): void {
  registerCrudRoutes(addRoute, {
    path: '/staff/news',
    table: newsItems,
    inputSchema: newsInputSchema,
    recordSchema: staffNewsItemSchema,
    searchColumns: [newsItems.searchText],
    filters: { category: newsCategorySchema, status: newsStatusSchema },
    cacheTopics: [NEWS_CACHE_TOPIC],
    // An invalidation makes every connected device reload its feed.
    isPublic: ({ status }) => status === 'published',
    async beforeSave(transaction, input, previous) {
      await requireMedia(transaction, 'imageId', input.imageId, 'image');
      return { ...input, publishedAt: resolvePublishedAt(input, previous) };
    },
    async afterSave(transaction, row) {
      await schedulePublication(transaction, row);
      await sendPendingNotification(transaction, row.id);
    },
  });

  addRoute({
    method: 'post',
    path: '/staff/news/{id}/notify',
    summary: 'Send the notification of a published item, at most once',
    role: 'editor',
    params: idParamsSchema,
    response: staffNewsItemSchema,
    handle: ({ db, params: { id } }) =>
      db.transaction(async (transaction) => {
        await transaction
          .update(newsItems)
          .set({ shouldNotify: true })
          .where(and(eq(newsItems.id, id), eq(newsItems.status, 'published')));
        await sendPendingNotification(transaction, id);
        const item = requireRow(
          await transaction
            .select()
            .from(newsItems)
            .where(eq(newsItems.id, id)),
        );
        if (item.status !== 'published') {
          throw new ApiError(
            409,
            'not_published',
            'Publiez l’actualité avant d’envoyer sa notification.',
          );
        }
        return item;
      }),
  });
}
