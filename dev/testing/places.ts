import type { Place } from '../../src/domain/location/place';
import {
  applyPlaceSettingsChanges,
  type PlaceSettingsChanges,
} from '../../src/domain/prayer/placeSettings';
import type { PrayerSettings } from '../../src/domain/prayer/prayerSettings';

function createPlace(
  placeName: string,
  countryCode: string,
  latitude: number,
  longitude: number,
  timeZone: string,
): Place {
  return {
    placeName,
    countryCode,
    latitude,
    longitude,
    timeZone,
    isApproximate: false,
  };
}

export const PARIS = createPlace(
  'Paris',
  'FR',
  48.8566,
  2.3522,
  'Europe/Paris',
);
export const BRUSSELS = createPlace(
  'Bruxelles',
  'BE',
  50.8503,
  4.3517,
  'Europe/Brussels',
);
export const MONTREAL = createPlace(
  'Montréal',
  'CA',
  45.5088,
  -73.5878,
  'America/Toronto',
);
export const MAKKAH = createPlace(
  'La Mecque',
  'SA',
  21.4225,
  39.8262,
  'Asia/Riyadh',
);
export const TROMSO = createPlace(
  'Tromsø',
  'NO',
  69.6492,
  18.9553,
  'Europe/Oslo',
);

/** The stored settings of a user who is at `place` and made `changes` there. */
export function createSettingsAt(
  place: Place,
  changes: PlaceSettingsChanges,
): Pick<PrayerSettings, 'place' | 'placeSettings'> {
  return {
    place,
    placeSettings: applyPlaceSettingsChanges([], place, changes),
  };
}
