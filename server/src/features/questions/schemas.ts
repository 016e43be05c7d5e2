import { z } from 'zod';
import { editableRecordSchema } from '../../http/crud.js';
import {
  createOptionalTextSchema,
  createTextSchema,
} from '../../http/schemas.js';
import { MAX_QUESTION_LENGTH, MIN_QUESTION_LENGTH } from '../../sharedRules.js';
import { questionStatus, questionTopic } from './tables.js';

export const MAX_ANSWER_LENGTH = 20_000;

export const questionTopicSchema = z
  .enum(questionTopic.enumValues)
  .meta({ id: 'QuestionTopic' });

export const questionStatusSchema = z
  .enum(questionStatus.enumValues)
  .meta({ id: 'QuestionStatus' });

/** The app's `countQuestionCharacters` applies the same normalization. */
const questionTextSchema = z
  .string()
  .transform((text) => text.normalize('NFC').replace(/\r\n?/g, '\n'))
  .pipe(createTextSchema(MAX_QUESTION_LENGTH, MIN_QUESTION_LENGTH))
  .meta({ description: '20 to 1,000 code points, trimmed and in NFC form' });

export const questionInputSchema = z.object({
  id: z.uuid(),
  topic: questionTopicSchema,
  text: questionTextSchema,
  isPublic: z.boolean().default(false),
});

export type QuestionInput = z.output<typeof questionInputSchema>;

const questionFields = {
  id: z.uuid(),
  topic: questionTopicSchema,
  text: z.string(),
  status: questionStatusSchema,
  isPublic: z.boolean(),
  answer: z.string().nullable(),
  scholarTitle: z.string().nullable(),
  rejectionReason: z.string().nullable(),
  createdAt: z.date(),
  answeredAt: z.date().nullable(),
};

/** For the asker alone, because of `userId`. */
export const questionSchema = z
  .object({ ...questionFields, userId: z.uuid() })
  .meta({ id: 'Question' });

export const publicAnswerSchema = z
  .object({
    id: z.uuid(),
    topic: questionTopicSchema,
    text: z.string(),
    answer: z.string(),
    excerpt: z.string(),
    status: questionStatusSchema,
    isPublic: z.boolean(),
    scholarTitle: z.string(),
    answeredAt: z.date(),
  })
  .meta({ id: 'PublicAnswer' });

export type PublicAnswer = z.infer<typeof publicAnswerSchema>;

export const staffQuestionSchema = editableRecordSchema
  .extend({
    ...questionFields,
    publishedText: z.string(),
    publishedAnswer: z.string().nullable(),
    scholarId: z.uuid().nullable(),
    assignedAt: z.date().nullable(),
  })
  .meta({ id: 'StaffQuestion' });

export const questionReviewSchema = z.object({
  /** Read only while the question is open. Null makes it pending. */
  scholarId: z.uuid().nullable(),
  publishedText: createTextSchema(MAX_QUESTION_LENGTH),
  /** Read only once the question is answered. */
  publishedAnswer: createOptionalTextSchema(MAX_ANSWER_LENGTH),
});

/** It has no field that identifies the asker, and not the original text. */
export const assignedQuestionSchema = editableRecordSchema
  .extend({
    topic: questionTopicSchema,
    status: questionStatusSchema,
    isPublic: z.boolean(),
    publishedText: z.string(),
    answer: z.string().nullable(),
    publishedAnswer: z.string().nullable(),
    draft: z.string().nullable(),
    answeredAt: z.date().nullable(),
  })
  .meta({ id: 'AssignedQuestion' });
