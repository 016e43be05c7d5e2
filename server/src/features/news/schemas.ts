import { z } from 'zod';
import { editableRecordSchema } from '../../http/crud.js';
import { createTextSchema, dateTimeInputSchema } from '../../http/schemas.js';
import { recordingSchema } from '../media/recordings.js';
import {
  collectionInputFields,
  collectionSchema,
  optionalDateSchema,
} from './collection.js';
import { newsCategory, newsStatus } from './tables.js';

export const newsCategorySchema = z
  .enum(newsCategory.enumValues)
  .meta({ id: 'NewsCategory' });

export const newsStatusSchema = z.enum(newsStatus.enumValues);

export const newsItemSchema = z
  .object({
    id: z.uuid(),
    category: newsCategorySchema,
    title: z.string(),
    body: z.string(),
    imageUrl: z.string().nullable(),
    thumbnailUrl: z.string().nullable(),
    publishedAt: z.date(),
    status: newsStatusSchema,
    pinnedUntil: z.iso.date().nullable(),
    collection: z.union([collectionSchema, z.null()]),
    recording: recordingSchema.nullable(),
  })
  .meta({ id: 'NewsItem' });

export type NewsItem = z.infer<typeof newsItemSchema>;

export const newsInputSchema = z.object({
  category: newsCategorySchema,
  title: createTextSchema(120),
  body: createTextSchema(20_000),
  imageId: z.uuid().nullable().default(null),
  mediaId: z.uuid().nullable().default(null),
  pinnedUntil: optionalDateSchema,
  ...collectionInputFields,
  status: newsStatusSchema.default('draft'),
  /** Read only when `status` is `scheduled`. */
  publishedAt: dateTimeInputSchema.nullish(),
  shouldNotify: z.boolean().default(false),
});

export type NewsInput = z.output<typeof newsInputSchema>;

export const staffNewsItemSchema = editableRecordSchema
  .extend({
    category: newsCategorySchema,
    title: z.string(),
    body: z.string(),
    imageId: z.uuid().nullable(),
    mediaId: z.uuid().nullable(),
    pinnedUntil: z.iso.date().nullable(),
    donationUrl: z.string().nullable(),
    goalAmount: z.int().nullable(),
    raisedAmount: z.int().nullable(),
    collectionEndDate: z.iso.date().nullable(),
    status: newsStatusSchema,
    publishedAt: z.date().nullable(),
    shouldNotify: z.boolean(),
    notifiedAt: z.date().nullable(),
    receivedCount: z.int().nullable(),
    openingCount: z.int(),
  })
  .meta({ id: 'StaffNewsItem' });
