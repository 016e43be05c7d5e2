import {
  getMonthLength,
  getUpcomingRamadan,
  RAMADAN_MONTH,
  toGregorianDate,
  type HijriCalendar,
} from '../hijri/hijriDate';
import type { RecordValues } from '../records/memberRecord';
import { addDays, countDaysBetween, type IsoDate } from '../time/isoDate';
import { PAGE_COUNT } from './divisions';

export type ReadingPlan = RecordValues['readingPlan'];
export type PageRead = RecordValues['pageRead'];

export interface Period {
  startDate: IsoDate;
  endDate: IsoDate;
}

export interface PlanStatus extends Period {
  /** `late` is past the end date, with pages left. */
  phase: 'upcoming' | 'reading' | 'portionRead' | 'late' | 'finished';
  /** From 1, within the period. */
  dayNumber: number;
  readPageCount: number;
  /** The day's portion. Before the start date, that of the first day. */
  firstPage: number;
  lastPage: number;
}

const MAX_DAYS_BEFORE_RAMADAN = 45;
const MIN_DAYS_LEFT_IN_RAMADAN = 10;

/** Both ends count. */
export function countDays({ startDate, endDate }: Period): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function getDailyPageCount(
  readPageCount: number,
  period: Period,
): number {
  return Math.ceil(
    (PAGE_COUNT - readPageCount) / Math.max(1, countDays(period)),
  );
}

function getLaterDate(first: IsoDate, second: IsoDate): IsoDate {
  return first > second ? first : second;
}

/** The days of that Ramadan that are not before `earliestDate`. */
export function getRamadanPeriod(
  year: number,
  earliestDate: IsoDate,
  calendar: HijriCalendar,
): Period {
  const month = { year, month: RAMADAN_MONTH };
  const firstDate = toGregorianDate({ ...month, day: 1 }, calendar);
  return {
    startDate: getLaterDate(firstDate, earliestDate),
    endDate: addDays(firstDate, getMonthLength(month, calendar) - 1),
  };
}

/** The Hijri year of a Ramadan that starts soon, or that has enough days left for a plan. */
export function findNearRamadanYear(
  today: IsoDate,
  calendar: HijriCalendar,
): number | null {
  const { year } = getUpcomingRamadan(today, calendar);
  const period = getRamadanPeriod(year, today, calendar);
  const isNear =
    countDaysBetween(today, period.startDate) <= MAX_DAYS_BEFORE_RAMADAN &&
    countDays(period) >= MIN_DAYS_LEFT_IN_RAMADAN;
  return isNear ? year : null;
}

/** The day's portion is an equal share of what was left that morning, so it absorbs missed days. */
export function getPlanStatus(
  plan: ReadingPlan,
  pagesRead: PageRead[],
  today: IsoDate,
  calendar: HijriCalendar,
): PlanStatus {
  // A Ramadan plan follows the announcement of the month.
  const { startDate, endDate } =
    plan.ramadanYear === null
      ? plan
      : getRamadanPeriod(plan.ramadanYear, plan.startDate, calendar);
  const countPagesReadBefore = (date?: IsoDate): number =>
    pagesRead
      .filter(({ planId }) => planId === plan.id)
      .filter((pageRead) => date === undefined || pageRead.date < date)
      .reduce((max, { page }) => Math.max(max, page), plan.initialPageCount);

  const day = getLaterDate(today, startDate);
  const readPageCount = countPagesReadBefore();
  const morningPageCount = countPagesReadBefore(day);
  const lastPage =
    morningPageCount +
    getDailyPageCount(morningPageCount, { startDate: day, endDate });

  function getPhase(): PlanStatus['phase'] {
    if (readPageCount >= PAGE_COUNT) return 'finished';
    if (today < startDate) return 'upcoming';
    if (today > endDate) return 'late';
    return readPageCount >= lastPage ? 'portionRead' : 'reading';
  }

  return {
    startDate,
    endDate,
    phase: getPhase(),
    dayNumber: countDays({ startDate, endDate: day }),
    readPageCount,
    firstPage: morningPageCount + 1,
    lastPage,
  };
}
