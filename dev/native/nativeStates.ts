import releasedPhone from '../testing/release/phone-1.0.0.json';
import type { NativeState } from './nativeContext';

export function createEmptyState(): NativeState {
  return {
    storage: {},
    keychain: {},
    files: {},
    isOnline: false,
    isLocationGranted: true,
  };
}

/** A member's phone with a place, content and downloads, as version 1.0.0 stored them. */
export function createReleasedState(): NativeState {
  return { ...createEmptyState(), ...structuredClone(releasedPhone) };
}
