import { CALCULATION_METHODS } from '../domain/prayer/calculationMethod';
import { PRAYER_NAMES, type PrayerName } from '../domain/prayer/prayer';
import {
  DEFAULT_PRAYER_SETTINGS,
  type PrayerSettings,
} from '../domain/prayer/prayerSettings';
import { isValidPlace } from '../domain/location/place';
import {
  createPersistedStore,
  type PersistedStore,
  type StoreContext,
} from './createPersistedStore';

export type PrayerSettingsStore = PersistedStore<PrayerSettings>;

export function createPrayerSettingsStore(
  context: StoreContext,
): PrayerSettingsStore {
  return createPersistedStore(context, {
    name: 'prayerSettings',
    version: 1,
    initialState: DEFAULT_PRAYER_SETTINGS,
    validators: {
      place: (place) => place === null || isValidPlace(place),
      chosenMethod: (method) =>
        method === null || CALCULATION_METHODS.includes(method),
      corrections: (corrections) =>
        PRAYER_NAMES.every((prayer) => Number.isInteger(corrections[prayer])),
    },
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
