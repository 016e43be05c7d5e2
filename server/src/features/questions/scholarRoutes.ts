import { and, eq, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { createVersionConflictError } from '../../http/crud.js';
import { createStaffListSchema, listStaffRows } from '../../http/crudList.js';
import { ApiError } from '../../http/errors.js';
import type { AddRoute } from '../../http/route.js';
import {
  createOptionalTextSchema,
  createTextSchema,
  idParamsSchema,
} from '../../http/schemas.js';
import type { User } from '../auth/tables.js';
import { changeQuestion } from './changeQuestion.js';
import { questionListQuerySchema } from './editorRoutes.js';
import { assignedQuestionSchema, MAX_ANSWER_LENGTH } from './schemas.js';
import { questions, type QuestionRow } from './tables.js';

const answerInputSchema = z.object({
  answer: createTextSchema(MAX_ANSWER_LENGTH),
  /** Checked only when the answer corrects an earlier one. */
  version: z.int().optional(),
});

function isAssignedTo(scholar: User): SQL {
  return eq(questions.scholarId, scholar.id);
}

function requireAssignedRow([row]: QuestionRow[]): QuestionRow {
  if (row) return row;
  throw new ApiError(
    404,
    'not_found',
    'Cette question ne vous est plus confiée.',
  );
}

function getAnswerChanges(
  question: QuestionRow,
  scholar: User,
  { answer, version }: z.output<typeof answerInputSchema>,
): Partial<QuestionRow> | null {
  if (question.answer === answer) return null;
  // A stale correction would restore the personal details that an editor removed.
  if (question.status === 'answered' && question.version !== version) {
    throw createVersionConflictError();
  }
  return {
    status: 'answered',
    answer,
    publishedAnswer: answer,
    draft: null,
    scholarTitle: scholar.scholarTitle ?? 'Savant',
    answeredAt: question.answeredAt ?? new Date(),
  };
}

export function registerScholarQuestionRoutes(addRoute: AddRoute): void {
  const itemRoute = {
    role: 'scholar',
    params: idParamsSchema,
    response: assignedQuestionSchema,
  } as const;

  addRoute({
    method: 'get',
    path: '/staff/assigned-questions',
    summary: 'List the questions that are assigned to the scholar',
    role: 'scholar',
    query: questionListQuerySchema,
    response: createStaffListSchema(assignedQuestionSchema),
    handle: ({ db, caller, query }) =>
      listStaffRows(db, questions, query, {
        searchColumns: [questions.scholarSearchText],
        keys: assignedQuestionSchema.keyof().options,
        where: isAssignedTo(caller.user),
      }),
  });

  addRoute({
    ...itemRoute,
    method: 'get',
    path: '/staff/assigned-questions/{id}',
    summary: 'Read a question that is assigned to the scholar',
    handle: async ({ db, caller, params }) =>
      requireAssignedRow(
        await db
          .select()
          .from(questions)
          .where(and(eq(questions.id, params.id), isAssignedTo(caller.user))),
      ),
  });

  addRoute({
    ...itemRoute,
    method: 'put',
    path: '/staff/assigned-questions/{id}/draft',
    summary: 'Save the draft of an unanswered question',
    body: z.object({ draft: createOptionalTextSchema(MAX_ANSWER_LENGTH) }),
    // The version stays, so that a draft causes no conflict in an editor's form.
    handle: async ({ db, caller, params, body }) =>
      requireAssignedRow(
        await db
          .update(questions)
          .set(body)
          .where(
            and(
              eq(questions.id, params.id),
              eq(questions.status, 'assigned'),
              isAssignedTo(caller.user),
            ),
          )
          .returning(),
      ),
  });

  addRoute({
    ...itemRoute,
    method: 'put',
    path: '/staff/assigned-questions/{id}/answer',
    summary: 'Answer a question, or correct the answer',
    body: answerInputSchema,
    handle: ({ db, caller: { user }, params, body }) =>
      changeQuestion(db, params.id, isAssignedTo(user), (question) =>
        getAnswerChanges(question, user, body),
      ),
  });
}
