import {
  createPersistedStore,
  type PersistedStore,
  type StoreContext,
} from './createPersistedStore';

interface AccountStatusState {
  /** By e-mail address, the ids of the accounts that a restored server no longer has. */
  missingUserIds: Record<string, string>;
  /** By deletion token, when the device learned of a deletion that a restore could still undo. */
  deletionTimes: Record<string, number>;
}

export type AccountStatusStore = PersistedStore<AccountStatusState>;

export function createAccountStatusStore(
  context: StoreContext,
): AccountStatusStore {
  return createPersistedStore<AccountStatusState>(context, {
    name: 'accountStatus',
    version: 1,
    initialState: { missingUserIds: {}, deletionTimes: {} },
    validators: {
      deletionTimes: (times) => Object.values(times).every(Number.isFinite),
    },
  });
}
