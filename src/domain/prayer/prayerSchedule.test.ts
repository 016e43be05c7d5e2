import { BRUSSELS, PARIS, TROMSO } from '../../../dev/testing/places';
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
      time: new Date('2027-01-11T07:21+01:00'),
    });
  });

  it('is counted down in elapsed time when the clocks change', () => {
    const now = '2027-03-27T23:00+01:00';

    const { nextPrayer } = getStatus(PARIS, 'france_uoif', now);

    expect(nextPrayer.time).toEqual(new Date('2027-03-28T06:24+02:00'));
    expect(countMinutesUntil(nextPrayer.time, new Date(now))).toBe(6 * 60 + 24);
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

it('keeps today’s times, and marks the pending Isha as yesterday’s', () => {
  const status = getStatus(BRUSSELS, 'mwl', '2027-07-18T00:10+02:00');

  expect(status.today.times.fajr.time).toEqual(
    new Date('2027-07-18T02:01+02:00'),
  );
  expect(status.nextPrayerRelativeDay).toBe('yesterday');
});

it.each([
  ['06:00', undefined],
  ['07:30', 'sunrise'],
  ['09:00', undefined],
])('has at %s the pending sunrise %s', (time, expected) => {
  const { pendingSunrise } = getStatus(
    PARIS,
    'mwl',
    `2027-01-10T${time}+01:00`,
  );

  expect(pendingSunrise?.prayer).toBe(expected);
});

it('gives the Friday prayer on Fridays only, at the same clock time in summer', () => {
  const parameters = {
    ...PARIS,
    method: 'mwl',
    asrSchool: 'standard',
    fridayTime: '13:30',
  };

  const days = listPrayerDays(parameters, '2027-03-25', 9);

  expect(days.flatMap((day) => day.fridayPrayer ?? [])).toEqual([
    new Date('2027-03-26T13:30+01:00'),
    new Date('2027-04-02T13:30+02:00'),
  ]);
});
