import { SCREEN_SIZE } from './createFakeRenderer';
import type { FakeModules, NativeContext } from './nativeContext';

const WINDOW = { ...SCREEN_SIZE, scale: 3, fontScale: 1 };

/** React Native's own modules. The requests of the app fail, as on a phone without a route to the server. */
export function createCoreModules({
  platform,
  emitEvent,
  reportError,
  state,
}: NativeContext): FakeModules {
  let requestCount = 0;

  function failRequest(requestId: number): void {
    setImmediate(() =>
      emitEvent('didCompleteNetworkResponse', [
        requestId,
        'Network request failed',
        false,
      ]),
    );
  }

  return {
    AccessibilityInfo: {
      isReduceMotionEnabled: (report: (isEnabled: boolean) => void) =>
        report(false),
    },
    AppState: { getConstants: () => ({ initialAppState: 'active' }) },
    Appearance: { getColorScheme: () => 'light' },
    BlobModule: { getConstants: () => ({ BLOB_URI_SCHEME: 'blob' }) },
    DeviceInfo: {
      getConstants: () => ({ Dimensions: { window: WINDOW, screen: WINDOW } }),
    },
    ExceptionsManager: {
      reportException: ({ message }: { message: string }) =>
        reportError(message),
    },
    I18nManager: { getConstants: () => ({ isRTL: false }) },
    NativeMicrotasksCxx: { queueMicrotask },
    // A flag without a method has its default value.
    NativeReactNativeFeatureFlagsCxx: new Proxy(
      {},
      { get: () => () => undefined },
    ),
    Networking: {
      sendRequest(...values: unknown[]) {
        if (platform === 'android') return failRequest(values[2] as number);
        requestCount += 1;
        (values[1] as (requestId: number) => void)(requestCount);
        failRequest(requestCount);
      },
    },
    PermissionsAndroid: {
      requestPermission: async () =>
        state.isLocationGranted ? 'granted' : 'denied',
    },
    PlatformConstants: {
      getConstants: () => ({
        Version: 34,
        osVersion: '18.0',
        interfaceIdiom: 'phone',
        reactNativeVersion: { major: 0, minor: 86, patch: 3 },
      }),
    },
    SettingsManager: { getConstants: () => ({ settings: {} }) },
    SourceCode: {
      getConstants: () => ({ scriptURL: 'file:///app/main.bundle' }),
    },
    StatusBarManager: { getConstants: () => ({ HEIGHT: 24 }) },
  };
}
