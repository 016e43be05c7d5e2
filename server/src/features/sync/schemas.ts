import { z } from 'zod';
import { createTextSchema } from '../../http/schemas.js';
import { recordKind } from './tables.js';

export const MAX_BATCH_SIZE = 500;

const targetIdSchema = createTextSchema(100);

/** The bound is far above the duration of any recording. */
const secondsSchema = z.number().min(0).max(10_000_000);

const bookmarkSchema = z.object({
  targetType: z.enum(['verse', 'invocation', 'guide', 'lesson']),
  targetId: targetIdSchema,
});

const progressSchema = z.object({
  targetType: z.enum(['lesson', 'guide']),
  targetId: targetIdSchema,
  positionSec: secondsSchema,
  durationSec: secondsSchema,
  isFinished: z.boolean(),
});

const attemptSchema = z.object({
  theme: createTextSchema(100),
  score: z.int().min(0).max(10),
  takenAt: z.iso.datetime(),
});

const preferenceSchema = z.object({ isEnabled: z.boolean() });

/** Its key is a question's id. `digest` identifies the answer or the refusal that was read. */
const answerReadSchema = z.object({ digest: createTextSchema(100) });

const QURAN_PAGE_COUNT = 604;

const readingPlanSchema = z.object({
  id: z.uuid(),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  ramadanYear: z
    .int()
    .min(1400)
    .max(1600)
    .nullable()
    .describe('When set, the dates follow that Ramadan'),
  initialPageCount: z
    .int()
    .min(0)
    .max(QURAN_PAGE_COUNT)
    .describe('The pages read before the plan'),
});

/** Its key is the page's number. The highest page of a plan is that plan's position. */
const pageReadSchema = z.object({
  planId: z.uuid(),
  page: z.int().min(1).max(QURAN_PAGE_COUNT),
  date: z.iso.date(),
});

function createChangeSchema<Value extends z.ZodObject>(valueSchema: Value) {
  return z.object({
    key: createTextSchema(120),
    value: z.nullable(valueSchema).describe('Null deletes the record'),
    changedAt: z.int().min(0).describe('Milliseconds since the epoch'),
  });
}

export const CHANGE_SCHEMAS = {
  bookmark: createChangeSchema(bookmarkSchema),
  progress: createChangeSchema(progressSchema),
  attempt: createChangeSchema(attemptSchema),
  preference: createChangeSchema(preferenceSchema),
  answerRead: createChangeSchema(answerReadSchema),
  readingPlan: createChangeSchema(readingPlanSchema),
  pageRead: createChangeSchema(pageReadSchema),
};

export const memberRecordSchema = z
  .discriminatedUnion('kind', [
    CHANGE_SCHEMAS.bookmark.extend({ kind: z.literal('bookmark') }),
    CHANGE_SCHEMAS.progress.extend({ kind: z.literal('progress') }),
    CHANGE_SCHEMAS.attempt.extend({ kind: z.literal('attempt') }),
    CHANGE_SCHEMAS.preference.extend({ kind: z.literal('preference') }),
    CHANGE_SCHEMAS.answerRead.extend({ kind: z.literal('answerRead') }),
    CHANGE_SCHEMAS.readingPlan.extend({ kind: z.literal('readingPlan') }),
    CHANGE_SCHEMAS.pageRead.extend({ kind: z.literal('pageRead') }),
  ])
  .meta({ id: 'MemberRecord' });

export const changeQuerySchema = z.object({
  cursor: z.coerce.number().int().min(0).default(0),
  /** The default is what version 1.0 of the app reads, which sends no list. It must never grow. */
  kinds: createTextSchema(500)
    .default('bookmark,progress,attempt,preference')
    .describe('The comma-separated kinds that the app can read')
    .transform((list) =>
      recordKind.enumValues.filter((kind) => list.split(',').includes(kind)),
    ),
});

export const changePageSchema = z.object({
  items: z.array(memberRecordSchema),
  cursor: z.int(),
  hasMore: z.boolean(),
  epoch: z
    .string()
    .describe(
      'When it changes, the server may have lost records: send them all again, and read from cursor 0',
    ),
});
