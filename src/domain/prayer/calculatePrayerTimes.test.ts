import { BRUSSELS, MAKKAH, PARIS, TROMSO } from '../../../dev/testing/places';
import { listDates, MINUTE_MS } from '../time/isoDate';
import { formatTimeInTimeZone, getDateInTimeZone } from '../time/timeZone';
import { calculatePrayerTimes } from './calculatePrayerTimes';
import { PRAYER_NAMES } from './prayer';

function calculateTimesAt(place, date, method, options = {}) {
  return calculatePrayerTimes({
    ...place,
    date,
    method,
    asrSchool: 'standard',
    ...options,
  });
}

function describeTime(prayerTime, { timeZone }) {
  const { time, isEstimated } = prayerTime;
  const text = `${getDateInTimeZone(time, timeZone)} ${formatTimeInTimeZone(time, timeZone)}`;
  return isEstimated ? `${text} estimated` : text;
}

function countMinutes(start, end) {
  return (end.time - start.time) / MINUTE_MS;
}

function listAvailable(times) {
  return PRAYER_NAMES.filter((prayer) => times[prayer] !== null);
}

describe('twilight', () => {
  it.each([
    ['france_uoif', '2027-06-21 03:59', '2027-06-21 23:45'],
    ['isna', '2027-06-21 03:22', '2027-06-22 00:23'],
  ])('uses the true %s angles in Paris on 21 June', (method, fajr, isha) => {
    const times = calculateTimesAt(PARIS, '2027-06-21', method);

    expect(describeTime(times.fajr, PARIS)).toBe(fajr);
    expect(describeTime(times.isha, PARIS)).toBe(isha);
  });

  it('uses one seventh of the night in Brussels on 21 June', () => {
    const times = calculateTimesAt(BRUSSELS, '2027-06-21', 'mwl');

    expect(describeTime(times.fajr, BRUSSELS)).toBe(
      '2027-06-21 04:25 estimated',
    );
    expect(describeTime(times.isha, BRUSSELS)).toBe(
      '2027-06-21 23:04 estimated',
    );
  });

  it('returns to the true angle on the first night that reaches it', () => {
    const lastEstimated = calculateTimesAt(BRUSSELS, '2027-07-10', 'mwl');
    const firstReached = calculateTimesAt(BRUSSELS, '2027-07-11', 'mwl');

    expect(lastEstimated.isha.isEstimated).toBe(true);
    expect(describeTime(firstReached.isha, BRUSSELS)).toBe('2027-07-12 01:29');
  });

  it('estimates in the southern hemisphere too', () => {
    const ushuaia = {
      latitude: -54.8,
      longitude: -68.3,
      timeZone: 'America/Argentina/Ushuaia',
    };

    expect(
      calculateTimesAt(ushuaia, '2027-12-21', 'mwl').fajr.isEstimated,
    ).toBe(true);
  });
});

describe('custom rules', () => {
  it('take any Fajr angle', () => {
    const customRules = { fajr: { angle: 15 }, isha: { angle: 17 } };

    const { fajr } = calculateTimesAt(PARIS, '2027-01-11', 'custom', {
      customRules,
    });

    expect(fajr).toEqual(calculateTimesAt(PARIS, '2027-01-11', 'isna').fajr);
  });

  it('keep a fixed Isha interval in Ramadan', () => {
    const customRules = { fajr: { angle: 15 }, isha: { intervalMinutes: 80 } };

    const times = calculateTimesAt(PARIS, '2027-02-15', 'custom', {
      customRules,
    });

    expect(countMinutes(times.maghrib, times.isha)).toBe(80);
  });
});

it.each(['seventh_cap', 'angle_based'])(
  'moves Fajr in Brussels by at most four minutes a day under %s',
  (highLatitudeRule) => {
    const fajrs = listDates('2027-04-15', 120).map(
      (date) =>
        calculateTimesAt(BRUSSELS, date, 'mwl', { highLatitudeRule }).fajr,
    );

    const changes = fajrs
      .slice(1)
      .map((fajr, index) =>
        Math.abs(countMinutes(fajrs[index], fajr) - 24 * 60),
      );

    expect(Math.max(...changes)).toBeLessThanOrEqual(4);
  },
);

