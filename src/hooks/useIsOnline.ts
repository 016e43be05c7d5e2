import { useStore } from 'zustand';
import { useServices } from './useServices';

export function useIsOnline(): boolean {
  return useStore(useServices().connectionStore, (state) => state.isOnline);
}
