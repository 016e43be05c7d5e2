import { countQuestionCharacters } from './questionRules';

it.each([
  ['letters', 'prière', 6],
  ['surrounding whitespace', ' \u00a0prière\n', 6],
  ['a decomposed accent', 'prie\u0300re', 6],
  ['an emoji', '🕌', 1],
  ['a CRLF line break', 'a\r\nb', 3],
])('counts %s as the server does', (_name, text, expectedCount) => {
  expect(countQuestionCharacters(text)).toBe(expectedCount);
});
