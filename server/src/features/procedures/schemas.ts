import { z } from 'zod';
import { editableRecordSchema } from '../../http/crud.js';
import { createPhoneSchema } from '../../http/phoneSchema.js';
import {
  createOptionalTextSchema,
  createTextSchema,
} from '../../http/schemas.js';
import { procedureCountry } from './tables.js';

/** Emergency numbers can be as short as "15". */
const phoneSchema = createPhoneSchema(2);

export const procedureCountrySchema = z
  .enum(procedureCountry.enumValues)
  .meta({ id: 'ProcedureCountry' });

const stepFields = {
  countryCode: procedureCountrySchema,
  title: createTextSchema(80),
  body: createTextSchema(4000),
  phone: z.string().nullable(),
  otherPhones: z.array(
    z.object({ label: z.string(), number: z.string(), isSmsOnly: z.boolean() }),
  ),
};

export const procedureStepSchema = z
  .object({ id: z.uuid(), order: z.int(), ...stepFields })
  .meta({ id: 'ProcedureStep' });

export const procedureStepInputSchema = z.object({
  ...stepFields,
  phone: createOptionalTextSchema(40).pipe(phoneSchema.nullable()),
  otherPhones: z
    .array(
      z.object({
        label: createTextSchema(80),
        number: phoneSchema,
        isSmsOnly: z.boolean().default(false),
      }),
    )
    .max(6)
    .default([]),
});

export const staffProcedureStepSchema = editableRecordSchema
  .extend({ ...stepFields, position: z.int() })
  .meta({ id: 'StaffProcedureStep' });
