import { PARIS } from '../../../dev/testing/places';
import { toMinuteOfDay } from '../time/clockTime';
import { formatTimeInTimeZone } from '../time/timeZone';
import { calculatePrayerTimes } from './calculatePrayerTimes';
import { getDefaultMethod } from './calculationMethod';
import { PRAYER_NAMES } from './prayer';

describe('published timetables', () => {
  const ankara = {
    latitude: 39.9394,
    longitude: 32.8197,
    timeZone: 'Europe/Istanbul',
  };
  const khemisset = {
    latitude: 33.8303,
    longitude: -6.0726,
    timeZone: 'Africa/Casablanca',
  };
  const oran = {
    latitude: 35.699,
    longitude: -0.636,
    timeZone: 'Africa/Algiers',
  };

  // From the Grande Mosquée de Paris, the Ministry of Habous, a mosque of Oran and the Diyanet.
  it.each([
    [
      'paris_mosque',
      '2025-01-01',
      PARIS,
      '06:49 08:44 12:55 14:47 17:08 18:47',
    ],
    [
      'paris_mosque',
      '2025-04-16',
      PARIS,
      '05:17 06:58 13:51 17:39 20:47 22:12',
    ],
    [
      'paris_mosque',
      '2025-06-18',
      PARIS,
      '03:30 05:47 13:52 18:09 22:00 23:48',
    ],
    ['morocco', '2026-10-06', khemisset, '04:54 06:18 12:17 15:31 18:07 19:20'],
    ['algeria', '2018-01-15', oran, '06:43 08:13 13:13 15:55 18:17 19:39'],
    ['turkey', '2019-01-01', ankara, '06:33 08:03 12:57 15:20 17:40 19:05'],
  ])(
    'are matched within two minutes by %s on %s',
    (method, date, place, published) => {
      const times = calculatePrayerTimes({
        ...place,
        date,
        method,
        asrSchool: 'standard',
      });

      const gaps = published.split(' ').map((expected, index) => {
        const time = formatTimeInTimeZone(
          times[PRAYER_NAMES[index]].time,
          place.timeZone,
        );
        return Math.abs(toMinuteOfDay(time) - toMinuteOfDay(expected));
      });
      expect(Math.max(...gaps)).toBeLessThanOrEqual(2);
    },
  );
});

it.each([
  ['FR', 'france_uoif'],
  ['MA', 'morocco'],
  ['DZ', 'algeria'],
  ['TN', 'tunisia'],
  ['TR', 'turkey'],
  ['SA', 'umm_al_qura'],
  ['EG', 'egypt'],
  ['US', 'isna'],
  ['CA', 'isna'],
  ['BE', 'mwl'],
])('preselects for %s the method %s', (countryCode, expected) => {
  expect(getDefaultMethod(countryCode)).toBe(expected);
});
