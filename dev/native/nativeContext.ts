import type { MemoryFile } from '../memory/createMemoryFileSystem';

/** What the phone holds outside the app's process. */
export interface NativeState {
  storage: Record<string, string>;
  keychain: Record<string, string>;
  /** By path under the documents directory. */
  files: Record<string, MemoryFile>;
  isOnline: boolean;
  isLocationGranted: boolean;
  /** The Location Services switch of iOS. */
  isLocationDisabled?: boolean;
}

export interface NativeContext {
  platform: 'android' | 'ios';
  state: NativeState;
  emitEvent(name: string, payload?: unknown): void;
  reportError(message: string): void;
}

/** By module name, the constants and the methods whose result matters. Any other method resolves to nothing. */
export type FakeModules = Record<string, object>;
