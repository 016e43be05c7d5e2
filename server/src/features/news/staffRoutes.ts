import { and, eq } from 'drizzle-orm';
import { registerCrudRoutes } from '../../http/crud.js';
import {
  ApiError,
  createValidationError,
  requireRow,
} from '../../http/errors.js';
import type { AddRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { findRecording } from '../media/recordings.js';
import { requireMedia } from '../media/usage.js';
import { addReceivedCounts } from '../push/receipts.js';
import { resolveCollection } from './collection.js';
import {
  announceChange,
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
    // An invalidation makes every connected device revalidate its content.
    isPublic: ({ status }) => status === 'published',
    toRecords: addReceivedCounts,
    async beforeSave(transaction, input, previous) {
      await requireMedia(transaction, 'imageId', input.imageId, 'image');
      if (input.mediaId && !(await findRecording(transaction, input.mediaId))) {
        throw createValidationError({
          mediaId: 'Ajoutez un fichier audio ou vidéo.',
        });
      }
      await announceChange(transaction, previous);
      return {
        ...input,
        ...resolveCollection(input, previous),
        publishedAt: resolvePublishedAt(input, previous),
      };
    },
    async afterSave(transaction, row) {
      await schedulePublication(transaction, row);
      await announceChange(transaction, row);
      await sendPendingNotification(transaction, row.id);
    },
    beforeDelete: announceChange,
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
        return requireRow(await addReceivedCounts(transaction, [item]));
      }),
  });
}
