import { toGregorianDate, toHijriDate } from './hijriDate';

describe('toHijriDate', () => {
  it.each([
    [0, { year: 1448, month: 8, day: 1 }],
    [1, { year: 1448, month: 8, day: 2 }],
    [-1, { year: 1448, month: 7, day: 30 }],
  ])(
    'converts 10 January 2027 with an offset of %i',
    (offsetDays, expected) => {
      expect(toHijriDate('2027-01-10', offsetDays)).toEqual(expected);
    },
  );
});

describe('toGregorianDate', () => {
  it.each([
    [0, '2027-02-08'],
    [1, '2027-02-07'],
    [-2, '2027-02-10'],
  ])('converts 1 Ramadan 1448 with an offset of %i', (offsetDays, expected) => {
    expect(toGregorianDate({ year: 1448, month: 9, day: 1 }, offsetDays)).toBe(
      expected,
    );
  });

  it('gives the last day of a 29-day month for day 30', () => {
    expect(toGregorianDate({ year: 1448, month: 8, day: 30 }, 0)).toBe(
      '2027-02-07',
    );
  });
});
