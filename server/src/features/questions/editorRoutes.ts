import { eq } from 'drizzle-orm';
import { z } from 'zod';
import {
  createStaffListSchema,
  listStaffRows,
  staffListQuerySchema,
} from '../../http/crudList.js';
import { requireRow } from '../../http/errors.js';
import { createChangesSchema } from '../../http/recordChanges.js';
import type { AddRoute } from '../../http/route.js';
import { createTextSchema, idParamsSchema } from '../../http/schemas.js';
import { rejectQuestion, reviewQuestion } from './editorActions.js';
import {
  questionReviewSchema,
  questionStatusSchema,
  questionTopicSchema,
  staffQuestionSchema,
} from './schemas.js';
import { questions } from './tables.js';

/** The sort fields are listed, because a sort by `userId` would group questions by asker. */
export const questionListQuerySchema = staffListQuerySchema.extend({
  sort: z
    .enum(['id', 'createdAt', 'answeredAt', 'topic', 'status'])
    .default('createdAt'),
  status: questionStatusSchema.optional(),
  topic: questionTopicSchema.optional(),
});

export function registerEditorQuestionRoutes(addRoute: AddRoute): void {
  addRoute({
    method: 'get',
    path: '/staff/questions',
    summary: 'List every question',
    role: 'editor',
    query: questionListQuerySchema.extend({ scholarId: z.uuid().optional() }),
    response: createStaffListSchema(staffQuestionSchema),
    handle: ({ db, query }) =>
      listStaffRows(db, questions, query, {
        searchColumns: [questions.searchText],
        keys: staffQuestionSchema.keyof().options,
      }),
  });

  addRoute({
    method: 'get',
    path: '/staff/questions/{id}',
    summary: 'Read a question',
    role: 'editor',
    params: idParamsSchema,
    response: staffQuestionSchema,
    handle: async ({ db, params }) =>
      requireRow(
        await db.select().from(questions).where(eq(questions.id, params.id)),
      ),
  });

  addRoute({
    method: 'put',
    path: '/staff/questions/{id}',
    summary:
      'Assign a question and edit its published wording. A stale version answers 409',
    role: 'editor',
    params: idParamsSchema,
    body: createChangesSchema(questionReviewSchema),
    response: staffQuestionSchema,
    handle: ({ db, params, request }) =>
      reviewQuestion(db, params.id, request.body as { version: number }),
  });

  addRoute({
    method: 'post',
    path: '/staff/questions/{id}/rejection',
    summary: 'Reject an open question, with a reason that the asker reads',
    role: 'editor',
    params: idParamsSchema,
    body: z.object({ reason: createTextSchema(500) }),
    response: staffQuestionSchema,
    handle: ({ db, params, body }) =>
      rejectQuestion(db, params.id, body.reason),
  });
}
