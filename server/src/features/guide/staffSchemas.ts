import { z } from 'zod';
import { editableRecordSchema } from '../../http/crud.js';
import {
  createOptionalTextSchema,
  createTextSchema,
} from '../../http/schemas.js';
import { audioIdSchema } from '../media/attachedAudio.js';
import { verseReferenceSchema } from '../quran/verseReference.js';
import { GUIDE_TYPES } from './constants.js';
import { guideTopicSchema } from './schemas.js';
import { guideStatus } from './tables.js';

const MAX_STEP_COUNT = 40;
const MAX_QUOTATION_LENGTH = 2000;

export const guideTypeSchema = z.enum(GUIDE_TYPES).meta({ id: 'GuideType' });
export const guideStatusSchema = z.enum(guideStatus.enumValues);

const quotationInputFields = {
  verseReference: verseReferenceSchema,
  textAr: createOptionalTextSchema(MAX_QUOTATION_LENGTH),
  textFr: createOptionalTextSchema(MAX_QUOTATION_LENGTH),
};

const stepInputSchema = z.object({
  imageId: z.uuid('Ajoutez une image.'),
  title: createTextSchema(80),
  caption: createTextSchema(600),
  audioId: audioIdSchema,
  transliteration: createOptionalTextSchema(MAX_QUOTATION_LENGTH),
  ...quotationInputFields,
});

export const guideItemInputSchema = z.object({
  type: guideTypeSchema,
  topic: guideTopicSchema,
  status: guideStatusSchema.default('draft'),
  title: createTextSchema(120),
  body: createOptionalTextSchema(10_000).transform((body) => body ?? ''),
  ...quotationInputFields,
  source: createOptionalTextSchema(120),
  mediaId: z.uuid().nullable().default(null),
  steps: z.array(stepInputSchema).max(MAX_STEP_COUNT).default([]),
});

export type GuideItemInput = z.output<typeof guideItemInputSchema>;

const quotationRecordFields = {
  verseReference: z.string().nullable(),
  textAr: z.string().nullable(),
  textFr: z.string().nullable(),
};

export const staffGuideItemSchema = editableRecordSchema
  .extend({
    type: guideTypeSchema,
    topic: guideTopicSchema,
    status: guideStatusSchema,
    title: z.string(),
    body: z.string(),
    ...quotationRecordFields,
    source: z.string().nullable(),
    mediaId: z.uuid().nullable(),
    steps: z.array(
      z.object({
        imageId: z.uuid(),
        title: z.string(),
        caption: z.string(),
        transliteration: z.string().nullable(),
        audioId: audioIdSchema,
        ...quotationRecordFields,
      }),
    ),
  })
  .meta({ id: 'StaffGuideItem' });
