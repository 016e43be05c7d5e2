import type { Place } from '../location/place';
import {
  DEFAULT_REMINDER_SETTINGS,
  type ReminderSettings,
} from '../reminders/reminderSettings';
import type { PrayerParameters } from './calculatePrayerTimes';
import {
  findPlaceSettings,
  getPlaceSettings,
  type PlaceSettings,
} from './placeSettings';
import type { AsrSchool } from './prayer';

/**
 * `denied` is a refusal at the prompt, which the app never shows again.
 * `revoked` is a permission that ended, such as one that was granted for one time only.
 */
export type LocationPermission =
  'undetermined' | 'granted' | 'denied' | 'revoked';

export interface PrayerSettings {
  place: Place | null;
  /** The places before `place`, the latest first. */
  recentPlaces: Place[];
  /** `postal` also stands for a city chosen by name. */
  locationSource: 'gps' | 'postal';
  locationPermission: LocationPermission;
  /** One entry for each area where the user changed something, the latest first. */
  placeSettings: PlaceSettings[];
  asrSchool: AsrSchool;
  isMosqueOfferDismissed: boolean;
  /** Null follows the editors' announcements. */
  hijriOffsetDays: number | null;
  reminders: ReminderSettings;
}

export const DEFAULT_PRAYER_SETTINGS: PrayerSettings = {
  place: null,
  recentPlaces: [],
  locationSource: 'postal',
  locationPermission: 'undetermined',
  placeSettings: [],
  asrSchool: 'standard',
  isMosqueOfferDismissed: false,
  hijriOffsetDays: null,
  reminders: DEFAULT_REMINDER_SETTINGS,
};

/** Returns null until a place is set. */
export function getPrayerParameters(
  settings: PrayerSettings,
): PrayerParameters | null {
  const { place, placeSettings, asrSchool, hijriOffsetDays } = settings;
  if (!place) return null;
  const { method, customRules, highLatitudeRule, corrections, fridayTime } =
    getPlaceSettings(placeSettings, place);
  return {
    latitude: place.latitude,
    longitude: place.longitude,
    timeZone: place.timeZone,
    method,
    customRules,
    highLatitudeRule,
    corrections,
    fridayTime,
    asrSchool,
    hijriOffsetDays,
  };
}

/** Returns the place of the user's latest settings, when none of them holds at the current place. */
export function findDistantSettingsPlace({
  place,
  placeSettings,
}: PrayerSettings): Place | null {
  if (!place || findPlaceSettings(placeSettings, place)) return null;
  return placeSettings[0]?.place ?? null;
}
