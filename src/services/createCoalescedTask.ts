import pLimit from 'p-limit';

/** Returns a function that runs `task` after the run in progress. Calls made meanwhile share one run. */
export function createCoalescedTask(
  task: () => Promise<void>,
  onError: (error: unknown) => void,
): () => Promise<void> {
  const runInOrder = pLimit(1);
  let queuedRun: Promise<void> | null = null;
  return () =>
    (queuedRun ??= runInOrder(() => {
      queuedRun = null;
      return task().catch(onError);
    }));
}
