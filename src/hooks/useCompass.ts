import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import type { CompassReading } from '../platform/compass';
import { useServices } from './useServices';

/** A sensor that stays silent for this long is taken to be absent. */
export const FIRST_READING_TIMEOUT_MS = 2000;

export type CompassState = CompassReading | 'starting' | 'unavailable';

/** Runs the sensor while the screen is focused and the app is in the foreground. */
export function useCompass(): CompassState {
  const { compass } = useServices().adapters;
  const [state, setState] = useState<CompassState>('starting');

  useFocusEffect(
    useCallback(() => {
      let stopSensor: (() => void) | null = compass.subscribe(setState);
      const timer = setTimeout(
        () =>
          setState((current) =>
            current === 'starting' ? 'unavailable' : current,
          ),
        FIRST_READING_TIMEOUT_MS,
      );
      const subscription = AppState.addEventListener('change', (status) => {
        stopSensor?.();
        stopSensor = status === 'active' ? compass.subscribe(setState) : null;
      });
      return () => {
        clearTimeout(timer);
        subscription.remove();
        stopSensor?.();
      };
    }, [compass]),
  );

  return state;
}
