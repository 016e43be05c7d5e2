import { BRUSSELS } from '../../../dev/testing/places';
import { getPrayerStatus, listSurroundingDays } from '../prayer/prayerSchedule';
import { getFastProgress, getFastStatus } from './fastStatus';

const PARAMETERS = { ...BRUSSELS, method: 'mwl', asrSchool: 'standard' };

function getFastAt(localTime, calendar = {}) {
  const days = listSurroundingDays(PARAMETERS, localTime.slice(0, 10));
  const now = new Date(`${localTime}+01:00`);
  return getFastStatus(getPrayerStatus(days, now), calendar);
}

it.each([
  ['2027-02-07T22:00', 'suhur', 1],
  ['2027-02-15T05:00', 'suhur', 8],
  ['2027-02-15T07:00', 'fasting', 8],
  ['2027-02-15T17:30', 'fasting', 8],
  ['2027-02-15T18:30', 'completed', 8],
  ['2027-02-15T22:00', 'suhur', 9],
])('at %s, is in the phase %s of day %i', (localTime, phase, dayNumber) => {
  expect(getFastAt(localTime)).toMatchObject({ phase, dayNumber });
});

it.each(['2027-02-07T15:00', '2027-03-09T22:00'])(
  'has no fast at %s',
  (localTime) => {
    expect(getFastAt(localTime)).toBeNull();
  },
);

it('counts 29 days once an early Eid is announced', () => {
  const monthAnnouncements = [
    { year: 1448, month: 10, startDate: '2027-03-09' },
  ];

  expect(getFastAt('2027-03-08T12:00', { monthAnnouncements }).dayCount).toBe(
    29,
  );
});

it.each([
  ['05:00', 0],
  ['12:00', 0.5],
  ['19:00', 1],
])('at %s, the progress is %d', (time, expected) => {
  const fast = {
    start: { time: new Date('2027-02-15T06:00Z') },
    end: { time: new Date('2027-02-15T18:00Z') },
  };

  expect(getFastProgress(fast, new Date(`2027-02-15T${time}Z`))).toBe(expected);
});
