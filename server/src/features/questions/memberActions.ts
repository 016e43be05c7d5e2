import { and, eq, inArray } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { ApiError } from '../../http/errors.js';
import { MAX_OPEN_QUESTION_COUNT } from '../../sharedRules.js';
import { lockUser } from '../auth/users.js';
import { changeQuestion, OPEN_STATUSES } from './changeQuestion.js';
import type { QuestionInput } from './schemas.js';
import { questions, type QuestionRow } from './tables.js';

const WITHDRAWN_VALUES = {
  status: 'withdrawn',
  text: '',
  publishedText: '',
  isPublic: false,
} as const;

/** A repeat of `input.id` by the same member returns the stored question. */
export function askQuestion(
  db: Database,
  userId: string,
  input: QuestionInput,
): Promise<QuestionRow> {
  const isOwn = eq(questions.userId, userId);
  return db.transaction(async (transaction) => {
    // The lock serializes a member's submissions, so that the count below stays true.
    await lockUser(transaction, userId);
    const [existing] = await transaction
      .select()
      .from(questions)
      .where(and(isOwn, eq(questions.id, input.id)));
    if (existing) return existing;

    const openCount = await transaction.$count(
      questions,
      and(isOwn, inArray(questions.status, OPEN_STATUSES)),
    );
    if (openCount >= MAX_OPEN_QUESTION_COUNT) {
      throw new ApiError(
        409,
        'question_limit_reached',
        `Vous avez déjà ${MAX_OPEN_QUESTION_COUNT} questions en cours. Vous pourrez envoyer celle-ci dès que l’une d’elles sera traitée.`,
      );
    }
    const [question] = await transaction
      .insert(questions)
      .values({ ...input, userId, publishedText: input.text })
      .onConflictDoNothing()
      .returning();
    if (question) return question;
    throw new ApiError(
      409,
      'question_id_taken',
      'Cette question n’a pas pu être enregistrée. Posez-la de nouveau.',
    );
  });
}

/** Stores an unknown id as withdrawn, so that a submission that is still in flight creates nothing. */
export function reserveWithdrawnId(
  db: Database,
  values: Pick<QuestionRow, 'id' | 'userId' | 'topic'>,
): Promise<void> {
  return db.transaction(async (transaction) => {
    await lockUser(transaction, values.userId);
    await transaction
      .insert(questions)
      .values({ ...values, ...WITHDRAWN_VALUES })
      .onConflictDoNothing();
  });
}

/** The row stays without its text, so that a late repeat of the submission recreates nothing. */
export function withdrawQuestion(
  db: Database,
  userId: string,
  id: string,
): Promise<QuestionRow> {
  return changeQuestion(db, id, eq(questions.userId, userId), ({ status }) => {
    if (status === 'withdrawn') return null;
    if (status !== 'pending') {
      throw new ApiError(
        409,
        'question_not_pending',
        'Cette question est déjà prise en charge\u00a0: elle ne peut plus être supprimée.',
      );
    }
    return WITHDRAWN_VALUES;
  });
}

export function revokeConsent(
  db: Database,
  userId: string,
  id: string,
): Promise<QuestionRow> {
  return changeQuestion(db, id, eq(questions.userId, userId), ({ isPublic }) =>
    isPublic ? { isPublic: false } : null,
  );
}
