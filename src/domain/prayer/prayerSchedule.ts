import { addDays, listDates, MINUTE_MS, type IsoDate } from '../time/isoDate';
import { getDateInTimeZone } from '../time/timeZone';
import {
  calculatePrayerTimes,
  type PrayerParameters,
} from './calculatePrayerTimes';
import {
  PRAYER_NAMES,
  type PrayerName,
  type PrayerTime,
  type PrayerTimes,
} from './prayer';

export interface PrayerDay {
  date: IsoDate;
  times: PrayerTimes;
}

export interface PrayerOccurrence extends PrayerTime {
  prayer: PrayerName;
  /** The day that the prayer belongs to. A summer Isha can fall after that day's midnight. */
  date: IsoDate;
}

export type DayPeriod = 'dawn' | 'day' | 'dusk' | 'night';

/** What the screens show between two consecutive times. */
export interface PrayerStatus {
  /** The place's calendar day. */
  today: PrayerDay;
  /** The next of the five prayers; sunrise is not one. */
  nextPrayer: PrayerOccurrence;
  /** The day that `nextPrayer` belongs to: yesterday, today or tomorrow. */
  nextPrayerDay: PrayerDay;
  period: DayPeriod;
  /** The next of the six times. The status holds until then, or until midnight at the place. */
  validUntil: Date;
}

export const TIMETABLE_DAY_COUNT = 30;

const PERIOD_AFTER: Record<PrayerName, DayPeriod> = {
  fajr: 'dawn',
  sunrise: 'day',
  dhuhr: 'day',
  asr: 'day',
  maghrib: 'dusk',
  isha: 'night',
};

function calculatePrayerDay(
  parameters: PrayerParameters,
  date: IsoDate,
): PrayerDay {
  return { date, times: calculatePrayerTimes({ ...parameters, date }) };
}

export function listPrayerDays(
  parameters: PrayerParameters,
  startDate: IsoDate,
  dayCount: number,
): PrayerDay[] {
  return listDates(startDate, dayCount).map((date) =>
    calculatePrayerDay(parameters, date),
  );
}

/** Returns the available times of `days`, in chronological order. */
export function listOccurrences(days: PrayerDay[]): PrayerOccurrence[] {
  return days.flatMap(({ date, times }) =>
    PRAYER_NAMES.flatMap((prayer) => {
      const prayerTime = times[prayer];
      return prayerTime ? [{ ...prayerTime, prayer, date }] : [];
    }),
  );
}

export function getPrayerStatus(
  parameters: PrayerParameters,
  now: Date,
): PrayerStatus {
  const date = getDateInTimeZone(now, parameters.timeZone);
  const today = calculatePrayerDay(parameters, date);
  const days = [
    calculatePrayerDay(parameters, addDays(date, -1)),
    today,
    ...listPrayerDays(parameters, addDays(date, 1), 2),
  ];
  const occurrences = listOccurrences(days);
  const upcoming = occurrences.filter(({ time }) => time > now);
  const previous = occurrences[occurrences.length - upcoming.length - 1];
  const nextPrayer = upcoming.find(({ prayer }) => prayer !== 'sunrise');
  if (!nextPrayer) {
    throw new Error(`Expected Dhuhr within two days of ${now.toISOString()}`);
  }
  return {
    today,
    nextPrayer,
    nextPrayerDay: days.find((day) => day.date === nextPrayer.date) ?? today,
    period: previous ? PERIOD_AFTER[previous.prayer] : 'night',
    validUntil: (upcoming[0] ?? nextPrayer).time,
  };
}

/** Rounds up, so that the countdown agrees with the difference between two clock readings. */
export function countMinutesUntil(time: Date, now: Date): number {
  return Math.max(0, Math.ceil((time.getTime() - now.getTime()) / MINUTE_MS));
}
