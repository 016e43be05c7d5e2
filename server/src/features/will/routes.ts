import type { AddRoute } from '../../http/route.js';
import { applyChange, getWill } from './queries.js';
import {
  changeSchema,
  envelopeSchema,
  MAX_CIPHERTEXT_LENGTH,
  revisionSchema,
  storedWillSchema,
} from './schemas.js';

export function registerWillRoutes(addRoute: AddRoute): void {
  addRoute({
    method: 'get',
    path: '/will',
    summary: 'Read the encrypted will of the caller, and its revision',
    role: 'member',
    response: storedWillSchema,
    handle: ({ db, caller }) => getWill(db, caller.user.id),
  });

  addRoute({
    method: 'put',
    path: '/will',
    summary: 'Replace the encrypted will. A stale base revision gets 409',
    role: 'member',
    body: changeSchema.extend({ envelope: envelopeSchema }),
    maxBodyBytes: MAX_CIPHERTEXT_LENGTH + 1024,
    response: revisionSchema,
    handle: ({ db, caller, body }) => applyChange(db, caller.user.id, body),
  });

  addRoute({
    method: 'delete',
    path: '/will',
    summary: 'Erase the encrypted will. A stale base revision gets 409',
    role: 'member',
    body: changeSchema,
    response: revisionSchema,
    handle: ({ db, caller, body }) =>
      applyChange(db, caller.user.id, { ...body, envelope: null }),
  });
}
