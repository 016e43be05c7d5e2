import type { KeepAwake } from '../platform/keepAwake';

export interface WakeLock {
  /** Returns the function that releases the lock. */
  acquire(): () => void;
}

/** Counts its holders, because a new screen gains focus before the previous one loses it. */
export function createWakeLock(keepAwake: KeepAwake): WakeLock {
  let holderCount = 0;
  function addHolders(count: number): void {
    holderCount += count;
    keepAwake.setActive(holderCount > 0);
  }
  return {
    acquire() {
      addHolders(1);
      return () => addHolders(-1);
    },
  };
}
