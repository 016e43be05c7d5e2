export interface BackgroundTasks {
  /** Asks the system to run `task` periodically while the app is in the background or closed. */
  register(task: () => Promise<void>): Promise<void>;
}
