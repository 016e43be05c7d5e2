import { isFriday } from 'date-fns/isFriday';
import { toMinuteOfDay } from '../time/clockTime';
import {
  addDays,
  listDates,
  MINUTE_MS,
  toLocalNoon,
  type IsoDate,
} from '../time/isoDate';
import { formatTimeInTimeZone, getDateInTimeZone } from '../time/timeZone';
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
  /** Null on the other days, and until the user has entered its time. */
  fridayPrayer: Date | null;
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

export type RelativeDay = 'yesterday' | 'today' | 'tomorrow';

export type DayPeriod = 'dawn' | 'day' | 'dusk' | 'night';

/** What the screens show between two consecutive times. */
export interface PrayerStatus {
  /** The place's calendar day. */
  today: PrayerDay;
  /** The next of the five prayers; sunrise is not one. */
  nextPrayer: PrayerOccurrence;
  /** The day that `nextPrayer` belongs to. A list of times shows `today` instead. */
  nextPrayerDay: PrayerDay;
  /** `yesterday` is an Isha that falls after midnight. */
  nextPrayerRelativeDay: RelativeDay;
  /** Today's sunrise, while it is the next of the six times. */
  pendingSunrise: PrayerOccurrence | null;
  period: DayPeriod;
  lastPassedTime: Date;
}

const PERIOD_AFTER: Record<PrayerName, DayPeriod> = {
  fajr: 'dawn',
  sunrise: 'day',
  dhuhr: 'day',
  asr: 'day',
  maghrib: 'dusk',
  isha: 'night',
};

function getFridayPrayer(
  date: IsoDate,
  { dhuhr }: PrayerTimes,
  { fridayTime, timeZone }: PrayerParameters,
): Date | null {
  if (!fridayTime || !dhuhr || !isFriday(toLocalNoon(date))) return null;
  const minutesAfterDhuhr =
    toMinuteOfDay(fridayTime) -
    toMinuteOfDay(formatTimeInTimeZone(dhuhr.time, timeZone));
  return new Date(dhuhr.time.getTime() + minutesAfterDhuhr * MINUTE_MS);
}

export function listPrayerDays(
  parameters: PrayerParameters,
  startDate: IsoDate,
  dayCount: number,
): PrayerDay[] {
  const calculateTimes = createPrayerCalculator(parameters);
  return listDates(startDate, dayCount).map((date) => {
    const times = calculateTimes(date);
    return {
      date,
      times,
      fridayPrayer: getFridayPrayer(date, times, parameters),
    };
  });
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

function getRelativeDay(date: IsoDate, today: IsoDate): RelativeDay {
  if (date === today) return 'today';
  return date < today ? 'yesterday' : 'tomorrow';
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
  const nextTime = occurrences.find(({ time }) => time > now);
  if (!nextPrayer) {
    throw new Error(
      `days must extend past now, received ${today.date} and ${now.toISOString()}`,
    );
  }
  return {
    today,
    nextPrayer,
    nextPrayerDay: days.find((day) => day.date === nextPrayer.date) ?? today,
    nextPrayerRelativeDay: getRelativeDay(nextPrayer.date, today.date),
    pendingSunrise: nextTime?.prayer === 'sunrise' ? nextTime : null,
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
