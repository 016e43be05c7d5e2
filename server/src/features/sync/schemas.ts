import { z } from 'zod';
import { createTextSchema } from '../../http/schemas.js';
import type { RecordKind } from './tables.js';

export const MAX_BATCH_SIZE = 500;

const targetIdSchema = createTextSchema(100);

const VALUE_SCHEMAS = {
  bookmark: z.object({
    targetType: z.enum(['verse', 'invocation', 'guide', 'lesson']),
    targetId: targetIdSchema,
  }),
  progress: z.object({
    targetType: z.enum(['lesson', 'guide']),
    targetId: targetIdSchema,
    positionSec: z.number().min(0),
    durationSec: z.number().min(0),
    isFinished: z.boolean(),
  }),
  attempt: z.object({
    theme: createTextSchema(100),
    score: z.int().min(0).max(10),
    takenAt: z.iso.datetime(),
  }),
  preference: z.object({ isEnabled: z.boolean() }),
};

export function createChangeSchema<Kind extends RecordKind>(kind: Kind) {
  return z.object({
    key: createTextSchema(120),
    value: z.nullable(VALUE_SCHEMAS[kind]).describe('Null deletes the record'),
    changedAt: z.int().min(0).describe('Milliseconds since the epoch'),
  });
}

function createRecordSchema<Kind extends RecordKind>(kind: Kind) {
  return createChangeSchema(kind).extend({ kind: z.literal(kind) });
}

export const memberRecordSchema = z
  .discriminatedUnion('kind', [
    createRecordSchema('bookmark'),
    createRecordSchema('progress'),
    createRecordSchema('attempt'),
    createRecordSchema('preference'),
  ])
  .meta({ id: 'MemberRecord' });

export const changePageSchema = z.object({
  items: z.array(memberRecordSchema),
  cursor: z.int(),
  hasMore: z.boolean(),
});
