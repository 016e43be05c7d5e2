import { z } from 'zod';
import { createPhoneSchema } from '../../http/phoneSchema.js';
import {
  createOptionalTextSchema,
  createTextSchema,
  dateTimeInputSchema,
  emailSchema,
  removeInvisibleMarks,
} from '../../http/schemas.js';
import {
  MAX_CONTACT_NAME_LENGTH,
  MAX_REQUEST_MESSAGE_LENGTH,
  MIN_CONTACT_DIGIT_COUNT,
} from '../../sharedRules.js';
import { partnerKindSchema } from '../partners/schemas.js';
import {
  partnerRequests,
  partnerRequestStatus,
  translationDirection,
} from './tables.js';

export const requestStatusSchema = z
  .enum(partnerRequestStatus.enumValues)
  .meta({ id: 'PartnerRequestStatus' });

const directionSchema = z.enum(translationDirection.enumValues);
const phoneSchema = createPhoneSchema(MIN_CONTACT_DIGIT_COUNT);

export function isEmailAddress(contact: string): boolean {
  return emailSchema.safeParse(contact).success;
}

export const requestInputSchema = z.object({
  id: z.uuid(),
  partnerId: z.uuid(),
  contactName: createTextSchema(MAX_CONTACT_NAME_LENGTH),
  contact: createTextSchema(254)
    .overwrite(removeInvisibleMarks)
    .refine(
      (contact) =>
        isEmailAddress(contact) || phoneSchema.safeParse(contact).success,
      'Indiquez un numéro ou un e-mail valide.',
    ),
  // Multipart encoders may write a line break as CRLF, which would count twice.
  message: z
    .string()
    .transform((message) => message.replaceAll('\r\n', '\n'))
    .pipe(createTextSchema(MAX_REQUEST_MESSAGE_LENGTH)),
  translationDirection: directionSchema.optional(),
  // React Native percent-encodes the name of the file part, so the app sends it separately.
  fileName: createOptionalTextSchema(1000),
  /** Marks a request that the server lost in a restore. Its partner is not mailed again. */
  firstSentAt: dateTimeInputSchema.optional(),
});

export type RequestInput = z.output<typeof requestInputSchema>;

export const partnerRequestSchema = z
  .object({
    id: z.uuid(),
    partnerId: z.uuid(),
    partner: z.object({
      id: z.uuid(),
      name: z.string(),
      kind: partnerKindSchema,
    }),
    contactName: z.string(),
    contact: z.string(),
    message: z.string(),
    translationDirection: directionSchema.nullable(),
    attachment: z
      .object({ fileName: z.string(), sizeBytes: z.int() })
      .nullable(),
    status: requestStatusSchema,
    createdAt: z.date(),
  })
  .meta({ id: 'PartnerRequest' });

export const staffPartnerRequestSchema = z
  .object({
    ...partnerRequestSchema.shape,
    partner: partnerRequestSchema.shape.partner.extend({ email: z.string() }),
    mailedAt: z.date().nullable(),
    mailFailure: z.enum(partnerRequests.mailFailure.enumValues).nullable(),
    closedAt: z.date().nullable(),
  })
  .meta({ id: 'StaffPartnerRequest' });
