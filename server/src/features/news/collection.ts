import { z } from 'zod';
import { createValidationError } from '../../http/errors.js';
import { httpsUrlSchema, removeInvisibleMarks } from '../../http/schemas.js';
import type { NewsRow } from './tables.js';

const MAX_AMOUNT = 100_000_000;
const AMOUNT_MESSAGE = 'Indiquez un montant en euros, comme 6\u00a0000.';

export const collectionSchema = z
  .object({
    donationUrl: z.string().describe('Always https.'),
    siteName: z.string().describe('The host of `donationUrl`.'),
    goalAmount: z.int().describe('In euros.'),
    raisedAmount: z.int(),
    raisedUpdatedAt: z.date(),
    endDate: z.iso.date().describe('The last day of the collection.'),
  })
  .meta({ id: 'Collection' });

export type Collection = z.infer<typeof collectionSchema>;

/** Reads "6 000 €", "6.000" and "4080,50". Gives NaN for any other text. */
function parseAmount(text: string): number | null {
  const digits = removeInvisibleMarks(text)
    .replace(/[\s€'’]|euros?/gi, '')
    .replace(/\.(?=\d{3}\b)/g, '');
  if (digits === '') return null;
  return /^\d+([.,]\d\d?)?$/.test(digits) ? parseInt(digits, 10) : NaN;
}

/** Whole euros: cents are dropped. */
const amountSchema = z
  .union([
    z.number().transform(Math.floor),
    z.string().max(40).transform(parseAmount),
  ])
  .nullable()
  .default(null)
  .refine(
    (amount) => amount === null || (amount >= 0 && amount <= MAX_AMOUNT),
    AMOUNT_MESSAGE,
  );

export const optionalDateSchema = z.iso
  .date()
  .regex(/^2/, 'Cette date est incorrecte.')
  .or(z.literal('').transform(() => null))
  .nullable()
  .default(null);

export const collectionInputFields = {
  donationUrl: z
    .string()
    .nullish()
    .transform((url) => removeInvisibleMarks(url ?? '').trim() || null)
    .pipe(httpsUrlSchema.transform((url) => new URL(url).href).nullable()),
  goalAmount: amountSchema,
  raisedAmount: amountSchema,
  collectionEndDate: optionalDateSchema,
};

type CollectionInput = Pick<NewsRow, keyof typeof collectionInputFields>;
type CollectionValues = CollectionInput & Pick<NewsRow, 'raisedUpdatedAt'>;

const NO_COLLECTION: CollectionValues = {
  donationUrl: null,
  goalAmount: null,
  raisedAmount: null,
  collectionEndDate: null,
  raisedUpdatedAt: null,
};

/** The collection's columns: all of them for an alms item that fills in any, and otherwise none. */
export function resolveCollection(
  input: CollectionInput & Pick<NewsRow, 'category'>,
  previous: NewsRow | null,
): CollectionValues {
  const { category, donationUrl, goalAmount, collectionEndDate } = input;
  const hasAnyField =
    donationUrl ?? goalAmount ?? input.raisedAmount ?? collectionEndDate;
  if (category !== 'alms' || hasAnyField === null) return NO_COLLECTION;
  if (!donationUrl || !goalAmount || !collectionEndDate) {
    throw createValidationError({
      ...(!donationUrl && {
        donationUrl: 'Indiquez le lien de la page de don.',
      }),
      ...(!goalAmount && { goalAmount: 'Indiquez l’objectif de la collecte.' }),
      ...(!collectionEndDate && {
        collectionEndDate: 'Indiquez le dernier jour de la collecte.',
      }),
    });
  }
  const raisedAmount = input.raisedAmount ?? 0;
  return {
    donationUrl,
    goalAmount,
    raisedAmount,
    collectionEndDate,
    raisedUpdatedAt:
      previous?.raisedAmount === raisedAmount
        ? previous.raisedUpdatedAt
        : new Date(),
  };
}

export function toCollection(row: NewsRow): Collection | null {
  const { donationUrl, goalAmount, raisedUpdatedAt, collectionEndDate } = row;
  if (!donationUrl || !goalAmount || !raisedUpdatedAt || !collectionEndDate)
    return null;
  return {
    donationUrl,
    siteName: new URL(donationUrl).hostname.replace(/^www\./, ''),
    goalAmount,
    raisedAmount: row.raisedAmount ?? 0,
    raisedUpdatedAt,
    endDate: collectionEndDate,
  };
}
