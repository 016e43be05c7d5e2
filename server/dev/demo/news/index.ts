import path from 'node:path';
import { z } from 'zod';
import type { Context } from '../../../src/context.js';
import { DAY_MS, HOUR_MS } from '../../../src/durations.js';
import { storeImage } from '../../../src/features/media/images.js';
import { storeRecording } from '../../../src/features/media/recordings.js';
import { getMediaUrl } from '../../../src/features/media/storage.js';
import type { Media } from '../../../src/features/media/tables.js';
import { schedulePublication } from '../../../src/features/news/publication.js';
import {
  newsInputSchema,
  newsStatusSchema,
} from '../../../src/features/news/schemas.js';
import { newsItems, type NewsRow } from '../../../src/features/news/tables.js';
import { getDemoMediaPath } from '../media.js';
import { quotePassage } from '../quotePassage.js';
import itemsJson from './items.json' with { type: 'json' };

/** Newest first. `image` names an SVG file of this directory, and `recording` a file of `dev/media`. */
const items = newsInputSchema
  .extend({
    image: z.string().optional(),
    recording: z.string().optional(),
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

function getCollectionDates(): Partial<NewsRow> {
  return {
    raisedUpdatedAt: new Date(Date.now() - HOUR_MS),
    collectionEndDate: new Date(Date.now() + 12 * DAY_MS)
      .toISOString()
      .slice(0, 10),
  };
}

export async function loadDemoNews(context: Context): Promise<void> {
  const images = new Map<string | undefined, Media>();
  for (const name of new Set(items.flatMap(({ image }) => image ?? []))) {
    images.set(
      name,
      await storeImage(context, path.join(import.meta.dirname, `${name}.svg`)),
    );
  }
  const values = [];
  for (const [index, item] of items.entries()) {
    const recording = item.recording
      ? await storeRecording(context, getDemoMediaPath(item.recording))
      : null;
    values.push({
      ...item,
      ...(item.donationUrl && getCollectionDates()),
      body: expandBody(item.body, images.get(item.image)),
      imageId: images.get(item.image)?.id,
      mediaId: recording?.id,
      publishedAt: getPublishedAt(item.status, index),
      openingCount:
        item.status === 'published' ? Math.round(1200 / (index + 2)) : 0,
    });
  }
  const rows = await context.db.insert(newsItems).values(values).returning();
  for (const row of rows) await schedulePublication(context.db, row);
}
