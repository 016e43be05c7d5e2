import { isValidPlace, type Place } from '../domain/location/place';
import { updateRecentPlaces } from '../domain/location/recentPlaces';
import { CALCULATION_METHODS } from '../domain/prayer/calculationMethod';
import type { FittedParameters } from '../domain/prayer/fitPrayerParameters';
import { HIGH_LATITUDE_RULES } from '../domain/prayer/highLatitudeRule';
import {
  applyPlaceSettingsChanges,
  type PlaceSettings,
  type PlaceSettingsChanges,
} from '../domain/prayer/placeSettings';
import type { PrayerName } from '../domain/prayer/prayer';
import {
  DEFAULT_PRAYER_SETTINGS,
  type PrayerSettings,
} from '../domain/prayer/prayerSettings';
import {
  areValidReminderSettings,
  type ReminderSetting,
} from '../domain/reminders/reminderSettings';
import {
  createPersistedStore,
  type PersistedStore,
  type StoreContext,
} from './createPersistedStore';
import { migratePrayerSettings } from './migratePrayerSettings';

export type PrayerSettingsStore = PersistedStore<PrayerSettings>;

function isValidPlaceSettings(settings: PlaceSettings): boolean {
  return (
    isValidPlace(settings.place) &&
    CALCULATION_METHODS.includes(settings.method) &&
    (settings.method !== 'custom' || settings.customRules !== undefined) &&
    HIGH_LATITUDE_RULES.includes(settings.highLatitudeRule) &&
    Object.values(settings.corrections).every(Number.isInteger)
  );
}

export function createPrayerSettingsStore(
  context: StoreContext,
): PrayerSettingsStore {
  return createPersistedStore(context, {
    name: 'prayerSettings',
    version: 2,
    initialState: DEFAULT_PRAYER_SETTINGS,
    migrate: migratePrayerSettings,
    validators: {
      place: (place) => place === null || isValidPlace(place),
      recentPlaces: (places) => places.every(isValidPlace),
      placeSettings: (entries) => entries.every(isValidPlaceSettings),
      hijriOffsetDays: (days) => days === null || Number.isInteger(days),
      reminders: areValidReminderSettings,
    },
  });
}

export function updateReminder(
  store: PrayerSettingsStore,
  prayer: PrayerName,
  changes: Partial<ReminderSetting>,
): void {
  store.setState(({ reminders }) => ({
    reminders: { ...reminders, [prayer]: { ...reminders[prayer], ...changes } },
  }));
}

export function setPlace(
  store: PrayerSettingsStore,
  place: Place,
  locationSource: PrayerSettings['locationSource'],
): void {
  const previous = store.getState();
  // The successive positions of a journey would push out the places that the user chose.
  const isGpsUpdate =
    locationSource === 'gps' && previous.locationSource === 'gps';
  const recentPlaces = updateRecentPlaces(
    previous.recentPlaces,
    isGpsUpdate ? null : previous.place,
    place,
  );
  store.setState({ place, locationSource, recentPlaces });
}

/** Changes the settings that hold around the current place. Does nothing until a place is set. */
export function changePlaceSettings(
  store: PrayerSettingsStore,
  changes: PlaceSettingsChanges,
): void {
  const { place, placeSettings } = store.getState();
  if (!place) return;
  store.setState({
    placeSettings: applyPlaceSettingsChanges(placeSettings, place, changes),
  });
}

/** Saves the current place's defaults as its settings, so that no distant settings are reported there. */
export function acceptLocalDefaults(store: PrayerSettingsStore): void {
  changePlaceSettings(store, {});
}

/** Without `fittedParameters`, only the Friday time changes. */
export function saveMosqueTimes(
  store: PrayerSettingsStore,
  fittedParameters: FittedParameters | null,
  fridayTime: string | null,
): void {
  changePlaceSettings(store, { fridayTime });
  if (!fittedParameters) return;
  const { method, customRules, highLatitudeRule, corrections, asrSchool } =
    fittedParameters;
  changePlaceSettings(store, {
    method,
    customRules,
    highLatitudeRule,
    corrections,
  });
  store.setState({ asrSchool, isMosqueOfferDismissed: true });
}
