/** Stops the screen from locking while the app is in the foreground. Calls are not counted. */
export interface KeepAwake {
  setActive(isActive: boolean): void;
}
