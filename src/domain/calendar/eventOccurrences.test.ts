import { createCalendarEvent } from '../../../dev/testing/factories/calendar';
import { getOccurrence, listUpcomingOccurrences } from './eventOccurrences';

const ASHURA = createCalendarEvent('Achoura', 1, 10);
const RAMADAN = createCalendarEvent('Ramadan', 9, 1, 30);

it.each([
  [0, '2027-02-08', '2027-03-09'],
  [1, '2027-02-07', '2027-03-08'],
])(
  'with an offset of %i, Ramadan 1448 runs from %s to %s',
  (offsetDays, startDate, endDate) => {
    expect(
      getOccurrence(RAMADAN, 1448, { hijriOffsetDays: offsetDays }),
    ).toMatchObject({
      startDate,
      endDate,
    });
  },
);

it('ends an event on the 29th in a month of 29 days', () => {
  expect(
    getOccurrence(createCalendarEvent('Chaabane', 8, 21, 10), 1448, {}).endDate,
  ).toBe('2027-02-07');
});

it('lists an event of the next Hijri year after those of this year', () => {
  const occurrences = listUpcomingOccurrences(
    [ASHURA, RAMADAN],
    '2027-01-10',
    {},
  );

  expect(occurrences).toMatchObject([
    { event: RAMADAN, hijriYear: 1448 },
    { event: ASHURA, hijriYear: 1449 },
  ]);
});

it.each([
  ['2027-03-09', 1448],
  ['2027-03-10', 1449],
])('on %s, the upcoming Ramadan is that of %i', (date, hijriYear) => {
  expect(listUpcomingOccurrences([RAMADAN], date, {})).toMatchObject([
    { hijriYear },
  ]);
});

it('dates an event of the 30th on the 29th in a month of 29 days', () => {
  expect(
    getOccurrence(createCalendarEvent('Veille', 8, 30), 1448, {}),
  ).toMatchObject({
    hijriDay: 29,
    startDate: '2027-02-07',
  });
});

it('confirms the start of an announced Ramadan, and not its end', () => {
  const monthAnnouncements = [
    { year: 1448, month: 9, startDate: '2027-02-09' },
  ];

  expect(getOccurrence(RAMADAN, 1448, { monthAnnouncements })).toMatchObject({
    startDate: '2027-02-09',
    isStartConfirmed: true,
    isEndConfirmed: false,
  });
});
