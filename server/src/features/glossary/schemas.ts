import { z } from 'zod';
import { editableRecordSchema } from '../../http/crud.js';
import {
  createOptionalTextSchema,
  createTextSchema,
} from '../../http/schemas.js';

const termFields = {
  term: createTextSchema(80),
  termAr: createTextSchema(80),
  meaningFr: createTextSchema(120),
  alternateSpellings: z.string(),
  definition: createTextSchema(1000),
};

export const glossaryTermSchema = z
  .object({ id: z.uuid(), ...termFields })
  .meta({ id: 'GlossaryTerm' });

export type GlossaryTerm = z.infer<typeof glossaryTermSchema>;

export const glossaryTermInputSchema = z.object({
  ...termFields,
  alternateSpellings: createOptionalTextSchema(200).transform(
    (value) => value ?? '',
  ),
});

export const staffGlossaryTermSchema = editableRecordSchema
  .extend(termFields)
  .meta({ id: 'StaffGlossaryTerm' });
