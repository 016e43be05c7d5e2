import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { getOnlyRow, type Database } from '../../db/database.js';
import { requireRow } from '../../http/errors.js';
import { users } from '../auth/tables.js';
import { notifyOfChange } from './notifications.js';
import { updatePublication } from './publication.js';
import { questions, type QuestionRow } from './tables.js';

export const OPEN_STATUSES: QuestionRow['status'][] = ['pending', 'assigned'];

/** Returns the columns to write, or null to write nothing. It throws to refuse the change. */
type GetChanges = (
  question: QuestionRow,
  transaction: Database,
) => Partial<QuestionRow> | null | Promise<Partial<QuestionRow> | null>;

/**
 * Locks and updates a question, then its publication, and notifies whoever is concerned.
 * A question that does not match `accessCondition` answers 404.
 */
export function changeQuestion(
  db: Database,
  id: string,
  accessCondition: SQL | undefined,
  getChanges: GetChanges,
): Promise<QuestionRow> {
  const isQuestion = and(eq(questions.id, id), accessCondition);
  return db.transaction(async (transaction) => {
    // Account deletion locks the user and then the questions: the same order avoids a deadlock.
    const askerId = transaction
      .select({ id: questions.userId })
      .from(questions)
      .where(isQuestion);
    await transaction
      .select({ id: users.id })
      .from(users)
      .where(inArray(users.id, askerId))
      .for('key share');
    const previous = requireRow(
      await transaction
        .select()
        .from(questions)
        .where(isQuestion)
        .for('update'),
    );
    const changes = await getChanges(previous, transaction);
    if (!changes) return previous;

    // No form edits the consent, so its withdrawal must not make an open form stale.
    const isConsentOnly = Object.keys(changes).every(
      (key) => key === 'isPublic',
    );
    const question = getOnlyRow(
      await transaction
        .update(questions)
        .set({
          ...changes,
          version: previous.version + (isConsentOnly ? 0 : 1),
          updatedAt: new Date(),
        })
        .where(eq(questions.id, id))
        .returning(),
    );
    await updatePublication(transaction, [question]);
    await notifyOfChange(transaction, previous, question);
    return question;
  });
}
