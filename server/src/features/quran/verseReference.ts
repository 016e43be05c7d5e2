import { createOptionalTextSchema } from '../../http/schemas.js';
import { findPassage } from './passages.js';

const MAX_PASSAGE_LENGTH = 2000;

/** Turns `Coran 2 : 255` and `112.1–4` into `2:255` and `112:1-4`. */
function normalizeVerseReference(text: string): string {
  return text
    .replace(/^coran|\s/gi, '')
    .replace(/[./]/, ':')
    .replace(/[–—]/, '-');
}

/** The optional verses that staff quote in a form. */
export const verseReferenceSchema = createOptionalTextSchema(30)
  .transform((text) => text && normalizeVerseReference(text))
  .refine((reference) => reference === null || findPassage(reference), {
    message:
      'Ces versets n’existent pas. Écrivez par exemple 2:255 ou 112:1-4.',
    abort: true,
  })
  .refine(
    (reference) =>
      (findPassage(reference ?? '')?.textAr.length ?? 0) <= MAX_PASSAGE_LENGTH,
    'Ce passage est trop long. Choisissez moins de versets.',
  );
