import { randomUUID } from 'node:crypto';
import type { Context } from '../src/context.js';
import { getOnlyRow } from '../src/db/database.js';
import { updatePublication } from '../src/features/questions/publication.js';
import {
  questions,
  type QuestionRow,
} from '../src/features/questions/tables.js';

export const QUESTION_TEXT = 'Comment rattraper une prière oubliée ?';

export function createQuestionInput(overrides: object = {}): object {
  return {
    id: randomUUID(),
    topic: 'prayer',
    text: QUESTION_TEXT,
    ...overrides,
  };
}

type QuestionValues = Partial<QuestionRow> & { userId: string };

export async function createQuestion(
  { db }: Context,
  { text = QUESTION_TEXT, ...values }: QuestionValues,
): Promise<QuestionRow> {
  const rows = await db
    .insert(questions)
    .values({
      topic: 'prayer',
      isPublic: false,
      text,
      publishedText: text,
      ...values,
    })
    .returning();
  await updatePublication(db, rows);
  return getOnlyRow(rows);
}

/** Public unless `values` says otherwise. */
export function createAnsweredQuestion(
  context: Context,
  { answer = 'Dès que vous vous en souvenez.', ...values }: QuestionValues,
): Promise<QuestionRow> {
  return createQuestion(context, {
    status: 'answered',
    isPublic: true,
    answer,
    publishedAnswer: answer,
    scholarTitle: 'Imam',
    answeredAt: new Date(),
    ...values,
  });
}
