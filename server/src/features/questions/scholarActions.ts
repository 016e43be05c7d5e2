import { and, eq, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/database.js';
import { ApiError } from '../../http/errors.js';
import { createVersionConflictError } from '../../http/recordChanges.js';
import {
  createOptionalTextSchema,
  createTextSchema,
} from '../../http/schemas.js';
import type { User } from '../auth/tables.js';
import { changeQuestion } from './changeQuestion.js';
import { MAX_ANSWER_LENGTH } from './schemas.js';
import { questions, type QuestionRow } from './tables.js';

const draftSchema = createOptionalTextSchema(MAX_ANSWER_LENGTH);

/** A draft leaves the version unchanged, so that it causes no conflict in an editor's form. */
const previousDraftSchema = draftSchema.describe(
  'The stored draft that the text replaces. Another one answers 409.',
);

export const draftInputSchema = z.object({
  draft: draftSchema,
  previousDraft: previousDraftSchema,
});

export const answerInputSchema = z.object({
  answer: createTextSchema(MAX_ANSWER_LENGTH),
  previousDraft: previousDraftSchema,
  publishedAnswer: createTextSchema(MAX_ANSWER_LENGTH)
    .optional()
    .describe('Read only when an editor has redacted the public answer.'),
  version: z.int().optional().describe('Checked only for a correction.'),
});

type AnswerInput = z.output<typeof answerInputSchema>;

export function isAssignedTo(scholar: User): SQL {
  return eq(questions.scholarId, scholar.id);
}

function selectAssignedQuestion(db: Database, scholar: User, id: string) {
  return db
    .select()
    .from(questions)
    .where(and(eq(questions.id, id), isAssignedTo(scholar)));
}

function requireAssignedRow([row]: QuestionRow[]): QuestionRow {
  if (row) return row;
  throw new ApiError(
    404,
    'not_found',
    'Cette question ne vous est plus confiée.',
  );
}

export async function getAssignedQuestion(
  db: Database,
  scholar: User,
  id: string,
): Promise<QuestionRow> {
  return requireAssignedRow(await selectAssignedQuestion(db, scholar, id));
}

/** The stored draft may also be `text` itself, after a lost response. */
function requireCurrentDraft(
  { draft }: QuestionRow,
  previousDraft: string | null,
  text: string | null,
): void {
  if (draft !== previousDraft && draft !== text)
    throw createVersionConflictError();
}

export function saveDraft(
  db: Database,
  scholar: User,
  id: string,
  { draft, previousDraft }: z.output<typeof draftInputSchema>,
): Promise<QuestionRow> {
  return db.transaction(async (transaction) => {
    const question = requireAssignedRow(
      await selectAssignedQuestion(transaction, scholar, id).for('update'),
    );
    if (question.status !== 'assigned') throw createVersionConflictError();
    requireCurrentDraft(question, previousDraft, draft);
    await transaction
      .update(questions)
      .set({ draft })
      .where(eq(questions.id, id));
    return { ...question, draft };
  });
}

/** The asker's text and a redacted public text are corrected separately: neither replaces the other. */
function getCorrection(
  question: QuestionRow,
  { answer, version, ...input }: AnswerInput,
): Partial<QuestionRow> | null {
  const isRedacted = question.publishedAnswer !== question.answer;
  const publishedAnswer = isRedacted
    ? (input.publishedAnswer ?? question.publishedAnswer)
    : answer;
  if (
    answer === question.answer &&
    publishedAnswer === question.publishedAnswer
  )
    return null;
  if (question.version !== version) throw createVersionConflictError();
  return { answer, publishedAnswer };
}

export function sendAnswer(
  db: Database,
  scholar: User,
  id: string,
  input: AnswerInput,
): Promise<QuestionRow> {
  return changeQuestion(db, id, isAssignedTo(scholar), (question) => {
    if (question.status === 'answered') return getCorrection(question, input);
    const { answer, previousDraft } = input;
    requireCurrentDraft(question, previousDraft, answer);
    return {
      status: 'answered',
      answer,
      publishedAnswer: answer,
      draft: null,
      scholarTitle: scholar.scholarTitle ?? 'Savant',
      answeredAt: new Date(),
    };
  });
}
