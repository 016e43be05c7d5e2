import { addDays, listDates, MINUTE_MS, type IsoDate } from '../time/isoDate';
import { getDateInTimeZone } from '../time/timeZone';
import {
  createPrayerCalculator,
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

/** Yesterday's Isha can fall after midnight, and the next prayer can be tomorrow's. */
export type SurroundingDays = [
  yesterday: PrayerDay,
  today: PrayerDay,
  ...nextDays: PrayerDay[],
];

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
  lastPassedTime: Date;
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

export function listPrayerDays(
  parameters: PrayerParameters,
  startDate: IsoDate,
  dayCount: number,
): PrayerDay[] {
  const calculateTimes = createPrayerCalculator(parameters);
  return listDates(startDate, dayCount).map((date) => ({
    date,
    times: calculateTimes(date),
  }));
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

export function listSurroundingDays(
  parameters: PrayerParameters,
  today: IsoDate,
): SurroundingDays {
  return listPrayerDays(parameters, addDays(today, -1), 4) as SurroundingDays;
}

/** Returns the latest of the six times that is not after `now`, or the epoch if there is none. */
export function getLastPassedTime(days: SurroundingDays, now: Date): Date {
  const passed = listOccurrences(days).filter(({ time }) => time <= now);
  return passed.at(-1)?.time ?? new Date(0);
}

export function getPrayerStatus(
  days: SurroundingDays,
  now: Date,
): PrayerStatus {
  const [, today] = days;
  const occurrences = listOccurrences(days);
  const lastPassedTime = getLastPassedTime(days, now);
  const lastPassed = occurrences.find(
    ({ time }) => time.getTime() === lastPassedTime.getTime(),
  );
  const nextPrayer = occurrences.find(
    ({ prayer, time }) => prayer !== 'sunrise' && time > now,
  );
  if (!nextPrayer) {
    throw new Error(
      `days must extend past now, received ${today.date} and ${now.toISOString()}`,
    );
  }
  return {
    today,
    nextPrayer,
    nextPrayerDay: days.find((day) => day.date === nextPrayer.date) ?? today,
    period: lastPassed ? PERIOD_AFTER[lastPassed.prayer] : 'night',
    lastPassedTime,
  };
}

export function isAfterMidnight(
  { time, date }: Pick<PrayerOccurrence, 'time' | 'date'>,
  timeZone: string,
): boolean {
  return getDateInTimeZone(time, timeZone) > date;
}

/** Rounds up, so that the countdown agrees with the difference between two clock readings. */
export function countMinutesUntil(time: Date, now: Date): number {
  return Math.max(0, Math.ceil((time.getTime() - now.getTime()) / MINUTE_MS));
}
