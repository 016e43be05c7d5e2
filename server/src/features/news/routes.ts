import { z } from 'zod';
import { createNotFoundError } from '../../http/errors.js';
import { createPageSchema } from '../../http/paging.js';
import type { AddRoute } from '../../http/route.js';
import { idParamsSchema, pageNumberSchema } from '../../http/schemas.js';
import { getPublicMediaDirectory } from '../media/storage.js';
import { getPreviewImage } from './previewImage.js';
import {
  findPublishedNewsItem,
  listLatestNews,
  listPublishedNews,
} from './queries.js';
import { newsCategorySchema, newsItemSchema } from './schemas.js';
import { renderSharePage, renderUnavailablePage } from './sharePage.js';
import { NEWS_CACHE_TOPIC } from './tables.js';

export function registerNewsRoutes(addRoute: AddRoute): void {
  addRoute({
    method: 'get',
    path: '/news',
    summary:
      'List published news, newest first. With `before`, the page starts after that item',
    role: 'visitor',
    isStored: true,
    listStoredInputs: async () => [{ query: { scope: 'latest' } }],
    query: z.object({
      page: pageNumberSchema,
      category: newsCategorySchema.optional(),
      before: z.uuid().optional(),
      scope: z
        .literal('latest')
        .optional()
        .describe(
          'One page of the items that the app stores. It overrides the other parameters.',
        ),
    }),
    response: createPageSchema(newsItemSchema),
    cacheTopics: [NEWS_CACHE_TOPIC],
    handle: ({ db, query }) =>
      query.scope ? listLatestNews(db) : listPublishedNews(db, query),
  });

  addRoute({
    method: 'get',
    path: '/news/{id}',
    summary: 'Read a published news item',
    role: 'visitor',
    params: idParamsSchema,
    response: newsItemSchema,
    cacheTopics: [NEWS_CACHE_TOPIC],
    async handle({ db, params }) {
      const item = await findPublishedNewsItem(db, params.id);
      if (!item) throw createNotFoundError();
      return item;
    },
  });

  addRoute({
    method: 'get',
    path: '/share/news/{id}',
    summary: 'Render the public page of a shared news item',
    role: 'visitor',
    // Any id is accepted, so that a truncated link gets a page and not JSON.
    params: z.object({ id: z.string() }),
    produces: 'text/html',
    async handle({ db, config, params, response }) {
      const id = z.uuid().safeParse(params.id).data;
      const item = id && (await findPublishedNewsItem(db, id));
      response.set('Cache-Control', 'no-cache');
      if (item) response.send(renderSharePage(item, config.publicUrl));
      else response.status(404).send(renderUnavailablePage());
    },
  });

  addRoute({
    method: 'get',
    path: '/share/news/{id}/preview',
    summary: 'Render the picture of the link preview of a shared news item',
    role: 'visitor',
    params: idParamsSchema,
    produces: 'image/jpeg',
    async handle({ db, config, params, response }) {
      const item = await findPublishedNewsItem(db, params.id);
      if (!item) throw createNotFoundError();
      const image = await getPreviewImage(
        getPublicMediaDirectory(config),
        item.imageUrl,
      );
      response.set('Cache-Control', 'no-cache').type('jpeg').send(image);
    },
  });
}
