import { z } from 'zod';

/** In base64 characters. The longest will that the app's form accepts is below this. */
export const MAX_CIPHERTEXT_LENGTH = 1_200_000;

/** The largest PostgreSQL `integer`. */
const MAX_REVISION = 2 ** 31 - 1;

export const envelopeSchema = z
  .object({
    keyId: z.string().regex(/^[0-9a-f]{16}$/),
    nonce: z.base64().length(32),
    ciphertext: z
      .base64()
      .min(1)
      .max(MAX_CIPHERTEXT_LENGTH, 'Ce testament est trop long.'),
  })
  .meta({ id: 'WillEnvelope' });

export const changeSchema = z.object({
  changeId: z.uuid(),
  /** The revision that the change replaces: 0 for a member who never saved a will. */
  baseRevision: z
    .int()
    .min(0)
    .max(MAX_REVISION - 1),
  /** That revision's change. After a restore, the same number can name another one. */
  baseChangeId: z.uuid().optional(),
});

export const revisionSchema = z.object({ revision: z.int() });

export const storedWillSchema = z
  .object({
    revision: z.int(),
    changeId: z.uuid().nullable(),
    previousChangeIds: z.array(z.uuid()),
    envelope: z.union([envelopeSchema, z.null()]),
  })
  .meta({ id: 'StoredWill' });

export type WillEnvelope = z.infer<typeof envelopeSchema>;
export type StoredWill = z.infer<typeof storedWillSchema>;
export type WillChange = z.infer<typeof changeSchema> &
  Pick<StoredWill, 'envelope'>;
