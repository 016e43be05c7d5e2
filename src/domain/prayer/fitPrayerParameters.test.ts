import { BRUSSELS, MAKKAH, PARIS, TROMSO } from '../../../dev/testing/places';
import { formatTimeInTimeZone } from '../time/timeZone';
import { calculatePrayerTimes } from './calculatePrayerTimes';
import { fitPrayerParameters, fitTimetable } from './fitPrayerParameters';
import { DAILY_PRAYERS } from './prayer';

const DATE = '2027-01-11';

/** The Grande Mosquée de Paris on that day. */
const OBSERVED_TIMES = {
  fajr: '06:48',
  dhuhr: '12:59',
  asr: '14:57',
  maghrib: '17:19',
  isha: '18:57',
};

function createObservation(changedTimes = {}) {
  return {
    ...PARIS,
    date: DATE,
    observedTimes: { ...OBSERVED_TIMES, ...changedTimes },
  };
}

function getBoard(place, parameters, date) {
  const times = calculatePrayerTimes({
    ...place,
    asrSchool: 'standard',
    ...parameters,
    date,
  });
  return Object.fromEntries(
    DAILY_PRAYERS.map((prayer) => [
      prayer,
      formatTimeInTimeZone(times[prayer].time, place.timeZone),
    ]),
  );
}

it('recognizes the Grande Mosquée de Paris', () => {
  expect(fitPrayerParameters(createObservation()).method).toBe('paris_mosque');
});

it('reproduces the observed times', () => {
  const observation = createObservation({ dhuhr: '13:04', isha: '18:55' });

  expect(getBoard(PARIS, fitPrayerParameters(observation), DATE)).toEqual(
    observation.observedTimes,
  );
});

it.each([
  [
    'a method with corrections',
    PARIS,
    DATE,
    { method: 'france_uoif', corrections: { fajr: -1, dhuhr: 3 } },
  ],
  [
    'a seasonal method seen in summer',
    PARIS,
    '2027-06-15',
    { method: 'paris_mosque' },
  ],
  [
    'the Hanafi school',
    BRUSSELS,
    DATE,
    { method: 'isna', asrSchool: 'hanafi' },
  ],
  ['the Turkish margins abroad', BRUSSELS, DATE, { method: 'turkey' }],
  ['Umm al-Qura', MAKKAH, DATE, { method: 'umm_al_qura' }],
  ['an Isha after midnight', BRUSSELS, '2027-07-25', { method: 'mwl' }],
  [
    'an angle-based summer',
    BRUSSELS,
    '2027-06-15',
    { method: 'mwl', highLatitudeRule: 'angle_based' },
  ],
  [
    'two different angles',
    BRUSSELS,
    DATE,
    {
      method: 'custom',
      customRules: { fajr: { angle: 18 }, isha: { angle: 15 } },
    },
  ],
  [
    'a fixed Isha interval',
    PARIS,
    '2027-03-15',
    {
      method: 'custom',
      customRules: { fajr: { angle: 12 }, isha: { intervalMinutes: 90 } },
      corrections: { maghrib: 3, isha: 3 },
    },
  ],
])('follows %s on other dates', (_, place, date, mosque) => {
  const fitted = fitPrayerParameters({
    ...place,
    date,
    observedTimes: getBoard(place, mosque, date),
  });

  for (const otherDate of ['2027-02-20', '2027-06-21', '2027-10-10']) {
    expect(getBoard(place, fitted, otherDate)).toEqual(
      getBoard(place, mosque, otherDate),
    );
  }
});

it.each([
  ['a missing time', { asr: undefined }],
  ['a malformed time', { asr: '14:75' }],
  ['a wrong hour', { asr: '15:57' }],
  ['swapped times', { maghrib: '18:57', isha: '17:19' }],
  [
    'a board in summer time',
    {
      fajr: '07:48',
      dhuhr: '13:59',
      asr: '15:57',
      maghrib: '18:19',
      isha: '19:57',
    },
  ],
])('gives null for %s', (_, changedTimes) => {
  expect(fitPrayerParameters(createObservation(changedTimes))).toBeNull();
});

it('gives null under the midnight sun', () => {
  expect(
    fitPrayerParameters({
      ...createObservation(),
      ...TROMSO,
      date: '2027-06-21',
    }),
  ).toBeNull();
});

it.each([
  ['fajr', '07:48'],
  ['fajr', '05:48'],
  ['dhuhr', '13:30'],
  ['asr', '15:12'],
  ['maghrib', '17:29'],
  ['maghrib', '16:19'],
  ['isha', '20:00'],
])('names %s at %s as suspect', (prayer, time) => {
  expect(
    fitTimetable(createObservation({ [prayer]: time })).suspectTime.prayer,
  ).toBe(prayer);
});

it('still fits a time that is only slightly late', () => {
  expect(
    fitPrayerParameters(createObservation({ maghrib: '17:29' })).corrections
      .maghrib,
  ).toBeGreaterThan(8);
});
