import type { z } from 'zod';
import { PHONE_PATTERN, TYPOGRAPHIC_HYPHENS } from '../sharedRules.js';
import { createTextSchema, removeInvisibleMarks } from './schemas.js';

/** A phone number with any of the usual separators. It is stored as it was seen. */
export function createPhoneSchema(minDigitCount: number): z.ZodString {
  return createTextSchema(60)
    .overwrite((value) =>
      removeInvisibleMarks(value)
        .replace(TYPOGRAPHIC_HYPHENS, '-')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .refine(
      (value) =>
        PHONE_PATTERN.test(value) &&
        value.replace(/\D/g, '').length >= minDigitCount,
      'Ce numéro de téléphone est incorrect.',
    );
}
