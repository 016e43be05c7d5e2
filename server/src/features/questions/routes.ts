import { desc, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context.js';
import { pickColumns } from '../../db/columns.js';
import { requireRow } from '../../http/errors.js';
import { createPageSchema } from '../../http/paging.js';
import type { AddRoute } from '../../http/route.js';
import {
  createTextSchema,
  idParamsSchema,
  pageNumberSchema,
} from '../../http/schemas.js';
import { consumeRateLimits, type RateLimit } from '../rateLimits/rateLimit.js';
import {
  askQuestion,
  reserveWithdrawnId,
  revokeConsent,
  withdrawQuestion,
} from './memberActions.js';
import { listPublicAnswers, readPublicAnswers } from './publication.js';
import {
  publicAnswerSchema,
  questionInputSchema,
  questionSchema,
  questionTopicSchema,
} from './schemas.js';
import { questions } from './tables.js';

/** Bounds the rows that asking and withdrawing in a loop would leave. */
const ASK_LIMIT: RateLimit = {
  name: 'questionByMember',
  maxAttempts: 30,
  windowSec: 60 * 60,
};

/** A repeat of a stored id is not counted. */
async function consumeAskLimit(
  { db, pool }: Pick<Context, 'db' | 'pool'>,
  userId: string,
  questionId: string,
): Promise<void> {
  if (await db.$count(questions, eq(questions.id, questionId))) return;
  await consumeRateLimits(pool, [[ASK_LIMIT, userId]]);
}

/** No `cacheTopics`: another process could serve a revoked answer until its invalidation arrived. */
export function registerPublicAnswerRoutes(addRoute: AddRoute): void {
  addRoute({
    method: 'get',
    path: '/questions/public',
    summary:
      'List public answers, newest first. With `q`, matches in the question come first',
    role: 'visitor',
    isStored: true,
    query: z.object({
      page: pageNumberSchema,
      topic: questionTopicSchema.optional(),
      q: createTextSchema(200, 0).optional(),
    }),
    response: createPageSchema(publicAnswerSchema),
    handle: ({ db, query }) => listPublicAnswers(db, query),
  });

  addRoute({
    method: 'get',
    path: '/questions/public/{id}',
    summary: 'Read a public answer',
    role: 'visitor',
    params: idParamsSchema,
    response: publicAnswerSchema,
    handle: async ({ db, params }) =>
      requireRow(await readPublicAnswers(db, [params.id])),
  });
}

export function registerMemberQuestionRoutes(addRoute: AddRoute): void {
  addRoute({
    method: 'get',
    path: '/questions',
    summary: 'List the questions of the member, newest first',
    role: 'member',
    isStored: true,
    response: z.object({ items: z.array(questionSchema) }),
    handle: async ({ db, caller }) => ({
      items: await db
        .select(pickColumns(questions, questionSchema.keyof().options))
        .from(questions)
        .where(eq(questions.userId, caller.user.id))
        .orderBy(desc(questions.createdAt), desc(questions.id)),
    }),
  });

  addRoute({
    method: 'post',
    path: '/questions',
    summary:
      'Ask a question. A repeated id returns the stored question, and a fourth open one answers 409',
    role: 'member',
    body: questionInputSchema,
    response: questionSchema,
    status: 201,
    async handle({ db, pool, caller, body }) {
      await consumeAskLimit({ db, pool }, caller.user.id, body.id);
      return askQuestion(db, caller.user.id, body);
    },
  });

  addRoute({
    method: 'delete',
    path: '/questions/{id}',
    summary:
      'Withdraw a pending question and erase its text. With `topic`, also one that has not arrived yet',
    role: 'member',
    params: idParamsSchema,
    query: z.object({ topic: questionTopicSchema.optional() }),
    response: questionSchema,
    async handle({ db, pool, caller, params: { id }, query: { topic } }) {
      const userId = caller.user.id;
      if (topic) {
        await consumeAskLimit({ db, pool }, userId, id);
        await reserveWithdrawnId(db, { id, userId, topic });
      }
      return withdrawQuestion(db, userId, id);
    },
  });

  addRoute({
    method: 'delete',
    path: '/questions/{id}/consent',
    summary: 'Revoke the consent to publish a question',
    role: 'member',
    params: idParamsSchema,
    response: questionSchema,
    handle: ({ db, caller, params }) =>
      revokeConsent(db, caller.user.id, params.id),
  });
}
