import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '../domain/time/isoDate';

/** Calls `listener` at the start of each minute, and on resume, since timers stop in the background. */
function subscribeToClock(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleTick(): void {
    timer = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
  }

  function handleTick(): void {
    clearTimeout(timer);
    scheduleTick();
    listener();
  }

  scheduleTick();
  const subscription = AppState.addEventListener('change', handleTick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Evaluates `getValue` each minute, and renders the caller only when the result changes. */
export function useClockValue<Value extends string | number | boolean | null>(
  getValue: (now: Date) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => getValue(new Date()));
}
