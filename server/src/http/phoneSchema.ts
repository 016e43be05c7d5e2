import type { z } from 'zod';
import { createTextSchema } from './schemas.js';

const MAX_DIGIT_COUNT = 17;

/** A phone number with any of the usual separators. It is stored as it was typed. */
export function createPhoneSchema(minDigitCount: number): z.ZodString {
  return createTextSchema(40).refine((value) => {
    const digitCount = value.replace(/\D/g, '').length;
    return (
      /^\(?\+?[\d\s()./-]+$/.test(value) &&
      digitCount >= minDigitCount &&
      digitCount <= MAX_DIGIT_COUNT
    );
  }, 'Ce numéro de téléphone est incorrect.');
}
