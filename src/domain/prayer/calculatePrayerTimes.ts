import { isRamadan, type HijriCalendar } from '../hijri/hijriDate';
import { areValidCoordinates } from '../location/place';
import {
  addDays,
  countDaysBetween,
  HOUR_MS,
  MINUTE_MS,
  type IsoDate,
} from '../time/isoDate';
import { getDateInTimeZone } from '../time/timeZone';
import {
  calculateSolarEvents,
  type SolarEvents,
  type SolarInput,
} from './calculateSolarEvents';
import {
  getIntervalMinutes,
  getMethodRules,
  type MinuteOffsets,
} from './calculationMethod';
import {
  applyHighLatitudeRule,
  DEFAULT_HIGH_LATITUDE_RULE,
  toExactTime,
  type HighLatitudeRule,
  type RawTime,
} from './highLatitudeRule';
import type { PrayerName, PrayerTime, PrayerTimes } from './prayer';

/** The Hijri calendar places Ramadan, and with it the longer Isha interval of Umm al-Qura. */
export interface PrayerParameters extends SolarInput, HijriCalendar {
  timeZone: string;
  /** Added on top of the method's margins, to match a mosque's timetable. */
  corrections?: MinuteOffsets;
  highLatitudeRule?: HighLatitudeRule;
  /** When the mosque holds the Friday prayer, as `HH:mm`. */
  fridayTime?: string | null;
}

export interface PrayerTimesInput extends PrayerParameters {
  /** The calendar day in `timeZone`. */
  date: IsoDate;
}

function validateCoordinates({ latitude, longitude }: SolarInput): void {
  if (!areValidCoordinates({ latitude, longitude })) {
    throw new RangeError(
      `latitude must be within ±90 and longitude within ±180, received ${latitude}, ${longitude}`,
    );
  }
}

/** Near the date line, the transit of a local day falls on the previous or next UTC day. */
function getTransitUtcDate({
  date,
  longitude,
  timeZone,
}: PrayerTimesInput): IsoDate {
  const meanNoonUtcHours = (36 - longitude / 15) % 24;
  const meanNoon = new Date(Date.parse(date) + meanNoonUtcHours * HOUR_MS);
  const localDate = getDateInTimeZone(meanNoon, timeZone);
  return addDays(date, countDaysBetween(localDate, date));
}

function getFajr(
  day: SolarEvents,
  previousDay: SolarEvents,
  { highLatitudeRule = DEFAULT_HIGH_LATITUDE_RULE }: PrayerTimesInput,
): RawTime | null {
  return applyHighLatitudeRule(
    highLatitudeRule,
    day.dawn,
    day.sunrise,
    previousDay.sunset,
  );
}

function getMaghrib({ sunset }: SolarEvents): RawTime | null {
  return sunset === null
    ? null
    : toExactTime(Math.ceil(sunset / MINUTE_MS) * MINUTE_MS);
}

function getIsha(
  day: SolarEvents,
  nextDay: SolarEvents,
  input: PrayerTimesInput,
): RawTime | null {
  const { date, highLatitudeRule = DEFAULT_HIGH_LATITUDE_RULE } = input;
  const { isha } = getMethodRules(input);
  if (!('intervalMinutes' in isha)) {
    return (
      day.dusk &&
      applyHighLatitudeRule(
        highLatitudeRule,
        day.dusk,
        day.sunset,
        nextDay.sunrise,
      )
    );
  }
  const maghrib = getMaghrib(day);
  const intervalMinutes = getIntervalMinutes(isha, isRamadan(date, input));
  return maghrib && toExactTime(maghrib.timeMs + intervalMinutes * MINUTE_MS);
}

/** Returns `candidate` if it is after all of `earlier` and before all of `later`, else null. */
function keepInOrder(
  candidate: PrayerTime | null,
  earlier: (PrayerTime | null)[],
  later: (PrayerTime | null)[],
): PrayerTime | null {
  const isInOrder =
    candidate !== null &&
    earlier.every((other) => other === null || other.time < candidate.time) &&
    later.every((other) => other === null || other.time > candidate.time);
  return isInOrder ? candidate : null;
}

function calculateDayTimes(
  input: PrayerTimesInput,
  getSolarEvents: (utcDate: IsoDate) => SolarEvents,
): PrayerTimes {
  const { margins } = getMethodRules(input);
  const utcDate = getTransitUtcDate(input);
  const previousDay = getSolarEvents(addDays(utcDate, -1));
  const day = getSolarEvents(utcDate);
  const nextDay = getSolarEvents(addDays(utcDate, 1));

  function roundAndCorrect(
    prayer: PrayerName,
    rawTime: RawTime | null,
  ): PrayerTime | null {
    if (rawTime === null) {
      return null;
    }
    const minutes =
      Math.round(rawTime.timeMs / MINUTE_MS) +
      (margins[prayer] ?? 0) +
      (input.corrections?.[prayer] ?? 0);
    return {
      time: new Date(minutes * MINUTE_MS),
      isEstimated: rawTime.isEstimated,
    };
  }

  const previousMaghrib = roundAndCorrect('maghrib', getMaghrib(previousDay));
  const nextFajr = roundAndCorrect('fajr', getFajr(nextDay, day, input));
  const nextSunrise = roundAndCorrect('sunrise', toExactTime(nextDay.sunrise));

  // When two times conflict, the one that is checked later is dropped.
  const dhuhr = roundAndCorrect('dhuhr', toExactTime(day.transit + MINUTE_MS));
  const maghrib = keepInOrder(
    roundAndCorrect('maghrib', getMaghrib(day)),
    [dhuhr],
    [],
  );
  const sunrise = keepInOrder(
    roundAndCorrect('sunrise', toExactTime(day.sunrise)),
    [previousMaghrib],
    [dhuhr],
  );
  const fajr = keepInOrder(
    roundAndCorrect('fajr', getFajr(day, previousDay, input)),
    [previousMaghrib],
    [sunrise, dhuhr],
  );
  const asr = keepInOrder(
    roundAndCorrect('asr', toExactTime(day.asr)),
    [dhuhr],
    [maghrib, nextFajr, nextSunrise],
  );
  const isha = keepInOrder(
    roundAndCorrect('isha', getIsha(day, nextDay, input)),
    [dhuhr, asr, maghrib],
    [nextFajr, nextSunrise],
  );
  return { fajr, sunrise, dhuhr, asr, maghrib, isha };
}

/**
 * Returns a function that gives the times of a date, whatever the device's time zone. A date needs the
 * solar events of three days, which consecutive dates share. docs/prayer-times.md gives the rules.
 */
export function createPrayerCalculator(
  parameters: PrayerParameters,
): (date: IsoDate) => PrayerTimes {
  validateCoordinates(parameters);
  const eventsByDate = new Map<IsoDate, SolarEvents>();

  function getSolarEvents(utcDate: IsoDate): SolarEvents {
    const events =
      eventsByDate.get(utcDate) ?? calculateSolarEvents(utcDate, parameters);
    eventsByDate.set(utcDate, events);
    return events;
  }

  return (date) => calculateDayTimes({ ...parameters, date }, getSolarEvents);
}

export function calculatePrayerTimes(input: PrayerTimesInput): PrayerTimes {
  return createPrayerCalculator(input)(input.date);
}
