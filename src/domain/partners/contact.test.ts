import { isValidContact, normalizeContact } from './contact';

it.each([
  '06 12 34 56 78',
  '+32 470/12.34.56',
  '0033612345678',
  '(+41) 79 123 45 67',
  ' amina@oulfa.test ',
])('accepts "%s"', (contact) => {
  expect(isValidContact(contact)).toBe(true);
});

it.each([
  '',
  '06 12',
  'amina@',
  'a@example.org.',
  'a..b@example.org',
  'é@example.org',
  'le soir',
  '1'.repeat(18),
])('rejects "%s"', (contact) => {
  expect(isValidContact(contact)).toBe(false);
});

it.each([
  ['\u202d+33\u00a06\u201112\u202c', '+33 6-12'],
  ['٠٦ ١٢', '06 12'],
])('normalizes the pasted text "%s"', (text, expected) => {
  expect(normalizeContact(text)).toBe(expected);
});
