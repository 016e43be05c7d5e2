import pLimit from 'p-limit';
import { t } from '../../i18n';
import type { AccountStatusStore } from '../../store/accountStatusStore';
import {
  createSessionStore,
  getOwnerId,
  getSessionStatus,
  type SessionEndReason,
  type SessionStatus,
  type SessionStore,
  type SessionUser,
} from '../../store/sessionStore';
import { showToast } from '../../store/toastStore';
import { createRetryingTask } from '../../sync/createRetryingTask';
import { hasStatus, isRetryableError } from '../api/ApiError';
import type { Schemas } from '../../domain/api/schemas';
import type { CoreServices } from '../createCoreServices';
import { createEmitter } from '../createEmitter';
import { createAccountStatus } from './createAccountStatus';
import { createSessionToken } from './createSessionToken';
import { removeUserBackups } from './removeUserBackups';
import { removeUserQueries } from './removeUserQueries';

/** Data that a feature keeps on the device for a member. */
export interface MemberData {
  /** True makes sign-out warn first. */
  hasUnsentData(userId: string): boolean;
  /** Must be idempotent: it runs again at the next launch until every feature has succeeded. */
  removeData(userId: string, reason: SessionEndReason): Promise<void>;
  /** Gives the data of an account that a restore lost to the one that replaces it. Must be idempotent. */
  copyData?(fromUserId: string, toUserId: string): Promise<void>;
}

export interface SessionService {
  store: SessionStore;
  accountStatusStore: AccountStatusStore;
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
  const accountStatus = createAccountStatus(core);
  const changes = createEmitter();
  const memberData: MemberData[] = [];
  let controller = new AbortController();
  const runRemoval = pLimit(1);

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
    return runRemoval(removePendingData).catch(reportError);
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

  /** A deleted account's session is refused like an expired one, so the device asks which it is. */
  async function checkExpiredAccount(): Promise<void> {
    const { user, isExpired } = store.getState();
    if (!user || !isExpired) return;
    const status = await accountStatus.fetchStatus(user);
    if (status !== 'deleted' || store.getState().user?.id !== user.id) return;
    await endSession('accountDeletion');
    showToast(core.toastStore, t('account.deletion.done'));
  }

  /** An address has a new id after its account was deleted, or lost in a restore. Only a lost one keeps its data. */
  async function replacePreviousAccount({
    id,
    email,
  }: SessionUser): Promise<void> {
    const { user } = store.getState();
    const previousId =
      user?.email === email
        ? user.id
        : accountStatus.store.getState().missingUserIds[email];
    if (previousId && previousId !== id) {
      const status = await accountStatus.fetchStatus({ id: previousId, email });
      if (status !== 'deleted') {
        for (const data of memberData) await data.copyData?.(previousId, id);
      }
      store.setState(({ pendingRemovals }) => ({
        pendingRemovals: {
          ...pendingRemovals,
          [previousId]: 'accountDeletion',
        },
      }));
    }
    accountStatus.clearMissingAccount(email);
  }

  async function deleteAccount(password: string): Promise<void> {
    const { user } = store.getState();
    if (!user) return;
    const fetchStatus = () =>
      accountStatus.fetchStatus(user).catch(reportError);
    try {
      await api.delete('/account', { body: { password } });
      // Obtains the token that repeats the deletion after a restore.
      void fetchStatus();
    } catch (error) {
      // This request or an earlier one may have succeeded, with its response lost.
      const isUncertain = isRetryableError(error) || hasStatus(error, 401);
      if (!isUncertain || (await fetchStatus()) !== 'deleted') throw error;
    }
    await endSession('accountDeletion');
  }

  const expiryCheck = createRetryingTask(core, checkExpiredAccount);
  store.subscribe(({ isExpired }, previous) => {
    if (isExpired && !previous.isExpired) void expiryCheck.run();
  });
  lifecycle.addRefreshTask(queueRemoval);
  lifecycle.addRefreshTask(refreshUser);

  return {
    store,
    accountStatusStore: accountStatus.store,
    getStatus: () => getSessionStatus(store.getState()),
    getOwnerId: () => getOwnerId(store.getState()),
    getSignal: () => controller.signal,
    onChange: changes.subscribe,
    addMemberData: (data) => void memberData.push(data),
    hasUnsentData() {
      const { user } = store.getState();
      if (!user) return false;
      const isMissing =
        user.email in accountStatus.store.getState().missingUserIds;
      return (
        isMissing || memberData.some((data) => data.hasUnsentData(user.id))
      );
    },
    async startSession(session) {
      await core.waitUntilLoaded();
      await queueRemoval();
      await replacePreviousAccount(session.user);
      await token.save(session.token);
      clearPendingRemoval(session.user.id);
      store.setState({ user: session.user, isExpired: false });
      announceChange();
      await store.flush();
      await queueRemoval();
    },
    async signOut() {
      await token.load();
      const authorization = token.getAuthorization();
      const ended = endSession(
        store.getState().isExpired ? 'expiredSignOut' : 'signOut',
      );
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
    deleteAccount,
  };
}
