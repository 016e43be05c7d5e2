import {
  formatTimeInTimeZone,
  getDateInTimeZone,
  parseFormattedDate,
} from './timeZone';

describe.each([
  ['2027-03-27T23:30Z', 'Europe/Paris', '2027-03-28', '00:30'],
  ['2027-03-27T23:30Z', 'America/Toronto', '2027-03-27', '19:30'],
  ['2027-03-28T01:00Z', 'Europe/Paris', '2027-03-28', '03:00'],
  ['2026-12-31T18:15Z', 'Asia/Kathmandu', '2027-01-01', '00:00'],
  ['2026-09-19T12:00Z', 'Africa/Casablanca', '2026-09-19', '13:00'],
  ['2027-01-11T23:30Z', 'Africa/Casablanca', '2027-01-11', '23:30'],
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

it.each([
  ['01/10/2027, 19:42', '19:42'],
  ['01/10/2027, 24:05', '00:05'],
  ['01/10/2027, 07:42 PM', '19:42'],
  ['01/10/2027, 7:42\u202fAM', '07:42'],
  ['01/10/2027, 12:05 AM', '00:05'],
  ['01/10/2027 at 12:51 p.m.', '12:51'],
])('reads the formatted date "%s" as %s', (text, time) => {
  expect(parseFormattedDate(text)).toEqual({ date: '2027-01-10', time });
});
