import { formatDate, formatRelativeDate } from './formatDate';

const now = new Date('2027-01-10T15:00');

it.each([
  ['2028-01-08T09:00', '8 janv. 2028'],
  ['2027-01-10T15:02', 'À l’instant'],
  ['2027-01-10T14:55', 'Il y a 5\u00a0min'],
  ['2027-01-10T12:30', 'Il y a 2\u00a0h'],
  ['2027-01-09T23:00', 'Hier'],
  ['2027-01-08T09:00', '8 janv.'],
  ['2026-12-24T09:00', '24 déc. 2026'],
])('formats %s as %s', (date, expected) => {
  expect(formatRelativeDate(new Date(date), now)).toBe(expected);
});

it.each([
  ['2027-03-01T12:00', '1er mars 2027'],
  ['2027-03-02T12:00', '2 mars 2027'],
])('writes %s in full as %s', (date, expected) => {
  expect(formatDate(new Date(date))).toBe(expected);
});
