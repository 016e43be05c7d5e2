import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundTasks } from '../backgroundTasks';
import type { ErrorReporter } from '../errorReporter';

/** The shortest interval that either system accepts. */
const FETCH_INTERVAL_MINUTES = 15;

/** The library holds one task. Register it while the bundle loads, or a headless start finds none. */
export function createNativeBackgroundTasks(
  errorReporter: ErrorReporter,
): BackgroundTasks {
  return {
    async register(task) {
      async function runTask(taskId: string): Promise<void> {
        await task().catch(errorReporter.report);
        BackgroundFetch.finish(taskId);
      }

      BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
        timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
      );

      // On iOS, configure rejects if the user has turned Background App Refresh off.
      const status = await BackgroundFetch.status();
      if (status !== BackgroundFetch.STATUS_AVAILABLE) return;

      await BackgroundFetch.configure(
        {
          minimumFetchInterval: FETCH_INTERVAL_MINUTES,
          enableHeadless: true,
          startOnBoot: true,
          stopOnTerminate: false,
          // Prayer reminders must be rescheduled offline too.
          requiredNetworkType: BackgroundFetch.NETWORK_TYPE_NONE,
        },
        (taskId) => void runTask(taskId),
        (taskId) => BackgroundFetch.finish(taskId),
      );
    },
  };
}
