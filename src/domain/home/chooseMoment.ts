import { isFriday } from 'date-fns/isFriday';
import { findSoughtMonth } from '../hijri/announcedMonths';
import {
  DHU_AL_HIJJA_MONTH,
  isMonthConfirmed,
  isRamadan,
  MUHARRAM_MONTH,
  RAMADAN_MONTH,
  SHAWWAL_MONTH,
  toHijriDate,
  type HijriCalendar,
  type HijriDate,
} from '../hijri/hijriDate';
import type { DailyPrayer, PrayerTimes } from '../prayer/prayer';
import {
  addDays,
  HOUR_MS,
  MINUTE_MS,
  toLocalNoon,
  type IsoDate,
} from '../time/isoDate';

/** The cards that Home can show, by priority. */
const MOMENTS = [
  'iftar',
  'nightOfDoubt',
  'lastTenNights',
  'eid',
  'monthAnnounced',
  'kahf',
  'morningInvocations',
  'eveningInvocations',
  'arafatFast',
  'ashuraFast',
  'dailyReminder',
] as const;

export type Moment = (typeof MOMENTS)[number];

export interface MomentInput {
  now: Date;
  today: IsoDate;
  /** Today's times. Null until a place is set. */
  times: PrayerTimes | null;
  calendar: HijriCalendar;
}

/** Replaces a time that is unknown or does not exist, in hours from the device's noon. */
const DEFAULT_HOURS_FROM_NOON: Record<DailyPrayer, number> = {
  fajr: -7,
  dhuhr: 1,
  asr: 4,
  maghrib: 7,
  isha: 9,
};

const IFTAR_LEAD_MS = HOUR_MS;
const IFTAR_DURATION_MS = 30 * MINUTE_MS;
const FIRST_OF_LAST_TEN_NIGHTS = 21;

type DayOfYear = Pick<HijriDate, 'month' | 'day'>;

const EID_DAYS: DayOfYear[] = [
  { month: SHAWWAL_MONTH, day: 1 },
  { month: DHU_AL_HIJJA_MONTH, day: 10 },
];
export const ARAFAT_DAY: DayOfYear = { month: DHU_AL_HIJJA_MONTH, day: 9 };
export const ASHURA_DAY: DayOfYear = { month: MUHARRAM_MONTH, day: 10 };

function isSameDay(first: DayOfYear, second: DayOfYear): boolean {
  return first.month === second.month && first.day === second.day;
}

function hasPassed(
  prayer: DailyPrayer,
  { now, today, times }: MomentInput,
): boolean {
  const defaultMs =
    toLocalNoon(today).getTime() + DEFAULT_HOURS_FROM_NOON[prayer] * HOUR_MS;
  return now.getTime() >= (times?.[prayer]?.time.getTime() ?? defaultMs);
}

/** The Hijri date that starts at sunset, whereas the displayed one changes at midnight. */
export function getLiturgicalDate(input: MomentInput): HijriDate {
  const dayCount = hasPassed('maghrib', input) ? 1 : 0;
  return toHijriDate(addDays(input.today, dayCount), input.calendar);
}

function isIftarTime({ now, today, times, calendar }: MomentInput): boolean {
  if (!times?.maghrib || !isRamadan(today, calendar)) return false;
  const elapsedMs = now.getTime() - times.maghrib.time.getTime();
  return elapsedMs >= -IFTAR_LEAD_MS && elapsedMs < IFTAR_DURATION_MS;
}

/** `excluded` holds the cards whose content is missing or done. Null when no card is left. */
export function chooseMoment(
  input: MomentInput,
  excluded: Moment[],
): Moment | null {
  const { today, calendar } = input;
  const isBetween = (start: DailyPrayer, end: DailyPrayer): boolean =>
    hasPassed(start, input) && !hasPassed(end, input);
  const liturgicalDate = getLiturgicalDate(input);
  const tomorrow = toHijriDate(addDays(today, 1), calendar);
  const soughtMonth = hasPassed('fajr', input)
    ? findSoughtMonth(today, calendar)
    : null;

  const isCurrent: Record<Moment, boolean> = {
    iftar: isIftarTime(input),
    nightOfDoubt:
      soughtMonth !== null && !isMonthConfirmed(soughtMonth, calendar),
    lastTenNights:
      liturgicalDate.month === RAMADAN_MONTH &&
      liturgicalDate.day >= FIRST_OF_LAST_TEN_NIGHTS &&
      !isBetween('fajr', 'maghrib') &&
      soughtMonth === null,
    eid: EID_DAYS.some(
      (day) =>
        isSameDay(day, liturgicalDate) ||
        isSameDay(day, toHijriDate(today, calendar)),
    ),
    monthAnnounced: soughtMonth !== null,
    kahf: isFriday(toLocalNoon(today)) && !hasPassed('maghrib', input),
    morningInvocations: isBetween('fajr', 'dhuhr'),
    eveningInvocations: isBetween('asr', 'isha'),
    arafatFast: isSameDay(ARAFAT_DAY, tomorrow),
    ashuraFast: isSameDay(ASHURA_DAY, tomorrow),
    dailyReminder: true,
  };
  return (
    MOMENTS.find((moment) => isCurrent[moment] && !excluded.includes(moment)) ??
    null
  );
}
