export interface KnownPassage {
  names: string[];
  surah: number;
  verse?: number;
}

/** The names that people give to some verses and surahs, besides those of the surah list. */
export const KNOWN_PASSAGES: KnownPassage[] = [
  { names: ['Al-Ḥamd', 'Al-ḥamdu li-llāh', 'Umm al-Kitāb'], surah: 1 },
  {
    names: [
      'Āyat al-Kursī',
      'Āyatu l-Kursī',
      'Al-Kursī',
      'Verset du Trône',
      'Le Trône',
      'آية الكرسي',
    ],
    surah: 2,
    verse: 255,
  },
  { names: ['Āyat ad-Dayn', 'Verset de la dette'], surah: 2, verse: 282 },
  { names: ['Āmana r-rasūl', 'آمن الرسول'], surah: 2, verse: 285 },
  { names: ['Barāʾa'], surah: 9 },
  { names: ['Banī Isrāʾīl'], surah: 17 },
  {
    names: ['Āyat an-Nūr', 'Verset de la lumière', 'آية النور'],
    surah: 24,
    verse: 35,
  },
  { names: ['Al-Muʾmin'], surah: 40 },
  { names: ['Tabārak', 'تبارك'], surah: 67 },
  { names: ['Ad-Dahr'], surah: 76 },
  { names: ['ʿAmma', 'Juz ʿAmma', 'جزء عم'], surah: 78 },
  { names: ['Sabbiḥ', 'Hizb Sabbiḥ'], surah: 87 },
  { names: ['Al-Inshirāḥ', 'Alam nashraḥ'], surah: 94 },
  { names: ['Iqraʾ', 'اقرأ'], surah: 96 },
  { names: ['Innā anzalnāh'], surah: 97 },
  { names: ['Az-Zilzāl'], surah: 99 },
  { names: ['Wa l-ʿaṣr'], surah: 103 },
  { names: ['Innā aʿṭaynāk'], surah: 108 },
  { names: ['Tabbat', 'Al-Lahab'], surah: 111 },
  {
    names: ['Qul huwa llāhu aḥad', 'Qul huwa llāh', 'At-Tawḥīd', 'Aṣ-Ṣamad'],
    surah: 112,
  },
];

/** The names of the verses that `source`, such as "Coran 2:255", cites. */
export function listVerseNames(source: string): string[] {
  const [, surah, verse] = /\b(\d+):(\d+)/.exec(source) ?? [];
  if (!verse) return [];
  return (
    KNOWN_PASSAGES.find(
      (passage) =>
        passage.surah === Number(surah) && passage.verse === Number(verse),
    )?.names ?? []
  );
}
