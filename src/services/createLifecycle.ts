import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { PlatformAdapters } from '../platform/PlatformAdapters';
import type { ConnectionStore } from '../store/connectionStore';

export type RefreshTrigger = 'launch' | 'resume' | 'reconnect' | 'background';

type RefreshTask = (trigger: RefreshTrigger) => Promise<unknown>;

export interface Lifecycle {
  /** Runs `task` at launch, on resume, on reconnection and in each background fetch. */
  addRefreshTask(task: RefreshTask): void;
  /** Runs `start` while the user interface is mounted, and the function that it returns afterwards. */
  addForegroundService(start: () => () => void): void;
  /** Called once the first screen has rendered. Returns the function that stops the services. */
  start(): () => void;
}

interface LifecycleDependencies {
  adapters: PlatformAdapters;
  connectionStore: ConnectionStore;
  waitUntilLoaded: () => Promise<unknown>;
  reportError: (error: unknown) => void;
}

export function createLifecycle({
  adapters,
  connectionStore,
  waitUntilLoaded,
  reportError,
}: LifecycleDependencies): Lifecycle {
  const refreshTasks: RefreshTask[] = [];
  const foregroundServices = [watchAppState, watchConnection];

  async function runRefreshTasks(trigger: RefreshTrigger): Promise<void> {
    await waitUntilLoaded();
    await Promise.all(
      refreshTasks.map((task) => task(trigger).catch(reportError)),
    );
  }

  function watchAppState(): () => void {
    const subscription = AppState.addEventListener('change', (status) => {
      focusManager.setFocused(status === 'active');
      if (status === 'active') void runRefreshTasks('resume');
    });
    return () => subscription.remove();
  }

  function watchConnection(): () => void {
    onlineManager.setOnline(connectionStore.getState().isOnline);
    return connectionStore.subscribe(({ isOnline }, previous) => {
      onlineManager.setOnline(isOnline);
      if (isOnline && !previous.isOnline) void runRefreshTasks('reconnect');
    });
  }

  adapters.connectivity.subscribe((state) => connectionStore.setState(state));
  adapters.backgroundTasks
    .register(() => runRefreshTasks('background'))
    .catch(reportError);

  return {
    addRefreshTask: (task) => void refreshTasks.push(task),
    addForegroundService: (start) => void foregroundServices.push(start),
    start() {
      const stopFunctions = foregroundServices.map((start) => start());
      void runRefreshTasks('launch');
      return () => stopFunctions.forEach((stop) => stop());
    },
  };
}
