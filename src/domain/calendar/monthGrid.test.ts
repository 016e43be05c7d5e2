import { listMonthWeeks } from './monthGrid';

it.each([
  ['2027-02-01', 0, 4],
  ['2027-01-01', 4, 5],
  ['2027-08-01', 6, 6],
])(
  'starts %s in column %i and gives %i weeks',
  (monthStart, columnIndex, weekCount) => {
    const weeks = listMonthWeeks(monthStart);

    expect(weeks[0].indexOf(monthStart)).toBe(columnIndex);
    expect(weeks).toHaveLength(weekCount);
  },
);

it('includes 29 February in a leap year', () => {
  expect(listMonthWeeks('2028-02-01').flat().filter(Boolean).at(-1)).toBe(
    '2028-02-29',
  );
});
