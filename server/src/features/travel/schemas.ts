import { z } from 'zod';
import { editableRecordSchema } from '../../http/crud.js';
import {
  createOptionalTextSchema,
  createTextSchema,
  httpsUrlSchema,
} from '../../http/schemas.js';

const countryFields = {
  code: z.string(),
  name: z.string(),
  nameAr: z.string().nullable(),
  summary: z.string(),
  passports: z.string(),
  notes: z.string().nullable(),
  documents: z.array(
    z.object({
      key: z.string().describe('Identifies the document when it is renamed.'),
      title: z.string(),
      note: z.string().nullable(),
    }),
  ),
  links: z.array(z.object({ label: z.string(), url: z.string() })),
};

export const travelCountrySchema = z
  .object({ ...countryFields, updatedAt: z.date() })
  .meta({ id: 'TravelCountry' });

const documentSchema = z.object({
  key: createOptionalTextSchema(120).optional(),
  title: createTextSchema(120),
  note: createOptionalTextSchema(500),
});

const linkSchema = z.object({
  label: createTextSchema(80),
  url: httpsUrlSchema,
});

export const travelCountryInputSchema = z.object({
  code: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, 'Indiquez les deux lettres du pays, comme MA.'),
  name: createTextSchema(80),
  nameAr: createOptionalTextSchema(20),
  summary: createTextSchema(80),
  passports: createTextSchema(200),
  notes: createOptionalTextSchema(4000),
  documents: z
    .array(documentSchema)
    .min(1, 'Ajoutez au moins un document.')
    .max(30)
    .refine(
      (items) => new Set(items.map(({ title }) => title)).size === items.length,
      'Deux documents portent le même titre.',
    ),
  links: z.array(linkSchema).max(6).default([]),
});

export const staffTravelCountrySchema = editableRecordSchema
  .extend({ ...countryFields, revisedAt: z.date() })
  .meta({ id: 'StaffTravelCountry' });
