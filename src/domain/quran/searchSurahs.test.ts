import { createSurahSearch } from './searchSurahs';

const surahs = [
  [1, 'Al-Fatihah', 'L’ouverture', 'الفاتحة', 7],
  [2, 'Al-Baqarah', 'La vache', 'البقرة', 286],
  [3, "Ali 'Imran", 'La famille de ’imran', 'آل عمران', 200],
  [12, 'Yusuf', 'Joseph', 'يوسف', 111],
  [21, 'Al-Anbya', 'Les prophètes', 'الأنبياء', 112],
  [24, 'An-Nur', 'La lumière', 'النور', 64],
  [36, 'Ya-Sin', 'Ya-Sin', 'يس', 83],
  [47, 'Muhammad', 'Muhammad', 'محمد', 38],
  [67, 'Al-Mulk', 'La royauté', 'الملك', 30],
  [78, 'An-Naba', 'La nouvelle', 'النبإ', 40],
  [91, 'Ash-Shams', 'Le soleil', 'الشمس', 15],
  [93, 'Ad-Duha', 'Le jour montant', 'الضحى', 11],
  [94, 'Ash-Sharh', 'L’ouverture de la poitrine', 'الشرح', 8],
  [110, 'An-Nasr', 'Le secours', 'النصر', 3],
  [114, 'An-Nas', 'Les humains', 'الناس', 6],
].map(([number, transliteration, nameFr, nameAr, verseCount]) => ({
  number,
  transliteration,
  nameFr,
  nameAr,
  verseCount,
}));
const searchSurahs = createSurahSearch(surahs);

it.each([
  ['2', 2],
  [' 002 ', 2],
  ['٣٦', 36],
  ['sourate 12', 12],
  ['s12', 12],
  ['VACHE', 2],
  ['lumiere', 24],
  ["l'ouverture", 1],
  ['baqara', 2],
  ['albaqarah', 2],
  ['bakara', 2],
  ['el fatiha', 1],
  ['Sourate Al-Fâtiha', 1],
  ['al imran', 3],
  ['Youssouf', 12],
  ['anbiya', 21],
  ['nour', 24],
  ['Youssef', 12],
  ['Yacine', 36],
  ['Mohamed', 47],
  ['Doha', 93],
  ['fati7a', 1],
  ['sourate de la vache', 2],
  ['tabarak', 67],
  ['yassine', 36],
  ['ach-chams', 91],
  ['البقره', 2],
  ['سورة ٱلْفَاتِحَة', 1],
  ['الانبياء', 21],
])('finds "%s" as surah %i', (query, expectedNumber) => {
  expect(searchSurahs(query)[0].surah.number).toBe(expectedNumber);
});

it('puts the same name before a longer one', () => {
  expect(searchSurahs('nas').map(({ surah }) => surah.number)).toEqual([
    114, 110,
  ]);
});

it.each([
  '2:255',
  '2 255',
  '2.255',
  '2, verset 255',
  '2:255-257',
  'Al-Baqara 2:255',
  'S2V255',
  'S.2, v.255',
  'verset 255 sourate 2',
  'le verset 255 de la Baqara',
  'baqara 255',
  'baqara255',
  'Al-Bakara verset 255',
  'ayat al kursi',
  'ayatoul koursi',
  'le verset du trône',
  'آية الكرسي',
])('reads "%s" as a verse', (query) => {
  expect(searchSurahs(query)).toEqual([{ surah: surahs[1], verse: 255 }]);
});

it.each([
  '0',
  '115',
  '2:287',
  '2:0',
  'baqara 287',
  'juz 31',
  'inch allah',
  'xyz',
])('finds nothing for "%s"', (query) => {
  expect(searchSurahs(query)).toEqual([]);
});

it.each([
  'juz 30',
  'djouz 30',
  'jouz’ 30',
  'juz30',
  '30e juz',
  'hizb 59',
  'page 582',
])('reads "%s" as the start of an-Naba', (query) => {
  expect(searchSurahs(query)).toMatchObject([
    { surah: { number: 78 }, verse: 1 },
  ]);
});

it('lists every surah for a blank query', () => {
  expect(searchSurahs('  ')).toHaveLength(surahs.length);
});
