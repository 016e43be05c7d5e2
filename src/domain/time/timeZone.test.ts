import { formatTimeInTimeZone, getDateInTimeZone } from './timeZone';

describe.each([
  ['2027-03-27T23:30Z', 'Europe/Paris', '2027-03-28', '00:30'],
  ['2027-03-27T23:30Z', 'America/Toronto', '2027-03-27', '19:30'],
  ['2027-03-28T01:00Z', 'Europe/Paris', '2027-03-28', '03:00'],
  ['2026-12-31T18:15Z', 'Asia/Kathmandu', '2027-01-01', '00:00'],
])('%s in %s', (instant, timeZone, expectedDate, expectedTime) => {
  it(`falls on ${expectedDate}`, () => {
    expect(getDateInTimeZone(new Date(instant), timeZone)).toBe(expectedDate);
  });

  it(`reads ${expectedTime}`, () => {
    expect(formatTimeInTimeZone(new Date(instant), timeZone)).toBe(
      expectedTime,
    );
  });
});
