import { z } from 'zod';
import type { AddRoute } from '../../http/route.js';
import { lockUser } from '../auth/users.js';
import { listChanges, saveChanges } from './queries.js';
import {
  changePageSchema,
  changeQuerySchema,
  CHANGE_SCHEMAS,
  MAX_BATCH_SIZE,
} from './schemas.js';
import { recordKind, type RecordKind } from './tables.js';

const PATHS: Record<RecordKind, string> = {
  bookmark: '/bookmarks',
  progress: '/progress',
  attempt: '/attempts',
  preference: '/notification-preferences',
  answerRead: '/answer-reads',
  readingPlan: '/reading-plans',
  pageRead: '/page-reads',
};

export function registerSyncRoutes(addRoute: AddRoute): void {
  for (const kind of recordKind.enumValues) {
    addRoute({
      method: 'put',
      path: PATHS[kind],
      summary: `Merge changed ${kind} records. The latest change to each one wins`,
      role: 'member',
      body: z.object({
        items: z.array(CHANGE_SCHEMAS[kind]).max(MAX_BATCH_SIZE),
      }),
      handle: ({ db, caller, body }) =>
        db.transaction(async (transaction) => {
          await lockUser(transaction, caller.user.id);
          await saveChanges(transaction, caller.user.id, kind, body.items);
        }),
    });
  }

  addRoute({
    method: 'get',
    path: '/sync',
    summary: 'List the records that were written after a cursor',
    role: 'member',
    query: changeQuerySchema,
    response: changePageSchema,
    handle: ({ db, caller, query }) => listChanges(db, caller.user.id, query),
  });
}
