import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { ApiError, createValidationError } from '../../http/errors.js';
import { applyChanges } from '../../http/recordChanges.js';
import { users } from '../auth/tables.js';
import { changeQuestion, OPEN_STATUSES } from './changeQuestion.js';
import { questionReviewSchema } from './schemas.js';
import { questions, type QuestionRow } from './tables.js';

const UNASSIGNED = {
  scholarId: null,
  status: 'pending',
  assignedAt: null,
  draft: null,
} as const;

function requireOpenQuestion({ status }: QuestionRow): void {
  if (OPEN_STATUSES.includes(status)) return;
  throw new ApiError(
    409,
    'question_closed',
    status === 'withdrawn'
      ? 'Cette question a été supprimée par son auteur.'
      : 'Cette question a déjà été traitée.',
  );
}

async function getAssignmentChanges(
  transaction: Database,
  question: QuestionRow,
  scholarId: string | null,
): Promise<Partial<QuestionRow>> {
  if (scholarId === question.scholarId) return {};
  requireOpenQuestion(question);
  if (scholarId === null) return UNASSIGNED;
  const scholarCount = await transaction.$count(
    users,
    and(
      eq(users.id, scholarId),
      eq(users.role, 'scholar'),
      eq(users.isActive, true),
    ),
  );
  if (scholarCount === 0) {
    throw createValidationError({
      scholarId: 'Choisissez un savant dont le compte est actif.',
    });
  }
  return { scholarId, status: 'assigned', assignedAt: new Date(), draft: null };
}

/** Assigns, reassigns or unassigns a question, and edits its published wording. */
export function reviewQuestion(
  db: Database,
  id: string,
  changes: { version: number },
): Promise<QuestionRow> {
  return changeQuestion(db, id, undefined, async (question, transaction) => {
    const isAnswered = question.status === 'answered';
    if (!isAnswered) requireOpenQuestion(question);
    const review = applyChanges(questionReviewSchema, question, changes);
    if (!review) return null;
    const { scholarId, publishedText, publishedAnswer } = review;
    return {
      ...(await getAssignmentChanges(transaction, question, scholarId)),
      publishedText,
      ...(isAnswered && publishedAnswer && { publishedAnswer }),
    };
  });
}

export function rejectQuestion(
  db: Database,
  id: string,
  rejectionReason: string,
): Promise<QuestionRow> {
  return changeQuestion(db, id, undefined, (question) => {
    if (question.rejectionReason === rejectionReason) return null;
    requireOpenQuestion(question);
    return {
      status: 'rejected',
      rejectionReason,
      scholarId: null,
      draft: null,
    };
  });
}

/** Makes the open questions of a scholar pending again. */
export async function unassignQuestions(
  db: Database,
  scholarId: string,
): Promise<void> {
  await db
    .update(questions)
    .set({ ...UNASSIGNED, version: sql`${questions.version} + 1` })
    .where(
      and(eq(questions.scholarId, scholarId), eq(questions.status, 'assigned')),
    );
}
