import type { Schemas } from '../domain/api/schemas';
import { VISITOR_ID } from '../domain/records/memberRecord';
import { hasFields } from '../domain/storage/hasFields';
import {
  createPersistedStore,
  type PersistedStore,
  type StoreContext,
} from './createPersistedStore';

export type SessionUser = Schemas['User'];

/** `expiredSignOut` is a sign-out without a valid session: the server may lack what the device had sent. */
export type SessionEndReason = 'signOut' | 'expiredSignOut' | 'accountDeletion';

export interface SessionState {
  user: SessionUser | null;
  /** The server refused the token. `user` and the user's data stay until a sign-in or a sign-out. */
  isExpired: boolean;
  /** The server may link this device to a session. */
  isDeviceLinked: boolean;
  /** The users whose data is still to be removed from this device, by id. */
  pendingRemovals: Record<string, SessionEndReason>;
}

export type SessionStore = PersistedStore<SessionState>;

export type SessionStatus = 'visitor' | 'signedIn' | 'expired';

export function createSessionStore(context: StoreContext): SessionStore {
  return createPersistedStore<SessionState>(context, {
    name: 'session',
    version: 1,
    initialState: {
      user: null,
      isExpired: false,
      isDeviceLinked: false,
      pendingRemovals: {},
    },
    validators: {
      user: (user) =>
        user === null ||
        hasFields(user, {
          id: 'string',
          email: 'string',
          displayName: 'string',
          createdAt: 'string',
        }),
    },
  });
}

export function getSessionStatus(state: SessionState): SessionStatus {
  if (!state.user) return 'visitor';
  return state.isExpired ? 'expired' : 'signedIn';
}

/** Whose data the app shows: the user's id, or `VISITOR_ID`. */
export function getOwnerId(state: SessionState): string {
  return state.user?.id ?? VISITOR_ID;
}
