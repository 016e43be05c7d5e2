import { createStore, type StoreApi } from 'zustand';
import { MINUTE_MS } from '../../domain/time/isoDate';

export type SleepTimerSetting =
  | { type: 'duration'; minuteCount: number; expiresAt: number }
  | { type: 'endOfTrack' };

export interface SleepTimer {
  store: StoreApi<{ setting: SleepTimerSetting | null }>;
  /** A number of minutes. `null` cancels the timer. */
  set(duration: number | 'endOfTrack' | null): void;
  isAtEndOfTrack(): boolean;
  /** Ends a timer whose time has passed. A timeout alone does not run in a suspended app. */
  checkExpiry(): void;
}

export function createSleepTimer(onExpired: () => void): SleepTimer {
  const store: SleepTimer['store'] = createStore(() => ({ setting: null }));
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function set(duration: number | 'endOfTrack' | null): void {
    clearTimeout(timeout);
    if (typeof duration !== 'number') {
      return store.setState({ setting: duration && { type: duration } });
    }
    const expiresAt = Date.now() + duration * MINUTE_MS;
    store.setState({
      setting: { type: 'duration', minuteCount: duration, expiresAt },
    });
    timeout = setTimeout(expire, duration * MINUTE_MS);
  }

  function expire(): void {
    set(null);
    onExpired();
  }

  return {
    store,
    set,
    isAtEndOfTrack: () => store.getState().setting?.type === 'endOfTrack',
    checkExpiry() {
      const { setting } = store.getState();
      if (setting?.type === 'duration' && Date.now() >= setting.expiresAt) {
        expire();
      }
    },
  };
}
