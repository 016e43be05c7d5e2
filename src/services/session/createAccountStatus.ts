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
    const { missingUserIds, deletions } = store.getState();
    if (account.status === 'missing') {
      store.setState({ missingUserIds: { ...missingUserIds, [email]: id } });
    } else {
      clearMissingAccount(email);
    }
    if (account.status === 'deleted') {
      const deletion = {
        deletionToken: account.deletionToken,
        seenAt: Date.now(),
      };
      store.setState({ deletions: { ...deletions, [id]: deletion } });
    }
    return account.status;
  }

  /** A restore brings back the accounts that were deleted after its backup. */
  async function repeatDeletions(): Promise<void> {
    for (const [id, deletion] of Object.entries(store.getState().deletions)) {
      const { deletionToken, seenAt } = deletion;
      await api.put('/accounts/{id}/deletion', {
        path: { id },
        body: { deletionToken },
      });
      if (Date.now() - seenAt < BACKUP_RETENTION_DAYS * DAY_MS) continue;
      const { [id]: _, ...deletions } = store.getState().deletions;
      store.setState({ deletions });
    }
  }

  lifecycle.addRefreshTask(repeatDeletions);
  return { store, fetchStatus, clearMissingAccount };
}
