import { BACKUP_RETENTION_DAYS } from '../../domain/api/rules.generated';
import type { Schemas } from '../../domain/api/schemas';
import { DAY_MS } from '../../domain/time/isoDate';
import {
  createAccountStatusStore,
  type AccountStatusStore,
} from '../../store/accountStatusStore';
import type { SessionUser } from '../../store/sessionStore';
import type { CoreServices } from '../createCoreServices';

type Account = Pick<SessionUser, 'id' | 'email'>;

export interface AccountStatus {
  store: AccountStatusStore;
  /** Asks the server what became of `account`, and stores the result. It needs no session. */
  fetchStatus(account: Account): Promise<Schemas['AccountStatus']['status']>;
  clearMissingAccount(email: string): void;
}

export function createAccountStatus({
  api,
  lifecycle,
  storeContext,
}: CoreServices): AccountStatus {
  const store = createAccountStatusStore(storeContext);

  function clearMissingAccount(email: string): void {
    const { [email]: userId, ...missingUserIds } =
      store.getState().missingUserIds;
    if (userId) store.setState({ missingUserIds });
  }

  async function fetchStatus({
    id,
    email,
  }: Account): ReturnType<AccountStatus['fetchStatus']> {
    const account = await api.get('/accounts/{id}/status', { path: { id } });
    const { missingUserIds, deletionTimes } = store.getState();
    if (account.status === 'missing') {
      store.setState({ missingUserIds: { ...missingUserIds, [email]: id } });
    } else {
      clearMissingAccount(email);
    }
    if (account.status === 'deleted') {
      store.setState({
        deletionTimes: {
          ...deletionTimes,
          [account.deletionToken]: Date.now(),
        },
      });
    }
    return account.status;
  }

  /** A restore brings back the accounts that were deleted after its backup. */
  async function repeatDeletions(): Promise<void> {
    const entries = Object.entries(store.getState().deletionTimes);
    for (const [deletionToken, time] of entries) {
      await api.post('/accounts/deletions', { body: { deletionToken } });
      if (Date.now() - time < BACKUP_RETENTION_DAYS * DAY_MS) continue;
      const { [deletionToken]: _, ...deletionTimes } =
        store.getState().deletionTimes;
      store.setState({ deletionTimes });
    }
  }

  lifecycle.addRefreshTask(repeatDeletions);
  return { store, fetchStatus, clearMissingAccount };
}
