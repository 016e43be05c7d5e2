import {
  CalculationParameters,
  Coordinates,
  PrayerTimes as AdhanTimes,
  Rounding,
} from 'adhan';
import { HOUR_MS, toLocalNoon, type IsoDate } from '../time/isoDate';
import {
  getMethodRules,
  getTwilightAngle,
  type AngleRule,
  type MethodChoice,
} from './calculationMethod';
import type { Twilight } from './highLatitudeRule';
import type { AsrSchool } from './prayer';
import {
  calculateShadowAltitude,
  calculateSunAltitude,
  calculateSunDeclination,
  findAltitudeCrossing,
} from './sunAltitude';

export interface SolarInput extends MethodChoice {
  latitude: number;
  longitude: number;
  asrSchool: AsrSchool;
}

/** Unrounded epoch milliseconds; null when the sun does not reach the event's altitude. */
export interface SolarEvents {
  dawn: Twilight;
  sunrise: number | null;
  transit: number;
  asr: number | null;
  sunset: number | null;
  /** Null when Isha follows Maghrib by a fixed interval. */
  dusk: Twilight | null;
}

const HALF_DAY_MS = 12 * HOUR_MS;

/** The sun's upper edge is on the horizon: 16′ of radius and 34′ of refraction. */
const HORIZON_ALTITUDE = -50 / 60;

const SHADOW_FACTORS: Record<AsrSchool, number> = { standard: 1, hanafi: 2 };

function calculateTransit(utcDate: IsoDate, input: SolarInput): number {
  const parameters = new CalculationParameters('Other');
  parameters.rounding = Rounding.None;
  const coordinates = new Coordinates(input.latitude, input.longitude);
  // adhan reads the device-local year, month and day of its Date.
  const times = new AdhanTimes(coordinates, toLocalNoon(utcDate), parameters);
  return times.dhuhr.getTime();
}

/**
 * Calculates the events around the solar transit that falls on `utcDate` in UTC.
 *
 * adhan gives the transit. It solves the other events in one step from the declination at
 * 00:00 UTC, which is minutes off, or misses the event, on days when the sun barely reaches the
 * altitude: Isha in Brussels in July, for example. `findAltitudeCrossing` solves those instead.
 */
export function calculateSolarEvents(
  utcDate: IsoDate,
  input: SolarInput,
): SolarEvents {
  const transit = calculateTransit(utcDate, input);
  const findRising = (altitude: number): number | null =>
    findAltitudeCrossing(altitude, transit, transit - HALF_DAY_MS, input);
  const findSetting = (altitude: number): number | null =>
    findAltitudeCrossing(altitude, transit, transit + HALF_DAY_MS, input);

  function findTwilight(
    rule: AngleRule,
    findCrossing: (altitude: number) => number | null,
  ): Twilight {
    const declination =
      calculateSunDeclination(transit) * Math.sign(input.latitude);
    const angle = getTwilightAngle(rule, declination);
    return { angle, crossingMs: findCrossing(-angle) };
  }

  const { fajr, isha } = getMethodRules(input);
  const noonAltitude = calculateSunAltitude(transit, input);
  const asrAltitude = calculateShadowAltitude(
    noonAltitude,
    SHADOW_FACTORS[input.asrSchool],
  );
  return {
    dawn: findTwilight(fajr, findRising),
    sunrise: findRising(HORIZON_ALTITUDE),
    transit,
    // Asr is defined by a shadow, which does not exist while the sun stays below the horizon.
    asr: noonAltitude > 0 ? findSetting(asrAltitude) : null,
    sunset: findSetting(HORIZON_ALTITUDE),
    dusk: 'intervalMinutes' in isha ? null : findTwilight(isha, findSetting),
  };
}
