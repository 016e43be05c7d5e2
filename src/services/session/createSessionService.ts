import {
  createSessionStore,
  getOwnerId,
  getSessionStatus,
  type SessionEndReason,
  type SessionStatus,
  type SessionStore,
} from '../../store/sessionStore';
import type { Schemas } from '../../domain/api/schemas';
import type { CoreServices } from '../createCoreServices';
import { createEmitter } from '../createEmitter';
import { createSessionToken } from './createSessionToken';
import { removeUserBackups } from './removeUserBackups';
import { removeUserQueries } from './removeUserQueries';

/** Data that a feature keeps on the device for a member. */
export interface MemberData {
  /** True makes sign-out warn first. */
  hasUnsentData(userId: string): boolean;
  /** Must be idempotent: it runs again at the next launch until every feature has succeeded. */
  removeData(userId: string, reason: SessionEndReason): Promise<void>;
}

export interface SessionService {
  store: SessionStore;
  getStatus(): SessionStatus;
  /** The user's id, also while the session is expired, or `VISITOR_ID`. */
  getOwnerId(): string;
  /** Aborted by the next sign-in or sign-out. Work that spans several requests passes it to each. */
  getSignal(): AbortSignal;
  /** Calls `listener` after each sign-in and sign-out. */
  onChange(listener: () => void): () => void;
  addMemberData(data: MemberData): void;
  hasUnsentData(): boolean;
  startSession(session: Schemas['Session']): Promise<void>;
  /** Also works offline: the server then revokes the session when the device is unlinked. */
  signOut(): Promise<void>;
  changeName(displayName: string): Promise<void>;
  deleteAccount(password: string): Promise<void>;
}

export function createSessionService(core: CoreServices): SessionService {
  const { api, lifecycle, reportError } = core;
  const store = createSessionStore(core.storeContext);
  const token = createSessionToken(core, store);
  const changes = createEmitter();
  const memberData: MemberData[] = [];
  let controller = new AbortController();
  let removal = Promise.resolve();

  function announceChange(): void {
    controller.abort();
    controller = new AbortController();
    changes.emit();
  }

  function clearPendingRemoval(userId: string): void {
    const { [userId]: _, ...pendingRemovals } =
      store.getState().pendingRemovals;
    store.setState({ pendingRemovals });
  }

  async function removePendingData(): Promise<void> {
    const { pendingRemovals } = store.getState();
    for (const [userId, reason] of Object.entries(pendingRemovals)) {
      await Promise.all([
        removeUserQueries(core, userId),
        removeUserBackups(core.adapters.storage, userId, reason),
        ...memberData.map((data) => data.removeData(userId, reason)),
      ]);
      clearPendingRemoval(userId);
    }
  }

  function queueRemoval(): Promise<void> {
    removal = removal.then(removePendingData).catch(reportError);
    return removal;
  }

  async function endSession(reason: SessionEndReason): Promise<void> {
    const { user, pendingRemovals } = store.getState();
    if (!user) return;
    store.setState({
      user: null,
      isExpired: false,
      pendingRemovals: { ...pendingRemovals, [user.id]: reason },
    });
    announceChange();
    await Promise.all([token.remove(), store.flush()]).catch(reportError);
    await queueRemoval();
  }

  async function refreshUser(): Promise<void> {
    await token.load();
    if (getSessionStatus(store.getState()) !== 'signedIn') return;
    store.setState({ user: await api.get('/account') });
  }

  lifecycle.addRefreshTask(queueRemoval);
  lifecycle.addRefreshTask(refreshUser);

  return {
    store,
    getStatus: () => getSessionStatus(store.getState()),
    getOwnerId: () => getOwnerId(store.getState()),
    getSignal: () => controller.signal,
    onChange: changes.subscribe,
    addMemberData: (data) => void memberData.push(data),
    hasUnsentData() {
      const { user } = store.getState();
      return !!user && memberData.some((data) => data.hasUnsentData(user.id));
    },
    async startSession(session) {
      await Promise.all([core.waitUntilLoaded(), removal]);
      await token.save(session.token);
      clearPendingRemoval(session.user.id);
      const { user: previous, pendingRemovals } = store.getState();
      // An address has a new id only after its account was deleted, here from another device.
      if (
        previous?.email === session.user.email &&
        previous.id !== session.user.id
      ) {
        store.setState({
          pendingRemovals: {
            ...pendingRemovals,
            [previous.id]: 'accountDeletion',
          },
        });
      }
      store.setState({ user: session.user, isExpired: false });
      announceChange();
      await store.flush();
      await queueRemoval();
    },
    async signOut() {
      await token.load();
      const authorization = token.getAuthorization();
      const ended = endSession('signOut');
      if (authorization) {
        const headers = { Authorization: authorization };
        api.post('/auth/signout', { headers }).catch(reportError);
      }
      await ended;
    },
    async changeName(displayName) {
      const user = await api.patch('/account', { body: { displayName } });
      store.setState({ user });
    },
    async deleteAccount(password) {
      await api.delete('/account', { body: { password } });
      await endSession('accountDeletion');
    },
  };
}
