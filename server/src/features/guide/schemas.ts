import { z } from 'zod';
import { recordingSchema } from '../media/recordings.js';
import { GUIDE_TOPICS } from './constants.js';

export const guideTopicSchema = z.enum(GUIDE_TOPICS).meta({ id: 'GuideTopic' });

const quotationSchema = z
  .object({
    textAr: z.string(),
    textFr: z.string(),
    /** True for Uthmani text, which needs the Quran font. */
    isQuran: z.boolean(),
  })
  .meta({ id: 'GuideQuotation' });

const stepSchema = z
  .object({
    title: z.string(),
    caption: z.string(),
    imageUrl: z.string(),
    thumbnailUrl: z.string(),
    // `.nullable()` on a named schema generates an intersection type that excludes null.
    quotation: z.union([quotationSchema, z.null()]),
    transliteration: z.string().nullable(),
    audioUrl: z.string().nullable(),
  })
  .meta({ id: 'GuideStep' });

const commonSchema = z.object({
  id: z.uuid(),
  topic: guideTopicSchema,
  title: z.string(),
  /** Markdown. */
  body: z.string(),
  mediaUrl: z.null(),
  images: z.array(z.string()).describe('The images of the steps, in order.'),
});

export const guideItemSchema = z
  .union([
    commonSchema
      .extend({
        type: z.literal('reminder'),
        quotation: quotationSchema,
        source: z.string(),
      })
      .meta({ id: 'GuideReminder' }),
    commonSchema
      .extend({
        type: recordingSchema.shape.mediaType,
        ...recordingSchema.omit({ mediaType: true }).shape,
      })
      .meta({ id: 'GuideRecording' }),
    commonSchema
      .extend({ type: z.literal('illustrated'), steps: z.array(stepSchema) })
      .meta({ id: 'IllustratedGuide' }),
  ])
  .meta({ id: 'GuideItem' });

export type GuideQuotation = z.infer<typeof quotationSchema>;
export type GuideStep = z.infer<typeof stepSchema>;
export type GuideItem = z.infer<typeof guideItemSchema>;
