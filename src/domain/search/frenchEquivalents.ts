/** Words that people type in Arabic and that the texts have in French. The keys are normalized. */
const ARABIC_WORDS_BY_FRENCH_WORD: Record<string, string[]> = {
  aaron: ['Hārūn'],
  abraham: ['Ibrāhīm'],
  david: ['Dāwūd'],
  diable: ['Shayṭān'],
  dormir: ['Nawm', 'نوم'],
  enfer: ['Jahannam'],
  gabriel: ['Jibrīl'],
  isaac: ['Isḥāq'],
  ismael: ['Ismāʿīl'],
  jacob: ['Yaʿqūb'],
  jesus: ['ʿĪsā'],
  job: ['Ayyūb'],
  jonas: ['Yūnus'],
  joseph: ['Yūsuf'],
  marie: ['Maryam'],
  matin: ['Ṣabāḥ', 'صباح'],
  moise: ['Mūsā'],
  noe: ['Nūḥ'],
  paradis: ['Janna'],
  pharaon: ['Firʿawn'],
  salomon: ['Sulaymān'],
  soir: ['Masāʾ', 'مساء'],
  voyage: ['Safar', 'سفر'],
  zacharie: ['Zakariyyā'],
};

/** The French for the Arabic word that `soundPattern` matches whole. */
export function findFrenchEquivalent(soundPattern: string): string | undefined {
  const pattern = new RegExp(`^${soundPattern}$`, 'i');
  return Object.entries(ARABIC_WORDS_BY_FRENCH_WORD).find(([, arabicWords]) =>
    arabicWords.some((word) => pattern.test(word)),
  )?.[0];
}
