import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { createVersionConflictError } from '../../http/crud.js';
import { ApiError, createValidationError } from '../../http/errors.js';
import { users } from '../auth/tables.js';
import { changeQuestion, OPEN_STATUSES } from './changeQuestion.js';
import type { QuestionReview } from './schemas.js';
import type { QuestionRow } from './tables.js';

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
  if (scholarId === null) return { scholarId, status: 'pending', draft: null };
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
  return { scholarId, status: 'assigned', draft: null };
}

/** Assigns, reassigns or unassigns a question, and edits its published wording. */
export function reviewQuestion(
  db: Database,
  id: string,
  { version, scholarId, publishedText, publishedAnswer }: QuestionReview,
): Promise<QuestionRow> {
  return changeQuestion(db, id, undefined, async (question, transaction) => {
    const isAnswered = question.status === 'answered';
    if (!isAnswered) requireOpenQuestion(question);
    if (question.version !== version) throw createVersionConflictError();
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
    requireOpenQuestion(question);
    return {
      status: 'rejected',
      rejectionReason,
      scholarId: null,
      draft: null,
    };
  });
}
