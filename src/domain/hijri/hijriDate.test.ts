import {
  getMonthLength,
  getUpcomingRamadan,
  isMonthConfirmed,
  toGregorianDate,
  toHijriDate,
} from './hijriDate';

describe('toHijriDate', () => {
  it.each([
    [0, { year: 1448, month: 8, day: 1 }],
    [1, { year: 1448, month: 8, day: 2 }],
    [-1, { year: 1448, month: 7, day: 30 }],
  ])(
    'converts 10 January 2027 with an offset of %i',
    (offsetDays, expected) => {
      expect(
        toHijriDate('2027-01-10', { hijriOffsetDays: offsetDays }),
      ).toEqual(expected);
    },
  );
});

describe('toGregorianDate', () => {
  it.each([
    [0, '2027-02-08'],
    [1, '2027-02-07'],
    [-2, '2027-02-10'],
  ])('converts 1 Ramadan 1448 with an offset of %i', (offsetDays, expected) => {
    expect(
      toGregorianDate(
        { year: 1448, month: 9, day: 1 },
        { hijriOffsetDays: offsetDays },
      ),
    ).toBe(expected);
  });

  it('gives the last day of a 29-day month for day 30', () => {
    expect(toGregorianDate({ year: 1448, month: 8, day: 30 }, {})).toBe(
      '2027-02-07',
    );
  });
});

describe('with Eid announced one day before the tabular date', () => {
  const SHAWWAL = { year: 1448, month: 10 };
  const monthAnnouncements = [{ ...SHAWWAL, startDate: '2027-03-09' }];

  it.each([
    ['2027-03-08', { year: 1448, month: 9, day: 29 }],
    ['2027-03-09', { year: 1448, month: 10, day: 1 }],
    ['2027-04-07', { year: 1448, month: 10, day: 30 }],
    ['2027-04-08', { year: 1448, month: 11, day: 1 }],
  ])('converts %s', (date, expected) => {
    expect(toHijriDate(date, { monthAnnouncements })).toEqual(expected);
  });

  it('confirms that month only', () => {
    const months = [9, 10, 11].filter((month) =>
      isMonthConfirmed({ year: 1448, month }, { monthAnnouncements }),
    );

    expect(months).toEqual([10]);
  });

  it('applies a user’s offset to the tabular date, not to the announced one', () => {
    const calendar = { hijriOffsetDays: 1, monthAnnouncements };

    expect(toGregorianDate({ ...SHAWWAL, day: 1 }, calendar)).toBe(
      '2027-03-09',
    );
  });

  it('confirms nothing for a user with an offset', () => {
    const calendar = { hijriOffsetDays: -1, monthAnnouncements };

    expect(isMonthConfirmed(SHAWWAL, calendar)).toBe(false);
  });
});

it('moves the neighbours of an announced month that would have 28 or 31 days', () => {
  const monthAnnouncements = [
    { year: 1448, month: 9, startDate: '2027-02-07' },
  ];

  const lengths = [7, 8, 9, 10].map((month) =>
    getMonthLength({ year: 1448, month }, { monthAnnouncements }),
  );

  expect(lengths).toEqual([29, 29, 30, 30]);
});

it.each([
  ['2027-01-11', '2027-02-08'],
  ['2027-03-09', '2027-02-08'],
  ['2027-03-10', '2028-01-28'],
])('on %s, the upcoming Ramadan starts on %s', (date, expected) => {
  expect(getUpcomingRamadan(date, {}).startDate).toBe(expected);
});
