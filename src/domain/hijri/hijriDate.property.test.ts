import fc from 'fast-check';
import { addDays, listDates } from '../time/isoDate';
import {
  addHijriMonths,
  getMonthLength,
  toGregorianDate,
  toHijriDate,
  type HijriCalendar,
  type HijriMonth,
  type MonthAnnouncement,
} from './hijriDate';

const OPTIONS = { seed: 1448, numRuns: 40 };
const MONTH_COUNT = 14;
const FIRST_MONTH = { year: 1448, month: 6 };
const MONTHS = Array.from({ length: MONTH_COUNT }, (_, index) =>
  addHijriMonths(FIRST_MONTH, index),
);
const DATES = listDates('2026-10-01', 480);

function getFirstDay(month: HijriMonth, calendar: HijriCalendar): string {
  return toGregorianDate({ ...month, day: 1 }, calendar);
}

/** Any dates near the tabular ones, even those that contradict each other. */
const anyAnnouncements: fc.Arbitrary<MonthAnnouncement[]> = fc.array(
  fc
    .tuple(fc.constantFrom(...MONTHS), fc.integer({ min: -2, max: 2 }))
    .map(([month, days]) => ({
      ...month,
      startDate: addDays(getFirstDay(month, {}), days),
    })),
  { maxLength: 6 },
);

/** Some of the first days of consecutive months of 29 or 30 days. */
const consistentAnnouncements: fc.Arbitrary<MonthAnnouncement[]> = fc
  .array(fc.constantFrom(29, 30), {
    minLength: MONTH_COUNT,
    maxLength: MONTH_COUNT,
  })
  .map((lengths) =>
    MONTHS.map((month, index) => ({
      ...month,
      startDate: lengths
        .slice(0, index)
        .reduce(addDays, getFirstDay(FIRST_MONTH, {})),
    })),
  )
  .chain((announcements) => fc.shuffledSubarray(announcements));

const calendars = fc.record({
  hijriOffsetDays: fc.constantFrom(null, null, null, -2, 1),
  monthAnnouncements: anyAnnouncements,
});

it('gives every month 29 or 30 days', () => {
  fc.assert(
    fc.property(calendars, (calendar) =>
      MONTHS.every((month) =>
        [29, 30].includes(getMonthLength(month, calendar)),
      ),
    ),
    OPTIONS,
  );
});

it('skips and doubles no date', () => {
  fc.assert(
    fc.property(calendars, (calendar) => {
      const [first, ...others] = DATES.map((date) =>
        toHijriDate(date, calendar),
      );
      let previous = first!;
      for (const hijriDate of others) {
        const isMonthEnd = previous.day === getMonthLength(previous, calendar);
        expect(hijriDate).toEqual(
          isMonthEnd
            ? { ...addHijriMonths(previous, 1), day: 1 }
            : { ...previous, day: previous.day + 1 },
        );
        previous = hijriDate;
      }
    }),
    OPTIONS,
  );
});

it('converts each date back to itself', () => {
  fc.assert(
    fc.property(
      calendars,
      fc.constantFrom(...DATES),
      (calendar, date) =>
        toGregorianDate(toHijriDate(date, calendar), calendar) === date,
    ),
    { ...OPTIONS, numRuns: 500 },
  );
});

it('starts each announced month on its announced day', () => {
  fc.assert(
    fc.property(consistentAnnouncements, (monthAnnouncements) =>
      monthAnnouncements.every(
        (announcement) =>
          getFirstDay(announcement, { monthAnnouncements }) ===
          announcement.startDate,
      ),
    ),
    OPTIONS,
  );
});
