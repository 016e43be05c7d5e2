import { PARIS } from '../../dev/testing/places';
import { calculatePrayerTimes } from '../domain/prayer/calculatePrayerTimes';
import { getPrayerParameters } from '../domain/prayer/prayerSettings';
import { formatTimeInTimeZone } from '../domain/time/timeZone';
import { migratePrayerSettings } from './migratePrayerSettings';

const RABAT = {
  placeName: 'Rabat',
  countryCode: 'MA',
  latitude: 34.013,
  longitude: -6.833,
  timeZone: 'Africa/Casablanca',
  isApproximate: false,
};

function migrateVersion1({ corrections, ...settings }) {
  const version1Settings = {
    place: PARIS,
    locationSource: 'postal',
    locationPermission: 'undetermined',
    chosenMethod: null,
    asrSchool: 'standard',
    corrections: {
      fajr: 0,
      sunrise: 0,
      dhuhr: 0,
      asr: 0,
      maghrib: 0,
      isha: 0,
      ...corrections,
    },
    hijriOffsetDays: 0,
    notify: {
      fajr: true,
      sunrise: false,
      dhuhr: true,
      asr: true,
      maghrib: true,
      isha: true,
    },
    reminderLeadMinutes: 0,
    ...settings,
  };
  return migratePrayerSettings(version1Settings, 1);
}

function getFajr(settings) {
  const { fajr } = calculatePrayerTimes({
    ...getPrayerParameters(settings),
    date: '2027-01-11',
  });
  return formatTimeInTimeZone(fajr.time, settings.place.timeZone);
}

// Version 1 gave 07:25 for the uncorrected Fajr of that day in Paris.
it.each([
  [-5, '07:20'],
  [-4, '07:21'],
  [30, '07:55'],
])('keeps a Fajr that was corrected by %i minutes at %s', (fajr, expected) => {
  expect(getFajr(migrateVersion1({ corrections: { fajr } }))).toBe(expected);
});

it('gives the margin to a time that was not corrected', () => {
  expect(getFajr(migrateVersion1({ corrections: { maghrib: 3 } }))).toBe(
    '07:21',
  );
});

it.each([
  ['the new default without a correction', {}, 'morocco'],
  ['the method that was corrected', { corrections: { fajr: -5 } }, 'mwl'],
  ['the chosen method', { chosenMethod: 'egypt' }, 'egypt'],
])('uses in Morocco %s', (_, settings, expected) => {
  const migrated = migrateVersion1({ place: RABAT, ...settings });

  expect(getPrayerParameters(migrated).method).toBe(expected);
});

it('migrates the settings of a user without a place', () => {
  expect(migrateVersion1({ place: null, asrSchool: 'hanafi' })).toMatchObject({
    place: null,
    placeSettings: [],
    asrSchool: 'hanafi',
  });
});

it('turns the one lead into an earlier alert of each enabled reminder', () => {
  const { reminders } = migrateVersion1({ reminderLeadMinutes: 15 });

  expect(reminders).toMatchObject({
    fajr: { mode: 'ring', leadMinutes: 15, isLeadRamadanOnly: false },
    sunrise: { mode: 'none' },
  });
});

it.each([
  [0, null],
  [-1, -1],
])('migrates a Hijri offset of %i to %s', (hijriOffsetDays, expected) => {
  expect(migrateVersion1({ hijriOffsetDays }).hijriOffsetDays).toBe(expected);
});
