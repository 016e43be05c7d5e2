import { isClockTimeComplete, parseClockTime } from './clockTime';

it.each([
  ['6h48', '06:48'],
  ['648', '06:48'],
  ['6:48', '06:48'],
  ['0648', '06:48'],
  [' 6 H 48 ', '06:48'],
  ['6.48', '06:48'],
  ['٦:٤٨', '06:48'],
  ['1259', '12:59'],
  ['13h', '13:00'],
  ['010', '00:10'],
])('reads "%s" as %s', (input, expected) => {
  expect(parseClockTime(input)).toBe(expected);
});

it.each(['', '6', '64', '6:4', '6:60', '24:00', '12345', 'midi', '-6:48'])(
  'rejects "%s"',
  (input) => {
    expect(parseClockTime(input)).toBeNull();
  },
);

it.each([
  ['648', true],
  ['6h48', true],
  ['1259', true],
  ['125', false],
  ['13h', false],
  ['6:4', false],
])('tells whether "%s" is completely typed', (input, expected) => {
  expect(isClockTimeComplete(input)).toBe(expected);
});
