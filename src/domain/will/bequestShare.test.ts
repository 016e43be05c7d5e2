import { formatShare, parseShare } from './bequestShare';

it.each([
  ['33,33', 3333],
  ['33.33', 3333],
  ['20 %', 2000],
  ['20\u00a0%', 2000],
  [' 17,2% ', 1720],
  ['1,13', 113],
  [',5', 50],
  ['5,', 500],
  ['12,500', 1250],
  ['١٢٫٥٪', 1250],
])('reads %j as %i basis points', (text, expected) => {
  expect(parseShare(text)).toBe(expected);
});

it.each([
  ['', 'shareMissing'],
  ['-5', 'shareNotPositive'],
  ['−5 %', 'shareNotPositive'],
  ['0,00', 'shareNotPositive'],
  ['33,333', 'shareTooPrecise'],
  ['1e1', 'shareNotNumeric'],
  ['0x10', 'shareNotNumeric'],
  ['1/3', 'shareNotNumeric'],
  ['1 0', 'shareNotNumeric'],
  ['%', 'shareNotNumeric'],
])('refuses %j with %s', (text, expected) => {
  expect(parseShare(text)).toBe(expected);
});

it('reads back every share that it formats', () => {
  const shares = Array.from({ length: 3333 }, (_, index) => index + 1);

  expect(shares.map(formatShare).map(parseShare)).toEqual(shares);
});
