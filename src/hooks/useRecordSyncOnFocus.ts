import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from './useServices';

/** For a screen that lists records: no push announces the changes of another device. */
export function useRecordSyncOnFocus(): void {
  const { recordSync } = useServices();
  useFocusEffect(useCallback(() => void recordSync.run(), [recordSync]));
}
