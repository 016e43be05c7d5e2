import { z } from 'zod';
import { editableRecordSchema } from '../../http/crud.js';
import {
  createOptionalTextSchema,
  createTextSchema,
} from '../../http/schemas.js';
import { topicIconSchema } from '../content/topicIcons.js';
import { audioIdSchema } from '../media/attachedAudio.js';
import { verseReferenceSchema } from '../quran/verseReference.js';
import { occasionGroup } from './tables.js';

const MAX_TEXT_LENGTH = 4000;

const invocationFields = {
  title: createTextSchema(120),
  transliteration: createTextSchema(MAX_TEXT_LENGTH),
  repeatCount: z.int().min(1).max(1000),
};

const invocationSchema = z
  .object({
    id: z.uuid(),
    occasion: z.string().describe('The title of the occasion.'),
    ...invocationFields,
    textAr: z.string(),
    textFr: z.string(),
    /** True when `textAr` is Uthmani text, which needs the Quran font. */
    isQuranic: z.boolean(),
    source: z.string(),
    note: z.string().nullable(),
    audioUrl: z.string().nullable(),
  })
  .meta({ id: 'Invocation' });

export type Invocation = z.infer<typeof invocationSchema>;

export const occasionInputSchema = z.object({
  title: createTextSchema(80),
  group: z.enum(occasionGroup.enumValues).meta({ id: 'OccasionGroup' }),
  icon: topicIconSchema,
});

export const occasionSchema = occasionInputSchema
  .extend({ id: z.uuid(), invocations: z.array(invocationSchema) })
  .meta({ id: 'Occasion' });

export type Occasion = z.infer<typeof occasionSchema>;

export const staffOccasionSchema = editableRecordSchema
  .extend(occasionInputSchema.shape)
  .meta({ id: 'StaffOccasion' });

const staffInvocationFields = {
  ...invocationFields,
  occasionId: z.uuid(),
  source: createTextSchema(200),
};

export const invocationInputSchema = z
  .object({
    ...staffInvocationFields,
    verseReference: verseReferenceSchema,
    textAr: createOptionalTextSchema(MAX_TEXT_LENGTH),
    textFr: createOptionalTextSchema(MAX_TEXT_LENGTH),
    note: createOptionalTextSchema(500),
    audioId: audioIdSchema,
  })
  .superRefine((input, context) => {
    const isQuranic = input.verseReference !== null;
    const message = isQuranic
      ? 'Laissez ce champ vide\u00a0: le texte vient des versets indiqués.'
      : 'Saisissez ce texte, ou indiquez des versets.';
    for (const field of ['textAr', 'textFr'] as const) {
      const isTyped = input[field] !== null;
      if (isTyped === isQuranic) {
        context.addIssue({ code: 'custom', path: [field], message });
      }
    }
  });

export const staffInvocationSchema = editableRecordSchema
  .extend({
    ...staffInvocationFields,
    verseReference: z.string().nullable(),
    textAr: z.string().nullable(),
    textFr: z.string().nullable(),
    note: z.string().nullable(),
    audioId: z.uuid().nullable(),
  })
  .meta({ id: 'StaffInvocation' });
