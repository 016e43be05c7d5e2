import { createStore, type StoreApi } from 'zustand';
import type { CompassReading } from '../../src/platform/compass';
import type { Coordinates } from '../../src/platform/geolocation';
import type {
  LocalNotification,
  NotificationPermissions,
} from '../../src/platform/notifications';
import { createEmitter, type Emitter } from '../../src/services/createEmitter';

/** What the user and the system decide, and what the app asked of the system. */
export interface DeviceState {
  isOnline: boolean;
  isUnmetered: boolean;
  /** The system's text size. Only the preview applies it. */
  fontScale: number;
  /** The system's Location Services switch. */
  isLocationEnabled: boolean;
  isLocationGranted: boolean;
  /** Null when the receiver has no fix. */
  position: Coordinates | null;
  locationPromptCount: number;
  isScreenKeptAwake: boolean;
  /** Null on a phone without a magnetometer. */
  compassReading: CompassReading | null;
  notificationPermission: NotificationPermissions['display'];
  notificationPromptAnswer: 'granted' | 'denied';
  canScheduleExactly: boolean;
  blockedChannels: NotificationPermissions['blockedChannels'];
  shownNotifications: LocalNotification[];
  scheduledNotifications: (LocalNotification & {
    timestamp: number;
    isExact: boolean;
  })[];
  /** The link of the notification that launches the app. */
  launchLink: string | null;
  /** An `oulfa://` URL that the system holds until the app listens. */
  incomingLink: string | null;
  sharedItems: {
    title: string;
    message?: string;
    url?: string;
    path?: string;
  }[];
  /** URLs opened in other apps, and system settings pages. */
  openedUrls: string[];
}

const BRUSSELS = { latitude: 50.8467, longitude: 4.3525 };

const DEFAULT_DEVICE_STATE: DeviceState = {
  isOnline: true,
  // Mobile data, because on Wi-Fi the app starts downloads by itself.
  isUnmetered: false,
  fontScale: 1,
  isLocationEnabled: true,
  isLocationGranted: true,
  position: BRUSSELS,
  locationPromptCount: 0,
  isScreenKeptAwake: false,
  compassReading: { magneticHeading: 100, needsCalibration: false },
  notificationPermission: 'undetermined',
  notificationPromptAnswer: 'granted',
  canScheduleExactly: true,
  blockedChannels: [],
  shownNotifications: [],
  scheduledNotifications: [],
  launchLink: null,
  incomingLink: null,
  sharedItems: [],
  openedUrls: [],
};

export interface SimulatedDevice extends StoreApi<DeviceState> {
  notificationPresses: Emitter<string>;
  backgroundTask?: () => Promise<void>;
  pressNotification(id: string): void;
  runBackgroundFetch(): Promise<void>;
}

/** The phone around the app, shared by the preview's and Jest's stand-ins. */
export function createSimulatedDevice(
  initialState: Partial<DeviceState> = {},
): SimulatedDevice {
  const store = createStore<DeviceState>(() => ({
    ...DEFAULT_DEVICE_STATE,
    ...initialState,
  }));
  const notificationPresses = createEmitter<string>();
  const device: SimulatedDevice = {
    ...store,
    notificationPresses,
    pressNotification(id) {
      const { shownNotifications } = store.getState();
      const notification = shownNotifications.find((item) => item.id === id);
      if (!notification) throw new Error(`No shown notification has id ${id}`);
      store.setState({
        shownNotifications: shownNotifications.filter((item) => item.id !== id),
      });
      notificationPresses.emit(notification.link);
    },
    async runBackgroundFetch() {
      await device.backgroundTask?.();
    },
  };
  return device;
}
