import {
  CalendarDate,
  GregorianCalendar,
  IslamicCivilCalendar,
  parseDate,
  toCalendar,
} from '@internationalized/date';
import {
  getHijriMonthName,
  RAMADAN_MONTH,
  SHAWWAL_MONTH,
} from './hijriMonthNames.js';
import type { StaffHijriMonth } from './schemas.js';
import type { MonthAnnouncementRow } from './tables.js';

export interface HijriMonth {
  year: number;
  month: number;
}

const HIJRI_CALENDAR = new IslamicCivilCalendar();
const GREGORIAN_CALENDAR = new GregorianCalendar();
const MIN_MONTH_LENGTH = 29;
const MAX_MONTH_LENGTH = 30;

/** The distances from the tabular date that a sighting can have, nearest first. */
const OFFSETS_DAYS = [0, -1, 1, -2, 2];

/** How long after the forecast first day an announcement is still asked for. */
const DUE_DAY_COUNT = 2;

function countMonthsBetween(start: HijriMonth, end: HijriMonth): number {
  return (end.year - start.year) * 12 + end.month - start.month;
}

/** True when the months between `announcement` and `month` can all have 29 or 30 days. */
function isCompatible(
  month: HijriMonth,
  startDate: CalendarDate,
  announcement: MonthAnnouncementRow,
): boolean {
  const monthCount = countMonthsBetween(announcement, month);
  if (monthCount === 0) return true;
  const meanLength =
    startDate.compare(parseDate(announcement.startDate)) / monthCount;
  return meanLength >= MIN_MONTH_LENGTH && meanLength <= MAX_MONTH_LENGTH;
}

/** The first days that the other months' announcements allow. The first is the forecast. */
export function listPossibleDates(
  month: HijriMonth,
  announcements: MonthAnnouncementRow[],
): string[] {
  const tabularDate = toCalendar(
    new CalendarDate(HIJRI_CALENDAR, month.year, month.month, 1),
    GREGORIAN_CALENDAR,
  );
  return OFFSETS_DAYS.map((days) => tabularDate.add({ days }))
    .filter((date) =>
      announcements.every((other) => isCompatible(month, date, other)),
    )
    .map(String);
}

export function findAnnouncement<Row extends HijriMonth>(
  month: HijriMonth,
  announcements: Row[],
): Row | undefined {
  return announcements.find((other) => countMonthsBetween(other, month) === 0);
}

function getStartDate(
  month: HijriMonth,
  announcements: MonthAnnouncementRow[],
): CalendarDate {
  const [forecast = ''] = listPossibleDates(month, announcements);
  return parseDate(
    findAnnouncement(month, announcements)?.startDate ?? forecast,
  );
}

type StaffAnnouncement = MonthAnnouncementRow &
  Pick<StaffHijriMonth, 'receivedCount'>;

function describeMonth(
  firstDay: CalendarDate,
  today: CalendarDate,
  announcements: StaffAnnouncement[],
): StaffHijriMonth {
  const { year, month } = firstDay;
  const announcement = findAnnouncement(firstDay, announcements);
  const startDate = getStartDate(firstDay, announcements);
  const nightOfDoubt = getStartDate(
    firstDay.subtract({ months: 1 }),
    announcements,
  ).add({ days: MIN_MONTH_LENGTH - 1 });
  return {
    year,
    month,
    name: getHijriMonthName(month),
    startDate: startDate.toString(),
    isAnnounced: announcement !== undefined,
    nightOfDoubt: nightOfDoubt.toString(),
    isDue:
      !announcement &&
      [RAMADAN_MONTH, SHAWWAL_MONTH].includes(month) &&
      today.compare(nightOfDoubt) >= 0 &&
      today.compare(startDate) < DUE_DAY_COUNT,
    possibleDates: listPossibleDates(firstDay, announcements).sort(),
    notifiedAt: announcement?.notifiedAt ?? null,
    receivedCount: announcement?.receivedCount ?? null,
  };
}

/** Describes the next, current and previous months as of `date`, the latest first. */
export function describeMonthsAround(
  date: string,
  announcements: StaffAnnouncement[],
): StaffHijriMonth[] {
  const today = parseDate(date);
  const firstDay = toCalendar(today, HIJRI_CALENDAR).set({ day: 1 });
  return [1, 0, -1].map((months) =>
    describeMonth(firstDay.add({ months }), today, announcements),
  );
}
