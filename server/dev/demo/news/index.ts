import path from 'node:path';
import { z } from 'zod';
import type { Context } from '../../../src/context.js';
import { HOUR_MS } from '../../../src/durations.js';
import { storeImage } from '../../../src/features/media/images.js';
import { getMediaUrl } from '../../../src/features/media/storage.js';
import type { Media } from '../../../src/features/media/tables.js';
import { schedulePublication } from '../../../src/features/news/publication.js';
import {
  newsInputSchema,
  newsStatusSchema,
} from '../../../src/features/news/schemas.js';
import { newsItems } from '../../../src/features/news/tables.js';
import { quotePassage } from '../quotePassage.js';
import itemsJson from './items.json' with { type: 'json' };

/** Newest first. `image` names an SVG file of this directory. */
const items = newsInputSchema
  .extend({
    image: z.string().optional(),
    status: newsStatusSchema.default('published'),
  })
  .array()
  .parse(itemsJson);

/** Replaces `{{2:183}}` with that Quran passage, and `{{image}}` with the URL of `image`. */
function expandBody(body: string, image: Media | undefined): string {
  return body.replace(/\{\{(.+?)\}\}/g, (_match, name: string) => {
    if (name === 'image' && image) return getMediaUrl(image);
    return quotePassage(name);
  });
}

function getPublishedAt(status: string, index: number): Date | null {
  if (status === 'draft') return null;
  const ageHours = status === 'scheduled' ? -72 : 2 + index * 25;
  return new Date(Date.now() - ageHours * HOUR_MS);
}

export async function loadDemoNews(context: Context): Promise<void> {
  const images = new Map<string | undefined, Media>();
  for (const name of new Set(items.flatMap(({ image }) => image ?? []))) {
    images.set(
      name,
      await storeImage(context, path.join(import.meta.dirname, `${name}.svg`)),
    );
  }
  const rows = await context.db
    .insert(newsItems)
    .values(
      items.map((item, index) => ({
        ...item,
        body: expandBody(item.body, images.get(item.image)),
        imageId: images.get(item.image)?.id,
        publishedAt: getPublishedAt(item.status, index),
      })),
    )
    .returning();
  for (const row of rows) await schedulePublication(context.db, row);
}
