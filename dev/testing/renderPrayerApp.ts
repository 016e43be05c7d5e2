import type { PrayerSettings } from '../../src/domain/prayer/prayerSettings';
import type { TestServices } from './createTestServices';
import { PARIS } from './places';
import { renderApp, type RenderOptions } from './renderApp';

/** `renderApp` with stored prayer settings. */
export function renderPrayerApp(
  settings: Partial<PrayerSettings>,
  options: RenderOptions = {},
): Promise<TestServices> {
  return renderApp({
    ...options,
    arrange: ({ services }) => services.prayerSettingsStore.setState(settings),
  });
}

interface PrayerScreenOptions extends RenderOptions {
  now?: string;
  settings?: Partial<PrayerSettings>;
}

/** Opens Prayer times in Paris with notifications granted, on fake timers that start at `now`. */
export function renderPrayerScreen({
  now = '2027-01-10T10:00+01:00',
  settings = { place: PARIS },
  ...options
}: PrayerScreenOptions = {}): Promise<TestServices> {
  jest.useFakeTimers({ now: new Date(now) });
  return renderPrayerApp(settings, {
    screen: 'PrayerTimes',
    deviceState: { notificationPermission: 'granted' },
    ...options,
  });
}
