import { z } from 'zod';
import { editableRecordSchema } from '../../http/crud.js';
import { createTextSchema } from '../../http/schemas.js';
import { audioIdSchema } from '../media/attachedAudio.js';

const nameFields = {
  textAr: createTextSchema(80),
  transliteration: createTextSchema(80),
  meaningFr: createTextSchema(120),
  explanation: createTextSchema(1000),
};

export const divineNameSchema = z
  .object({
    id: z.uuid(),
    number: z.int(),
    ...nameFields,
    audioUrl: z.string().nullable(),
  })
  .meta({ id: 'DivineName' });

export type DivineName = z.infer<typeof divineNameSchema>;

export const divineNameInputSchema = z.object({
  ...nameFields,
  audioId: audioIdSchema,
});

export const staffDivineNameSchema = editableRecordSchema
  .extend({ number: z.int(), ...nameFields, audioId: z.uuid().nullable() })
  .meta({ id: 'StaffDivineName' });
