import { createPhoneUrl } from './createPhoneUrl';

it.each([
  ['112', 'tel:112'],
  ['+32 470/12.34.56', 'tel:+32470123456'],
  ['+33 (0)6 12 34 56 78', 'tel:+33612345678'],
])('dials %s as %s', (phoneNumber, expected) => {
  expect(createPhoneUrl(phoneNumber)).toBe(expected);
});
