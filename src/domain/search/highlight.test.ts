import { createExcerpt, splitByMatches } from './highlight';
import { parseSearchQuery } from './searchQuery';

function markMatches(text, queryText) {
  return splitByMatches(text, parseSearchQuery(queryText))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

it.each([
  ['La prière du soir', 'priere soir', 'La [prière] du [soir]'],
  ['Les ablutions', 'ablu', 'Les [ablutions]'],
  ['Sourate Yūsuf', 'Youssef', 'Sourate [Yūsuf]'],
  ['بِالصَّبْرِ وَالصَّلَاةِ', 'صبر', '[بِالصَّبْرِ] وَالصَّلَاةِ'],
  ['Le jeûne', 'zakat', 'Le jeûne'],
])(
  'highlights whole words of "%s" for "%s"',
  (text, queryText, expectedText) => {
    expect(markMatches(text, queryText)).toBe(expectedText);
  },
);

it('starts an excerpt at a word shortly before the match', () => {
  const text = `${'mot '.repeat(50)}patience`;

  expect(createExcerpt(['Rappel', text], parseSearchQuery('patience'))).toMatch(
    /^… (mot ){7,8}patience$/,
  );
});

it('uses the first text as the excerpt when none matches', () => {
  expect(createExcerpt(['Rappel', 'Texte'], parseSearchQuery('patience'))).toBe(
    'Rappel',
  );
});
