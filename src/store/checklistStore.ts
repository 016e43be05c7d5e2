import {
  createPersistedStore,
  type PersistedStore,
  type StoreContext,
} from './createPersistedStore';

interface ChecklistState {
  /** The keys of the checked items, by checklist id, such as `travel:MA`. */
  checkedKeys: Record<string, string[]>;
}

export type ChecklistStore = PersistedStore<ChecklistState>;

export function createChecklistStore(context: StoreContext): ChecklistStore {
  return createPersistedStore<ChecklistState>(context, {
    name: 'checklists',
    version: 1,
    initialState: { checkedKeys: {} },
    validators: {
      checkedKeys: (keys) => Object.values(keys).every(Array.isArray),
    },
  });
}

export function setCheckedKeys(
  store: ChecklistStore,
  checklistId: string,
  keys: string[],
): void {
  store.setState(({ checkedKeys }) => ({
    checkedKeys: { ...checkedKeys, [checklistId]: keys },
  }));
}
