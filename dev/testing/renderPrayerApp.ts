import type { PrayerSettings } from '../../src/domain/prayer/prayerSettings';
import type { TestServices } from './createTestServices';
import { renderApp } from './renderApp';

type RenderOptions = NonNullable<Parameters<typeof renderApp>[0]>;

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
