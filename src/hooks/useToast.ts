import { useCallback } from 'react';
import { showToast } from '../store/toastStore';
import { useServices } from './useServices';

export function useToast(): (message: string) => void {
  const { toastStore } = useServices();
  return useCallback((message) => showToast(toastStore, message), [toastStore]);
}
