import { z } from 'zod';
import { EMAIL_PATTERN, INVISIBLE_MARKS } from '../sharedRules.js';
import { normalizeText } from './normalizeText.js';

/** PostgreSQL rejects NUL in text, and unpaired surrogates in JSON. */
function isStorableText(value: string): boolean {
  return !value.includes('\0') && !/\p{Surrogate}/u.test(value);
}

/** Text as it was typed, such as a password. */
export const untrimmedTextSchema = z
  .string()
  .refine(isStorableText, 'Ce texte contient un caractère non autorisé.');

/** Trimmed text. Use it for every string that a client sends. Lengths count code points. */
export function createTextSchema(
  maxLength: number,
  minLength = 1,
): z.ZodString {
  return untrimmedTextSchema
    .overwrite(normalizeText)
    .min(minLength)
    .max(maxLength);
}

/** Trimmed text for a nullable column: missing, null and blank all give null. */
export function createOptionalTextSchema(
  maxLength: number,
): z.ZodType<string | null, string | null | undefined> {
  return createTextSchema(maxLength, 0)
    .nullish()
    .transform((value) => value || null);
}

export function removeInvisibleMarks(text: string): string {
  return text.replace(INVISIBLE_MARKS, '');
}

export const emailSchema = z
  .string()
  .overwrite(removeInvisibleMarks)
  .trim()
  .toLowerCase()
  .max(254)
  .check(
    z.email({
      pattern: EMAIL_PATTERN,
      error: 'Cette adresse e-mail est incorrecte.',
    }),
  );

export const httpsUrlSchema = createTextSchema(500).check(
  z.url({
    protocol: /^https$/,
    error: 'L’adresse doit commencer par https://',
  }),
);

/** An ISO 8601 instant in a request. A response declares `z.date()`. */
export const dateTimeInputSchema = z.iso
  .datetime({ offset: true })
  .refine((value) => /^(19|2\d)/.test(value), 'Cette date est incorrecte.')
  .transform((value) => new Date(value));

export const idParamsSchema = z.object({ id: z.uuid() });

export const pageNumberSchema = z.coerce
  .number()
  .int()
  .min(1)
  .max(100_000)
  .default(1);

export const errorSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'ApiError' });
