import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from './useServices';

/** Keeps the display on while the calling screen is focused. */
export function useKeepAwake(): void {
  const { wakeLock } = useServices();
  useFocusEffect(useCallback(() => wakeLock.acquire(), [wakeLock]));
}
