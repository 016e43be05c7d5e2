import { calculateDistanceKm } from '../location/distance';
import type { Place } from '../location/place';
import {
  getDefaultMethod,
  getMethodRules,
  type CalculationMethod,
  type MethodChoice,
  type MinuteOffsets,
} from './calculationMethod';
import {
  DEFAULT_HIGH_LATITUDE_RULE,
  type HighLatitudeRule,
} from './highLatitudeRule';

/** The choices that describe a mosque's timetable, and therefore hold only around it. */
export interface PlaceSettings extends MethodChoice {
  /** Where they were last changed. */
  place: Place;
  highLatitudeRule: HighLatitudeRule;
  corrections: MinuteOffsets;
  /** `HH:mm`. */
  fridayTime: string | null;
}

export type PlaceSettingsChanges = Partial<Omit<PlaceSettings, 'place'>>;

/** Covers a daily commute. */
const SETTINGS_RADIUS_KM = 50;

/** One shared object, so that the default parameters compare equal between renders. */
const NO_CORRECTIONS: MinuteOffsets = {};

/** Returns the nearest of `savedSettings` that holds at `place`. */
export function findPlaceSettings(
  savedSettings: PlaceSettings[],
  place: Place,
): PlaceSettings | undefined {
  const getDistanceKm = (settings: PlaceSettings): number =>
    calculateDistanceKm(settings.place, place);
  return savedSettings
    .filter((settings) => getDistanceKm(settings) <= SETTINGS_RADIUS_KM)
    .sort((first, second) => getDistanceKm(first) - getDistanceKm(second))[0];
}

/** Returns the saved settings that hold at `place`, or else the defaults of its country. */
export function getPlaceSettings(
  savedSettings: PlaceSettings[],
  place: Place,
): PlaceSettings {
  return (
    findPlaceSettings(savedSettings, place) ?? {
      place,
      method: getDefaultMethod(place.countryCode),
      highLatitudeRule: DEFAULT_HIGH_LATITUDE_RULE,
      corrections: NO_CORRECTIONS,
      fridayTime: null,
    }
  );
}

/** Returns `savedSettings` with `changes` applied at `place`, whose entry comes first. */
export function applyPlaceSettingsChanges(
  savedSettings: PlaceSettings[],
  place: Place,
  changes: PlaceSettingsChanges,
): PlaceSettings[] {
  const current = getPlaceSettings(savedSettings, place);
  return [
    { ...current, ...changes, place },
    ...savedSettings.filter((settings) => settings !== current),
  ];
}

/** The `custom` method starts from the angles of the method that it replaces. */
export function getMethodChanges(
  current: MethodChoice,
  method: CalculationMethod,
): MethodChoice {
  const { fajr, isha } = getMethodRules(current);
  return {
    method,
    customRules: method === 'custom' ? { fajr, isha } : undefined,
  };
}
