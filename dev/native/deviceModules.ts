import { randomBytes } from 'node:crypto';
import { SCREEN_SIZE } from './createFakeRenderer';
import type { FakeModules, NativeContext } from './nativeContext';

export const GPS_POSITION = { latitude: 45.764, longitude: 4.8357 };

const AUTHORIZED_NOTIFICATIONS = {
  authorizationStatus: 1,
  android: { alarm: 1 },
  ios: {},
};
const BACKGROUND_FETCH_AVAILABLE = 2;
const LOCATION_PERMISSION_DENIED = 1;

function createNotificationModule(): object {
  const triggers = new Map<string, object>();
  const cancelTriggers = async (ids: string[]) =>
    ids.forEach((id) => triggers.delete(id));
  return {
    getConstants: () => ({ ANDROID_API_LEVEL: 34 }),
    getNotificationSettings: async () => AUTHORIZED_NOTIFICATIONS,
    requestPermission: async () => AUTHORIZED_NOTIFICATIONS,
    getChannels: async () => [],
    async createTriggerNotification(
      notification: { id: string },
      trigger: object,
    ) {
      triggers.set(notification.id, { notification, trigger });
    },
    getTriggerNotifications: async () => [...triggers.values()],
    cancelAllNotificationsWithIds: cancelTriggers,
    cancelTriggerNotificationsWithIds: cancelTriggers,
  };
}

export function createDeviceModules({ state }: NativeContext): FakeModules {
  return {
    NotifeeApiModule: createNotificationModule(),
    RNBackgroundFetch: {
      status: async () => BACKGROUND_FETCH_AVAILABLE,
      configure: async () => BACKGROUND_FETCH_AVAILABLE,
    },
    RNCNetInfo: {
      getCurrentState: async () => ({
        type: state.isOnline ? 'wifi' : 'none',
        isConnected: state.isOnline,
        isInternetReachable: state.isOnline,
        details: { isConnectionExpensive: false },
      }),
    },
    RNCSafeAreaContext: {
      getConstants: () => ({
        initialWindowMetrics: {
          frame: { x: 0, y: 0, ...SCREEN_SIZE },
          insets: { top: 47, right: 0, bottom: 34, left: 0 },
        },
      }),
    },
    RNDeviceInfo: { appVersion: '1.1.0', buildNumber: '1' },
    RNFusedLocation: {
      requestAuthorization: async () => {
        if (state.isLocationDisabled) return 'disabled';
        return state.isLocationGranted ? 'granted' : 'denied';
      },
      getCurrentPosition: (
        _options: object,
        succeed: (position: object) => void,
        fail: (error: object) => void,
      ) =>
        state.isLocationGranted
          ? succeed({ coords: GPS_POSITION })
          : fail({ code: LOCATION_PERMISSION_DENIED }),
    },
    RNGetRandomValues: {
      getRandomBase64: (byteCount: number) =>
        randomBytes(byteCount).toString('base64'),
    },
    TrackPlayerModule: { getPlaybackState: async () => ({ state: 'playing' }) },
  };
}
