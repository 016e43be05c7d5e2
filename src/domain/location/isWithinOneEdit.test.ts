import { isWithinOneEdit } from './isWithinOneEdit';

it.each([
  ['lyon', true],
  ['lion', true],
  ['lyo', true],
  ['lyonn', true],
  ['ylon', true],
  ['lyno', true],
  ['loin', false],
  ['ly', false],
  ['noyl', false],
])('for "%s" and "lyon" is %s', (text, expected) => {
  expect(isWithinOneEdit(text, 'lyon')).toBe(expected);
});
