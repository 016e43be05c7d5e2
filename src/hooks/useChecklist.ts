import { useStore } from 'zustand';
import { setCheckedKeys } from '../store/checklistStore';
import { useServices } from './useServices';

export interface Checklist {
  /** Counts only `itemKeys`, since an editor may have removed a checked item. */
  checkedCount: number;
  isChecked: (key: string) => boolean;
  toggleItem: (key: string) => void;
  reset: () => void;
}

export function useChecklist(id: string, itemKeys: string[]): Checklist {
  const store = useServices().checklistStore;
  const keys = useStore(store, (state) => state.checkedKeys[id]) ?? [];
  const isChecked = (key: string): boolean => keys.includes(key);
  return {
    checkedCount: itemKeys.filter(isChecked).length,
    isChecked,
    toggleItem: (key) =>
      setCheckedKeys(
        store,
        id,
        isChecked(key) ? keys.filter((other) => other !== key) : [...keys, key],
      ),
    reset: () => setCheckedKeys(store, id, []),
  };
}
