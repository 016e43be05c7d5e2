import { PARIS, TROMSO } from '../../../dev/testing/places';
import { getDateInTimeZone } from '../time/timeZone';
import { calculatePrayerTimes } from './calculatePrayerTimes';
import {
  countMinutesUntil,
  getPrayerStatus,
  listPrayerDays,
  listSurroundingDays,
} from './prayerSchedule';

function getStatus(place, method, isoNow) {
  const now = new Date(isoNow);
  const days = listSurroundingDays(
    { ...place, method, asrSchool: 'standard' },
    getDateInTimeZone(now, place.timeZone),
  );
  return getPrayerStatus(days, now);
}

describe('the next prayer', () => {
  it('is the previous day’s Isha when it falls after midnight', () => {
    const { nextPrayer } = getStatus(PARIS, 'mwl', '2027-06-22T00:30+02:00');

    expect(nextPrayer).toMatchObject({
      prayer: 'isha',
      date: '2027-06-21',
      time: new Date('2027-06-22T01:07+02:00'),
    });
  });

  it('is tomorrow’s Fajr after Isha', () => {
    const { nextPrayer } = getStatus(
      PARIS,
      'france_uoif',
      '2027-01-10T22:00+01:00',
    );

    expect(nextPrayer).toMatchObject({
      prayer: 'fajr',
      date: '2027-01-11',
      time: new Date('2027-01-11T07:25+01:00'),
    });
  });

  it('is counted down in elapsed time when the clocks change', () => {
    const now = '2027-03-27T23:00+01:00';

    const { nextPrayer } = getStatus(PARIS, 'france_uoif', now);

    expect(nextPrayer.time).toEqual(new Date('2027-03-28T06:28+02:00'));
    expect(countMinutesUntil(nextPrayer.time, new Date(now))).toBe(6 * 60 + 28);
  });

  it('is Dhuhr, not sunrise, after Fajr', () => {
    expect(
      getStatus(PARIS, 'mwl', '2027-01-10T07:30+01:00').nextPrayer.prayer,
    ).toBe('dhuhr');
  });

  it('skips the times that do not exist', () => {
    const { nextPrayer } = getStatus(TROMSO, 'mwl', '2027-06-21T22:00+02:00');

    expect(nextPrayer).toMatchObject({ prayer: 'dhuhr', date: '2027-06-22' });
  });
});

it.each([
  ['05:00', 'night'],
  ['07:30', 'dawn'],
  ['12:00', 'day'],
  ['17:45', 'dusk'],
  ['21:00', 'night'],
])('gives %s in January the period %s', (time, expected) => {
  expect(getStatus(PARIS, 'mwl', `2027-01-10T${time}+01:00`).period).toBe(
    expected,
  );
});

it('lists 30 distinct dates across a change of the clocks', () => {
  const days = listPrayerDays(
    { ...PARIS, method: 'france_uoif', asrSchool: 'standard' },
    '2027-03-27',
    30,
  );

  expect(new Set(days.map((day) => day.date)).size).toBe(30);
  expect(days.at(-1).date).toBe('2027-04-25');
});

it('lists the times that each date has when it is calculated alone', () => {
  const parameters = {
    ...TROMSO,
    method: 'france_uoif',
    asrSchool: 'standard',
  };

  const days = listPrayerDays(parameters, '2027-05-05', 30);

  expect(days.map(({ times }) => times)).toEqual(
    days.map(({ date }) => calculatePrayerTimes({ ...parameters, date })),
  );
});
