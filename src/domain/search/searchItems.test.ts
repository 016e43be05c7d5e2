import { searchItems } from './searchItems';

const NAMES = [
  ['Al-Ghaffār', 'Celui qui pardonne sans cesse'],
  ['Al-Ghafūr', 'Le Pardonneur'],
  ['Al-Muqīt', 'Le Nourricier'],
  ['An-Nūr', 'La Lumière'],
  ['Al-Karīm', 'Le Généreux'],
  ['Ar-Raḥmān', 'الرَّحْمَنُ'],
  ['Al-Wahhāb'],
  ['Al-ʿAzīz'],
  ['Al-Ḥafīẓ'],
  ['ʿUmra'],
  ['Ḥadīth qudsī'],
  ['Ḥadīth'],
  ['Duʿāʾ'],
  ['In shāʾa llāh'],
  ['Subḥāna llāh'],
  ['Laylat al-qadr'],
  ['Sayyid al-istighfār'],
  ['Al-Muʾminūn'],
  ['Al-Anbiyāʾ'],
  ['Adhān'],
  ['Ẓuhr'],
  ['Al-Laṭīf'],
  ['Les poètes'],
];

function findNames(query) {
  return searchItems(NAMES, (names) => ({ names }), query).map(
    ([name]) => name,
  );
}

function findTexts(texts, query) {
  return searchItems(texts, (text) => ({ texts: [text] }), query);
}

it.each([
  ['French vowels', 'Nour', 'An-Nūr'],
  ['French vowels', 'Ghafour', 'Al-Ghafūr'],
  ['French vowels', 'Ouahab', 'Al-Wahhāb'],
  ['another consonant', 'Hafid', 'Al-Ḥafīẓ'],
  ['a dropped vowel', 'Krim', 'Al-Karīm'],
  ['a dropped vowel', 'nchallah', 'In shāʾa llāh'],
  ['an added vowel', 'Rahamane', 'Ar-Raḥmān'],
  ['the nearest French consonant', 'Mouguit', 'Al-Muqīt'],
  ['m for n before b', 'ambiya', 'Al-Anbiyāʾ'],
  ['th for dh', 'athan', 'Adhān'],
  ['th for ẓ', 'thuhr', 'Ẓuhr'],
  ['"abd" before it', 'abdelaziz', 'Al-ʿAzīz'],
  ['"abd" before it', 'Abd al-Karim', 'Al-Karīm'],
  ['"abd" before it', 'Abdoul Wahab', 'Al-Wahhāb'],
  ['"abd" before it', 'abderrahmane', 'Ar-Raḥmān'],
  ['"abd" before it', 'abdelrahman', 'Ar-Raḥmān'],
  ['"abd" before it', 'abdelatif', 'Al-Laṭīf'],
  ['an article', 'El Karim', 'Al-Karīm'],
  ['a joined article', 'elkarim', 'Al-Karīm'],
  ['an assimilated article', 'errahmane', 'Ar-Raḥmān'],
  ['an elision', 'l’omra', 'ʿUmra'],
  ['a digit for a letter', '3aziz', 'Al-ʿAzīz'],
  ['a digit for a letter', 'dou3a', 'Duʿāʾ'],
  ['a plural', 'hadiths', 'Ḥadīth'],
  ['words split elsewhere', 'inch allah', 'In shāʾa llāh'],
  ['joined words', 'subhanallah', 'Subḥāna llāh'],
  ['a case ending', 'laylatoul qadr', 'Laylat al-qadr'],
  ['a case ending', 'sayidoul istighfar', 'Sayyid al-istighfār'],
  ['a case ending', 'mouminine', 'Al-Muʾminūn'],
  ['filler words', 'c’est quoi la omra', 'ʿUmra'],
  ['a written alif', 'الرحمان', 'Ar-Raḥmān'],
  ['no accents', 'GENEREUX', 'Al-Karīm'],
  ['no accents', 'poetes', 'Les poètes'],
  ['an unfinished word', 'Ghafou', 'Al-Ghafūr'],
])('ranks first a name typed with %s: "%s"', (_, query, expectedName) => {
  expect(findNames(query)[0]).toBe(expectedName);
});

it('does not read a French word as another with the same consonants', () => {
  expect(findTexts(['Il prie pour eux.', 'Son père.'], 'père')).toEqual([
    'Son père.',
  ]);
});

it('does not add the names with the same consonants to a closer match', () => {
  expect(findNames('Ghafour')).toEqual(['Al-Ghafūr']);
});

it('does not start a word at an ayn inside it', () => {
  const items = [{ transliterations: ['aʿūdhu'] }];

  expect(searchItems(items, (fields) => fields, 'woudou')).toEqual([]);
});

it.each([
  ['Moussa', 'Et Moïse dit.'],
  ['Firaoun', 'Va vers Pharaon.'],
  ['sabah', 'Le matin'],
  ['الصباح', 'Le matin'],
])('finds the French for "%s"', (query, text) => {
  expect(findTexts([text, 'Le soir'], query)).toEqual([text]);
});

it('matches the start of a word, not its middle', () => {
  expect(findTexts(['Un drame.', 'Le Ramadan.'], 'ram')).toEqual([
    'Le Ramadan.',
  ]);
});

it('requires every word, in any order', () => {
  expect(findTexts(['La prière du soir', 'Le soir'], 'soir prière')).toEqual([
    'La prière du soir',
  ]);
});

it('ranks the words in their order above the same words apart', () => {
  const texts = ['La nuit, puis le destin.', 'La nuit du destin.'];

  expect(findTexts(texts, 'nuit du destin')).toEqual([texts[1], texts[0]]);
});

it('ranks a title above a text', () => {
  const items = [{ texts: ['La patience.'] }, { names: ['Garder patience'] }];

  expect(searchItems(items, (fields) => fields, 'patience')).toEqual([
    items[1],
    items[0],
  ]);
});

it.each([
  ['الصلاة', 'ٱلصَّلَوٰةَ'],
  ['السماوات', 'ٱلسَّمَـٰوَٰتِ'],
  ['ابراهيم', 'إِبْرَٰهِـۧمَ'],
  ['آمنوا', 'ءَامَنُوا۟'],
  ['الليل', 'وَٱلَّيْلِ'],
])('finds "%s" in the script of the Quran', (query, text) => {
  expect(findTexts([text, 'قُلْ'], query)).toEqual([text]);
});

it.each(['(a+)+$', '\\', '[', '.*x'])(
  'reads "%s" as text, not as a pattern',
  (query) => {
    expect(findTexts(['Le jeûne'], `${query} zz`)).toEqual([]);
  },
);

it('lists every item for a blank query', () => {
  expect(findNames(' ')).toHaveLength(NAMES.length);
});
