import * as adhan from 'adhan';
import fc from 'fast-check';
import { addDays, MINUTE_MS, toLocalNoon } from '../time/isoDate';
import { getDateInTimeZone } from '../time/timeZone';
import { calculatePrayerTimes } from './calculatePrayerTimes';
import { PUBLISHED_METHODS } from './calculationMethod';
import { HIGH_LATITUDE_RULES } from './highLatitudeRule';
import { PRAYER_NAMES } from './prayer';
import { listOccurrences, listPrayerDays } from './prayerSchedule';

const RUN_OPTIONS = { seed: 1448, numRuns: 300 };

function getNauticalTimeZone(longitude) {
  const offsetHours = Math.round(longitude / 15);
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

function createDegrees(limit) {
  return fc
    .integer({ min: -limit * 100, max: limit * 100 })
    .map((value) => value / 100);
}

function createInput(maxLatitude, maxCorrection = 0) {
  const correction = fc.integer({ min: 0 - maxCorrection, max: maxCorrection });
  return fc
    .record({
      date: fc
        .integer({ min: 0, max: 3650 })
        .map((dayCount) => addDays('2026-01-01', dayCount)),
      latitude: createDegrees(maxLatitude),
      longitude: createDegrees(180),
      method: fc.constantFrom(...PUBLISHED_METHODS),
      highLatitudeRule: fc.constantFrom(...HIGH_LATITUDE_RULES),
      asrSchool: fc.constantFrom('standard', 'hanafi'),
      corrections: fc.record(
        Object.fromEntries(PRAYER_NAMES.map((prayer) => [prayer, correction])),
      ),
    })
    .map((input) => ({
      ...input,
      timeZone: getNauticalTimeZone(input.longitude),
    }));
}

it('gives ordered whole minutes or null across two days, for any place, day and settings', () => {
  fc.assert(
    fc.property(createInput(90, 30), (input) => {
      const minutes = listOccurrences(listPrayerDays(input, input.date, 2)).map(
        ({ time }) => time.getTime() / MINUTE_MS,
      );

      expect(minutes.every(Number.isInteger)).toBe(true);
      expect(minutes).toEqual(
        [...new Set(minutes)].sort((first, second) => first - second),
      );
    }),
    RUN_OPTIONS,
  );
});

it('puts Dhuhr on the requested day, anywhere', () => {
  fc.assert(
    fc.property(createInput(90), (input) => {
      const { dhuhr } = calculatePrayerTimes(input);

      expect(getDateInTimeZone(dhuhr.time, input.timeZone)).toBe(input.date);
    }),
    RUN_OPTIONS,
  );
});

it('gives all six times below 63° of latitude', () => {
  fc.assert(
    fc.property(createInput(63), (input) => {
      expect(Object.values(calculatePrayerTimes(input))).not.toContain(null);
    }),
    RUN_OPTIONS,
  );
});

it('agrees with adhan within three minutes below 45° of latitude', () => {
  const mwlInput = createInput(45)
    .filter(({ longitude }) => Math.abs(longitude) < 180)
    .map((input) => ({
      ...input,
      method: 'mwl',
      highLatitudeRule: 'seventh_fallback',
      asrSchool: 'standard',
    }));
  fc.assert(
    fc.property(mwlInput, (input) => {
      const expected = new adhan.PrayerTimes(
        new adhan.Coordinates(input.latitude, input.longitude),
        toLocalNoon(input.date),
        adhan.CalculationMethod.MuslimWorldLeague(),
      );

      const times = calculatePrayerTimes(input);

      const gaps = PRAYER_NAMES.map((prayer) =>
        Math.abs(times[prayer].time - expected[prayer]),
      );
      expect(Math.max(...gaps)).toBeLessThanOrEqual(3 * MINUTE_MS);
    }),
    RUN_OPTIONS,
  );
});
