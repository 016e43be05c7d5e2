import { MAKKAH, MONTREAL, PARIS } from '../../../dev/testing/places';
import { calculateQibla, getTurnAdvice } from './qibla';

it.each([
  ['Paris', PARIS, 119],
  ['Montréal', MONTREAL, 59],
])('gives the great-circle bearing from %s', (_, place, expected) => {
  expect(Math.round(calculateQibla(place).bearing)).toBe(expected);
});

it('gives the westerly declination of Montréal', () => {
  const { declination } = calculateQibla(MONTREAL);

  expect(Math.abs(declination + 13.5)).toBeLessThan(1);
});

it.each([
  [MAKKAH, true],
  [PARIS, false],
])('tells whether the place is in Makkah', (place, expected) => {
  expect(calculateQibla(place).isInMakkah).toBe(expected);
});

it.each([
  [117, 119, 'aligned'],
  [100, 119, 'slightlyRight'],
  [140, 119, 'slightlyLeft'],
  [350, 119, 'right'],
  [10, 300, 'left'],
  [358, 2, 'aligned'],
  [300, 119, 'around'],
])(
  'from a heading of %i° to a bearing of %i°, advises %s',
  (heading, bearing, expected) => {
    expect(getTurnAdvice(heading, bearing)).toBe(expected);
  },
);
