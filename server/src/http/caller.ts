import type { Request } from 'express';
import type { Database } from '../db/database.js';
import {
  findSessionUser,
  type SessionUser,
} from '../features/auth/sessions.js';
import { findDeviceId } from '../features/devices/queries.js';
import { ApiError, createUnauthenticatedError } from './errors.js';

export const DEVICE_TOKEN_HEADER = 'X-Device-Token';

interface UserCaller {
  user: SessionUser;
}

/** What a handler knows of its caller, by the role that its route declares. */
export interface Callers {
  /** Anyone. No token is read. */
  visitor: null;
  /** A registered device, with its user when a session token is sent too. */
  device: { deviceId: string; user: SessionUser | null };
  /** Any signed-in user, staff included. */
  member: UserCaller;
  /** An editor or a scholar. */
  staff: UserCaller;
  editor: UserCaller;
  scholar: UserCaller;
}

export type RouteRole = keyof Callers;

const ALLOWED_USER_ROLES = {
  member: ['member', 'editor', 'scholar'],
  staff: ['editor', 'scholar'],
  editor: ['editor'],
  scholar: ['scholar'],
};

async function requireDeviceId(
  db: Database,
  request: Request,
): Promise<string> {
  const token = request.get(DEVICE_TOKEN_HEADER);
  const deviceId = token ? await findDeviceId(db, token) : null;
  if (!deviceId) {
    throw new ApiError(
      401,
      'unknown_device',
      'Cet appareil n’est pas reconnu. Relancez l’application.',
    );
  }
  return deviceId;
}

async function requireUser(
  db: Database,
  request: Request,
): Promise<SessionUser> {
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  const user = token ? await findSessionUser(db, token) : null;
  if (!user) throw createUnauthenticatedError();
  return user;
}

/** Identifies the caller, or throws 401 or 403 when it does not have `role`. */
export async function authorizeCaller(
  db: Database,
  request: Request,
  role: RouteRole,
): Promise<Callers[RouteRole]> {
  if (role === 'visitor') return null;

  if (role === 'device') {
    const deviceId = await requireDeviceId(db, request);
    const hasSession = request.get('Authorization') !== undefined;
    return {
      deviceId,
      user: hasSession ? await requireUser(db, request) : null,
    };
  }

  const user = await requireUser(db, request);
  if (!ALLOWED_USER_ROLES[role].includes(user.role)) {
    throw new ApiError(
      403,
      'forbidden',
      'Votre compte ne permet pas cette action.',
    );
  }
  return { user };
}
