import { hasFields } from '../domain/storage/hasFields';
import {
  createPersistedStore,
  type PersistedStore,
  type StoreContext,
} from './createPersistedStore';

interface Deletion {
  deletionToken: string;
  /** Milliseconds since the epoch. */
  seenAt: number;
}

interface AccountStatusState {
  /** By e-mail address, the ids of the accounts that a restored server no longer has. */
  missingUserIds: Record<string, string>;
  /** By user id, the deletions that a restore could still undo. */
  deletions: Record<string, Deletion>;
}

export type AccountStatusStore = PersistedStore<AccountStatusState>;

export function createAccountStatusStore(
  context: StoreContext,
): AccountStatusStore {
  return createPersistedStore<AccountStatusState>(context, {
    name: 'accountStatus',
    version: 1,
    initialState: { missingUserIds: {}, deletions: {} },
    validators: {
      deletions: (deletions) =>
        Object.values(deletions).every((deletion) =>
          hasFields(deletion, { deletionToken: 'string', seenAt: 'number' }),
        ),
    },
  });
}
