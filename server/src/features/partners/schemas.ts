import { z } from 'zod';
import { editableRecordSchema } from '../../http/crud.js';
import { createPhoneSchema } from '../../http/phoneSchema.js';
import {
  createOptionalTextSchema,
  createTextSchema,
  emailSchema,
  httpsUrlSchema,
} from '../../http/schemas.js';
import { procedureCountrySchema } from '../procedures/schemas.js';
import { partnerKind } from './tables.js';

export const partnerKindSchema = z
  .enum(partnerKind.enumValues)
  .meta({ id: 'PartnerKind' });

const partnerFields = {
  kind: partnerKindSchema,
  countryCode: procedureCountrySchema,
  name: z.string(),
  summary: z.string(),
  description: z.string(),
  services: z.array(z.string()),
  email: z.string(),
  phone: z.string().nullable(),
  websiteUrl: z.string().nullable(),
};

export const partnerSchema = z
  .object({ id: z.uuid(), ...partnerFields, logoUrl: z.string().nullable() })
  .meta({ id: 'Partner' });

export const partnerInputSchema = z.object({
  kind: partnerKindSchema,
  countryCode: procedureCountrySchema.default('FR'),
  name: createTextSchema(80),
  summary: createTextSchema(80),
  description: createTextSchema(2000),
  services: z
    .array(createTextSchema(2000, 0))
    .transform((services) => [...new Set(services.filter(Boolean))])
    // The form has one field for the whole list, so the error names no index.
    .refine(
      (services) =>
        services.length <= 20 && services.every(({ length }) => length <= 120),
      'Indiquez au plus 20 services, de 120 caractères chacun.',
    )
    .default([]),
  email: emailSchema,
  phone: createOptionalTextSchema(40).pipe(createPhoneSchema(4).nullable()),
  websiteUrl: createOptionalTextSchema(500).pipe(httpsUrlSchema.nullable()),
  logoId: z.uuid().nullable().default(null),
  isPublished: z.boolean().default(true),
});

export const staffPartnerSchema = editableRecordSchema
  .extend({
    ...partnerFields,
    position: z.int(),
    logoId: z.uuid().nullable(),
    isPublished: z.boolean(),
  })
  .meta({ id: 'StaffPartner' });
