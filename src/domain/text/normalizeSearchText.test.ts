import { normalizeSearchText } from './normalizeSearchText';

describe('normalizeSearchText', () => {
  it.each([
    ['case and accents', 'ÉVRY', 'evry'],
    ['decomposed accents', 'Lie\u0300ge', 'liege'],
    ['transliteration marks', 'wuḍūʾ', 'wudu'],
    ['the ayn mark', 'ʿIshāʾ', 'isha'],
    ['ligatures', 'Cœur ﬁdèle', 'coeur fidele'],
    ['letters without a decomposition', 'Tromsø Łódź', 'tromso lodz'],
    ['the Turkish dotted and dotless i', 'İzmir Aydın', 'izmir aydin'],
    ['hyphens', 'Al-Fātiḥa', 'al fatiha'],
    ['apostrophes', "Qur'an Qur’an Qur´an", 'quran quran quran'],
    ['white space', '  saint \u00a0 denis\n', 'saint denis'],
    ['Arabic vowel marks', 'الرَّحْمَٰن', 'الرحمن'],
    ['the forms of alef', 'أ إ آ ٱ', 'ا ا ا ا'],
    ['ta marbuta and the tatweel', 'صـلاة', 'صلاه'],
    ['Arabic-Indic and Persian digits', '١٠٩ ۱۰۹', '109 109'],
    ['direction marks', '\u200fمكة\u200e', 'مكه'],
  ])('normalizes %s', (_, text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });
});
