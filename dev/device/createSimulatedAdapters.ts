import packageJson from '../../package.json';
import type { PlatformAdapters } from '../../src/platform/PlatformAdapters';
import type { DeviceState, SimulatedDevice } from './createSimulatedDevice';
import { createSimulatedNotifications } from './createSimulatedNotifications';

type SimulatedAdapters = Pick<
  PlatformAdapters,
  | 'backgroundTasks'
  | 'compass'
  | 'connectivity'
  | 'deviceInfo'
  | 'geolocation'
  | 'keepAwake'
  | 'links'
  | 'notifications'
  | 'secureRandom'
  | 'sharing'
>;

/** The stand-ins that the preview and Jest share. */
export function createSimulatedAdapters(
  device: SimulatedDevice,
): SimulatedAdapters {
  async function recordShare(
    item: DeviceState['sharedItems'][number],
  ): Promise<void> {
    device.setState((state) => ({ sharedItems: [...state.sharedItems, item] }));
  }

  async function recordOpenedUrl(url: string): Promise<void> {
    device.setState((state) => ({ openedUrls: [...state.openedUrls, url] }));
  }

  return {
    backgroundTasks: {
      async register(task) {
        device.backgroundTask = task;
      },
    },
    compass: {
      subscribe(listener) {
        const { compassReading } = device.getState();
        if (compassReading) listener(compassReading);
        return device.subscribe((state, previous) => {
          if (
            state.compassReading &&
            state.compassReading !== previous.compassReading
          )
            listener(state.compassReading);
        });
      },
    },
    connectivity: {
      subscribe(listener) {
        const { isOnline, isUnmetered } = device.getState();
        listener({ isOnline, isUnmetered });
        return device.subscribe(({ isOnline, isUnmetered }, previous) => {
          const hasChanged =
            isOnline !== previous.isOnline ||
            isUnmetered !== previous.isUnmetered;
          if (hasChanged) listener({ isOnline, isUnmetered });
        });
      },
    },
    deviceInfo: {
      platform: 'android',
      appVersion: packageJson.version,
      buildNumber: '1',
    },
    geolocation: {
      async requestPermission() {
        if (!device.getState().isLocationEnabled) return 'unavailable';
        device.setState((state) => ({
          locationPromptCount: state.locationPromptCount + 1,
        }));
        return device.getState().isLocationGranted ? 'granted' : 'denied';
      },
      openSettings: () => recordOpenedUrl('settings:location'),
      async getCurrentPosition() {
        const { isLocationEnabled, isLocationGranted, position } =
          device.getState();
        if (!isLocationEnabled) return 'unavailable';
        return isLocationGranted ? (position ?? 'unavailable') : 'denied';
      },
    },
    keepAwake: {
      setActive: (isScreenKeptAwake) => device.setState({ isScreenKeptAwake }),
    },
    links: {
      async open(url) {
        if (url.startsWith('oulfa://')) device.setState({ incomingLink: url });
        else await recordOpenedUrl(url);
      },
      onOpen(listener) {
        function deliverLink({ incomingLink }: DeviceState): void {
          if (!incomingLink) return;
          device.setState({ incomingLink: null });
          listener(incomingLink);
        }
        deliverLink(device.getState());
        return device.subscribe(deliverLink);
      },
    },
    notifications: createSimulatedNotifications(device),
    secureRandom: {
      generateBytes: (byteCount) =>
        crypto.getRandomValues(new Uint8Array(byteCount)),
    },
    sharing: { shareText: recordShare, shareFile: recordShare },
  };
}
