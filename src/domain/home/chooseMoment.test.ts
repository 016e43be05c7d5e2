import { toLocalNoon } from '../time/isoDate';
import { chooseMoment, getLiturgicalDate } from './chooseMoment';

const CLOCK_TIMES = {
  fajr: '06:00',
  dhuhr: '13:00',
  asr: '15:30',
  maghrib: '18:00',
  isha: '19:30',
};

function createInput(dateTime, calendar = {}) {
  const today = dateTime.slice(0, 10);
  const times = Object.fromEntries(
    Object.entries(CLOCK_TIMES).map(([prayer, time]) => [
      prayer,
      { time: new Date(`${today}T${time}Z`), isEstimated: false },
    ]),
  );
  return { now: new Date(`${dateTime}Z`), today, times, calendar };
}

// Ramadan 1448 runs from Monday 8 February to Tuesday 9 March 2027.
it.each([
  ['2027-02-15T16:59', 'eveningInvocations'],
  ['2027-02-15T17:00', 'iftar'],
  ['2027-02-15T18:29', 'iftar'],
  ['2027-02-15T18:30', 'eveningInvocations'],
  ['2027-02-26T22:00', 'dailyReminder'],
  ['2027-02-27T18:15', 'iftar'],
  ['2027-02-27T18:30', 'lastTenNights'],
  ['2027-02-28T05:59', 'lastTenNights'],
  ['2027-02-28T06:00', 'morningInvocations'],
  ['2027-02-07T05:00', 'dailyReminder'],
  ['2027-02-07T10:00', 'nightOfDoubt'],
  ['2027-03-08T03:00', 'lastTenNights'],
  ['2027-03-08T21:00', 'nightOfDoubt'],
  ['2027-03-09T21:00', 'eid'],
  ['2027-03-10T22:00', 'eid'],
  ['2027-05-17T09:00', 'eid'],
  ['2027-01-15T09:00', 'kahf'],
  ['2027-01-15T18:00', 'eveningInvocations'],
  ['2027-01-11T12:59', 'morningInvocations'],
  ['2027-01-11T13:00', 'dailyReminder'],
  ['2027-05-15T21:00', 'arafatFast'],
  ['2027-06-14T14:00', 'ashuraFast'],
])('at %s, chooses %s', (dateTime, expected) => {
  expect(chooseMoment(createInput(dateTime), [])).toBe(expected);
});

it.each([
  ['2027-03-09', 'eid'],
  ['2027-03-10', 'monthAnnounced'],
])(
  'on the night of doubt with Eid announced for %s, chooses %s',
  (startDate, expected) => {
    const monthAnnouncements = [{ year: 1448, month: 10, startDate }];

    expect(
      chooseMoment(createInput('2027-03-08T21:00', { monthAnnouncements }), []),
    ).toBe(expected);
  },
);

it('skips the invocations that are done', () => {
  expect(
    chooseMoment(createInput('2027-05-15T09:00'), ['morningInvocations']),
  ).toBe('arafatFast');
});

it('chooses nothing when the last card has no content', () => {
  expect(
    chooseMoment(createInput('2027-01-11T14:00'), ['dailyReminder']),
  ).toBeNull();
});

it('uses the device’s clock until a place is set', () => {
  const today = '2027-01-11';
  const input = { now: toLocalNoon(today), today, times: null, calendar: {} };

  expect(chooseMoment(input, [])).toBe('morningInvocations');
});

it.each(['2027-03-05T20:00', '2027-03-06T02:00'])(
  'numbers the night at %s as the 27th',
  (dateTime) => {
    expect(getLiturgicalDate(createInput(dateTime)).day).toBe(27);
  },
);
