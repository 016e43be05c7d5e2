import { createStaffListSchema, listStaffRows } from '../../http/crudList.js';
import type { AddRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { questionListQuerySchema } from './editorRoutes.js';
import { assignedQuestionSchema } from './schemas.js';
import {
  answerInputSchema,
  draftInputSchema,
  getAssignedQuestion,
  isAssignedTo,
  saveDraft,
  sendAnswer,
} from './scholarActions.js';
import { questions } from './tables.js';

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
    handle: ({ db, caller, params }) =>
      getAssignedQuestion(db, caller.user, params.id),
  });

  addRoute({
    ...itemRoute,
    method: 'put',
    path: '/staff/assigned-questions/{id}/draft',
    summary: 'Save the draft of an unanswered question',
    body: draftInputSchema,
    handle: ({ db, caller, params, body }) =>
      saveDraft(db, caller.user, params.id, body),
  });

  addRoute({
    ...itemRoute,
    method: 'put',
    path: '/staff/assigned-questions/{id}/answer',
    summary: 'Answer a question, or correct the answer',
    body: answerInputSchema,
    handle: ({ db, caller, params, body }) =>
      sendAnswer(db, caller.user, params.id, body),
  });
}
