import { getMonthPeriod, getRamadanPeriod } from './timetablePeriod';

it.each([
  [-2, '2026-12-01', 31],
  [-1, '2027-01-01', 31],
  [0, '2027-01-31', 30],
  [1, '2027-02-01', 28],
  [13, '2028-02-01', 29],
])(
  'starts the period %i from 31 January on %s, for %i days',
  (index, startDate, dayCount) => {
    expect(getMonthPeriod('2027-01-31', index)).toMatchObject({
      startDate,
      dayCount,
    });
  },
);

it('forecasts the next Ramadan', () => {
  expect(getRamadanPeriod('2027-01-11', 0, {})).toMatchObject({
    startDate: '2027-02-08',
    dayCount: 30,
    isConfirmed: false,
  });
});

it('follows an announced Ramadan', () => {
  const monthAnnouncements = [
    { year: 1448, month: 9, startDate: '2027-02-09' },
    { year: 1448, month: 10, startDate: '2027-03-10' },
  ];

  expect(
    getRamadanPeriod('2027-02-20', 0, { monthAnnouncements }),
  ).toMatchObject({
    startDate: '2027-02-09',
    dayCount: 29,
    isConfirmed: true,
  });
});