describe('rounding', () => {
  // In Paris on 1 January 2027, the transit is at 11:54:01 UTC and sunset at 16:04:10 UTC.
  const times = calculateTimesAt(PARIS, '2027-01-01', 'mwl');

  it('rounds Maghrib up', () => {
    expect(times.maghrib.time).toEqual(new Date('2027-01-01T16:05Z'));
  });

  it('puts Dhuhr one minute after the transit', () => {
    expect(times.dhuhr.time).toEqual(new Date('2027-01-01T11:55Z'));
  });

  it('rounds the other times to the nearest minute', () => {
    expect(times.sunrise.time).toEqual(new Date('2027-01-01T07:44Z'));
    expect(times.asr.time).toEqual(new Date('2027-01-01T13:47Z'));
  });
});

describe('Umm al-Qura', () => {
  it.each([
    ['2027-02-07', 0, 90],
    ['2027-02-15', 0, 120],
    ['2027-02-07', 1, 120],
  ])(
    'on %s with a Hijri offset of %i, puts Isha %i minutes after Maghrib',
    (date, hijriOffsetDays, expected) => {
      const times = calculateTimesAt(MAKKAH, date, 'umm_al_qura', {
        hijriOffsetDays,
      });

      expect(countMinutes(times.maghrib, times.isha)).toBe(expected);
    },
  );

  it('has no Isha when the interval would end after the next Fajr', () => {
    expect(
      calculateTimesAt(TROMSO, '2027-05-16', 'umm_al_qura').isha,
    ).toBeNull();
  });
});

describe('polar days', () => {
  it.each([
    ['2027-01-16', ['fajr', 'sunrise', 'dhuhr', 'maghrib', 'isha']],
    ['2027-06-21', ['dhuhr', 'asr']],
    ['2027-12-21', ['fajr', 'dhuhr', 'isha']],
  ])('gives only the times that exist in Tromsø on %s', (date, expected) => {
    expect(listAvailable(calculateTimesAt(TROMSO, date, 'mwl'))).toEqual(
      expected,
    );
  });
});

describe('settings', () => {
  it('moves only Asr for the Hanafi school', () => {
    const standard = calculateTimesAt(PARIS, '2027-01-01', 'mwl');

    const hanafi = calculateTimesAt(PARIS, '2027-01-01', 'mwl', {
      asrSchool: 'hanafi',
    });

    expect(hanafi).toEqual({
      ...standard,
      asr: { time: new Date('2027-01-01T14:19Z'), isEstimated: false },
    });
  });

  it('moves only the corrected time', () => {
    const uncorrected = calculateTimesAt(MAKKAH, '2027-01-10', 'umm_al_qura');

    const corrected = calculateTimesAt(MAKKAH, '2027-01-10', 'umm_al_qura', {
      corrections: { maghrib: 5 },
    });

    expect(countMinutes(uncorrected.maghrib, corrected.maghrib)).toBe(5);
    expect(corrected.isha).toEqual(uncorrected.isha);
  });

  it('drops a time that corrections put out of order', () => {
    const corrections = { maghrib: 30, isha: -30 };

    expect(
      calculateTimesAt(MAKKAH, '2027-03-20', 'france_uoif', { corrections })
        .isha,
    ).toBeNull();
  });
});

describe('the calendar day', () => {
  it.each([
    ['Pacific/Kiritimati', 1.87, -157.43],
    ['Pacific/Apia', -13.83, -171.77],
    ['Pacific/Pago_Pago', -14.28, -170.7],
    ['Pacific/Fiji', -16.8, 180],
    ['Pacific/Fiji', -16.8, -180],
  ])(
    'is that of the place in %s at %d, %d',
    (timeZone, latitude, longitude) => {
      const times = calculateTimesAt(
        { timeZone, latitude, longitude },
        '2027-11-03',
        'mwl',
      );

      const dates = PRAYER_NAMES.map((prayer) =>
        getDateInTimeZone(times[prayer].time, timeZone),
      );

      expect(new Set(dates)).toEqual(new Set(['2027-11-03']));
    },
  );
});

it.each([91, NaN])('rejects the latitude %d', (latitude) => {
  expect(() =>
    calculateTimesAt({ ...PARIS, latitude }, '2027-01-10', 'mwl'),
  ).toThrow(/latitude must be within/);
});
