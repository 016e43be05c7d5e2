import type { HijriCalendar } from '../hijri/hijriDate';
import { addDays, countDaysBetween, type IsoDate } from '../time/isoDate';
import { parseTypedDate } from '../time/typedDate';
import {
  findNearRamadanYear,
  getRamadanPeriod,
  type Period,
} from './readingPlan';

const DAY_COUNTS = { month: 30, quarter: 91, year: 365 };
const MAX_PLAN_DAY_COUNT = 731;

export interface PlanChoice extends Period {
  name: 'ramadan' | keyof typeof DAY_COUNTS;
  ramadanYear: number | null;
}

/** The periods that a plan can start with today. The first is the default. */
export function listPlanChoices(
  today: IsoDate,
  calendar: HijriCalendar,
  ramadanYear = findNearRamadanYear(today, calendar),
): PlanChoice[] {
  const choices = (['month', 'quarter', 'year'] as const).map(
    (name): PlanChoice => ({
      name,
      startDate: today,
      endDate: addDays(today, DAY_COUNTS[name] - 1),
      ramadanYear: null,
    }),
  );
  if (ramadanYear === null) return choices;
  const period = getRamadanPeriod(ramadanYear, today, calendar);
  return [{ name: 'ramadan', ...period, ramadanYear }, ...choices];
}

/** Returns null unless `text` is a day from today to two years ahead. */
export function parseEndDate(text: string, today: IsoDate): IsoDate | null {
  const date = parseTypedDate(text);
  const dayCount = date ? countDaysBetween(today, date) : -1;
  return dayCount >= 0 && dayCount <= MAX_PLAN_DAY_COUNT ? date : null;
}
