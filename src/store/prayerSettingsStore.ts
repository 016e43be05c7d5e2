import { CALCULATION_METHODS } from '../domain/prayer/calculationMethod';
import { PRAYER_NAMES, type PrayerName } from '../domain/prayer/prayer';
import {
  DEFAULT_PRAYER_SETTINGS,
  getMethod,
  type PrayerSettings,
} from '../domain/prayer/prayerSettings';
import { isValidPlace } from '../domain/location/place';
import {
  createPersistedStore,
  type PersistedStore,
  type StoreContext,
} from './createPersistedStore';

export type PrayerSettingsStore = PersistedStore<PrayerSettings>;

function isValidSettings(settings: PrayerSettings): boolean {
  return (
    (settings.place === null || isValidPlace(settings.place)) &&
    CALCULATION_METHODS.includes(getMethod(settings)) &&
    PRAYER_NAMES.every((prayer) =>
      Number.isInteger(settings.corrections[prayer]),
    )
  );
}

export function createPrayerSettingsStore(
  context: StoreContext,
): PrayerSettingsStore {
  return createPersistedStore(context, {
    name: 'prayerSettings',
    version: 1,
    initialState: DEFAULT_PRAYER_SETTINGS,
    isValid: isValidSettings,
  });
}

export function setReminderEnabled(
  store: PrayerSettingsStore,
  prayer: PrayerName,
  isEnabled: boolean,
): void {
  store.setState(({ notify }) => ({
    notify: { ...notify, [prayer]: isEnabled },
  }));
}

export function setCorrection(
  store: PrayerSettingsStore,
  prayer: PrayerName,
  minutes: number,
): void {
  store.setState(({ corrections }) => ({
    corrections: { ...corrections, [prayer]: minutes },
  }));
}
