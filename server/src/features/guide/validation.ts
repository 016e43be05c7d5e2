import type { Database } from '../../db/database.js';
import { createValidationError } from '../../http/errors.js';
import { requireMedia } from '../media/usage.js';
import type { GuideItemInput } from './staffSchemas.js';
import type { StoredQuotation } from './tables.js';

const EMPTY_TYPE_FIELDS = {
  verseReference: null,
  textAr: null,
  textFr: null,
  source: null,
  mediaId: null,
  steps: [],
} satisfies Partial<GuideItemInput>;

type TypeFields = Partial<Pick<GuideItemInput, keyof typeof EMPTY_TYPE_FIELDS>>;

/** `fieldPrefix` locates the quotation in the form, such as `steps.2.`. */
function validateQuotation(
  { verseReference, textAr, textFr }: StoredQuotation,
  fieldPrefix = '',
): StoredQuotation {
  if (verseReference && (textAr || textFr)) {
    throw createValidationError({
      [`${fieldPrefix}verseReference`]:
        'Indiquez soit des versets, soit un texte et sa traduction.',
    });
  }
  if (!verseReference && !(textAr && textFr)) {
    throw createValidationError(
      textAr
        ? { [`${fieldPrefix}textFr`]: 'Ajoutez la traduction.' }
        : {
            [`${fieldPrefix}textAr`]:
              'Ajoutez le texte arabe, ou indiquez des versets.',
          },
    );
  }
  return { verseReference, textAr, textFr };
}

function validateReminder(input: GuideItemInput): TypeFields {
  const quotation = validateQuotation(input);
  if (quotation.verseReference) return quotation;
  if (!input.source) {
    throw createValidationError({
      source: 'Indiquez le recueil d’où vient ce texte.',
    });
  }
  return { ...quotation, source: input.source };
}

async function validateStep(
  db: Database,
  step: GuideItemInput['steps'][number],
  fieldPrefix: string,
): Promise<void> {
  await requireMedia(db, `${fieldPrefix}imageId`, step.imageId, 'image');
  await requireMedia(db, `${fieldPrefix}audioId`, step.audioId, 'audio');
  const hasQuotation =
    step.verseReference ??
    step.textAr ??
    step.textFr ??
    step.transliteration ??
    step.audioId;
  if (hasQuotation) validateQuotation(step, fieldPrefix);
}

async function validateTypeFields(
  db: Database,
  input: GuideItemInput,
): Promise<TypeFields> {
  const { type, status, mediaId, steps } = input;
  if (type === 'reminder') return validateReminder(input);
  if (type === 'illustrated') {
    if (status === 'published' && steps.length === 0) {
      throw createValidationError({
        steps: 'Ajoutez au moins une étape avant de publier.',
      });
    }
    for (const [index, step] of steps.entries()) {
      await validateStep(db, step, `steps.${index}.`);
    }
    return { steps };
  }
  if (!mediaId) throw createValidationError({ mediaId: 'Ajoutez un fichier.' });
  await requireMedia(db, 'mediaId', mediaId, type);
  return { mediaId };
}

/** Checks the fields that `input.type` needs, and empties those of the other types. */
export async function validateGuideItem(
  db: Database,
  input: GuideItemInput,
): Promise<GuideItemInput> {
  return {
    ...input,
    ...EMPTY_TYPE_FIELDS,
    ...(await validateTypeFields(db, input)),
  };
}
