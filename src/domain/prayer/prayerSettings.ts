import type { Place } from '../location/place';
import type { PrayerParameters } from './calculatePrayerTimes';
import { getDefaultMethod, type CalculationMethod } from './calculationMethod';
import type { ReminderPreferences } from './planReminders';
import type { AsrSchool, PrayerName } from './prayer';

/**
 * `denied` is a refusal at the prompt, which the app never shows again.
 * `revoked` is a permission that ended, such as one that was granted for one time only.
 */
export type LocationPermission =
  'undetermined' | 'granted' | 'denied' | 'revoked';

export interface PrayerSettings extends ReminderPreferences {
  place: Place | null;
  /** `postal` also stands for a city chosen by name. */
  locationSource: 'gps' | 'postal';
  locationPermission: LocationPermission;
  /** Null until the user chooses a method; the method then stops following the country. */
  chosenMethod: CalculationMethod | null;
  asrSchool: AsrSchool;
  corrections: Record<PrayerName, number>;
  hijriOffsetDays: number;
}

export const DEFAULT_PRAYER_SETTINGS: PrayerSettings = {
  place: null,
  locationSource: 'postal',
  locationPermission: 'undetermined',
  chosenMethod: null,
  asrSchool: 'standard',
  corrections: { fajr: 0, sunrise: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0 },
  hijriOffsetDays: 0,
  notify: {
    fajr: true,
    sunrise: false,
    dhuhr: true,
    asr: true,
    maghrib: true,
    isha: true,
  },
  reminderLeadMinutes: 0,
};

export function getMethod({
  chosenMethod,
  place,
}: Pick<PrayerSettings, 'chosenMethod' | 'place'>): CalculationMethod {
  return chosenMethod ?? getDefaultMethod(place?.countryCode ?? '');
}

/** Returns null until a place is set. */
export function getPrayerParameters(
  settings: PrayerSettings,
): PrayerParameters | null {
  const { place, asrSchool, corrections, hijriOffsetDays } = settings;
  return (
    place && {
      latitude: place.latitude,
      longitude: place.longitude,
      timeZone: place.timeZone,
      method: getMethod(settings),
      asrSchool,
      corrections,
      hijriOffsetDays,
    }
  );
}
