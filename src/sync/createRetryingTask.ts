import type { CoreServices } from '../services/createCoreServices';

const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

export interface RetryingTask {
  /** Runs the task now, or again after the run in progress. Never rejects. */
  run(): Promise<void>;
  /** Runs the task in `delayMs`, unless it is already due sooner or is waiting to retry. */
  schedule(delayMs: number): void;
}

/** Doubles with each failure. The jitter keeps devices from retrying together after an outage. */
function getRetryDelay(failureCount: number): number {
  const delayMs = INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1);
  return Math.min(delayMs, MAX_RETRY_DELAY_MS) * (1 - Math.random() / 4);
}

/**
 * Runs `task` while online, one run at a time: at launch, on resume, on reconnection, in a
 * background fetch, and with backoff after it throws. Timers run only while the interface is mounted.
 */
export function createRetryingTask(
  { lifecycle, connectionStore, waitUntilLoaded, reportError }: CoreServices,
  task: () => Promise<void>,
): RetryingTask {
  let currentRun: Promise<void> | undefined;
  let isRunRequested = false;
  let failureCount = 0;
  let isMounted = false;
  let timer: { id: ReturnType<typeof setTimeout>; dueAt: number } | undefined;

  function cancelTimer(): void {
    if (timer) clearTimeout(timer.id);
    timer = undefined;
  }

  function schedule(delayMs: number): void {
    const dueAt = Date.now() + delayMs;
    if (!isMounted) return;
    if (timer && (failureCount > 0 || timer.dueAt <= dueAt)) return;
    cancelTimer();
    timer = { id: setTimeout(() => void run(), delayMs), dueAt };
  }

  async function runOnce(): Promise<void> {
    cancelTimer();
    if (!connectionStore.getState().isOnline) return;
    try {
      await task();
      failureCount = 0;
    } catch (error) {
      reportError(error);
      failureCount += 1;
      cancelTimer();
      schedule(getRetryDelay(failureCount));
    }
  }

  async function runWhileRequested(): Promise<void> {
    await waitUntilLoaded();
    while (isRunRequested) {
      isRunRequested = false;
      await runOnce();
    }
    currentRun = undefined;
  }

  function run(): Promise<void> {
    isRunRequested = true;
    currentRun ??= runWhileRequested();
    return currentRun;
  }

  lifecycle.addRefreshTask(() => {
    failureCount = 0;
    return run();
  });
  lifecycle.addForegroundService(() => {
    isMounted = true;
    return () => {
      isMounted = false;
      cancelTimer();
    };
  });

  return { run, schedule };
}
