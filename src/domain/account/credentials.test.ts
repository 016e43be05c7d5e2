import { extractCode, isEmailAddress } from './credentials';

it.each([
  ['4', '', '4'],
  ['48', '482', '48'],
  ['48a', '48', '48'],
  ['4821937', '482193', '482193'],
  [' 482 193\n', '', '482193'],
  ['482-193', '', '482193'],
  ['٤٨٢١٩٣', '', '482193'],
  ['Valable 10 minutes : 482193.', '', '482193'],
  ['12482193', '12', '482193'],
  ['111111482193', '111111', '482193'],
  ['482193', '48', '482193'],
])('reads the text %j after %j as the code %j', (text, previous, expected) => {
  expect(extractCode(text, previous)).toBe(expected);
});

it.each([
  [' Amina@Oulfa.test ', true],
  ['amina+oulfa@mail.example.fr', true],
  ['amina@oulfa', false],
  ['amina benali@oulfa.test', false],
])('finds the address %j plausible: %s', (email, expected) => {
  expect(isEmailAddress(email)).toBe(expected);
});
