import type { Words } from './types.js';

export const basmala: Words = {
  textAr: 'بِسْمِ اللَّهِ',
  transliteration: 'Bismi llāh.',
  textFr: 'Au nom d’Allah.',
};

export const takbir: Words = {
  textAr: 'اللَّهُ أَكْبَرُ',
  transliteration: 'Allāhu akbar.',
  textFr: 'Allah est le plus grand.',
};

export const prostrationPraise: Words = {
  textAr: 'سُبْحَانَ رَبِّيَ الْأَعْلَى',
  transliteration: 'Subḥāna rabbiya l-aʿlā.',
  textFr: 'Gloire à mon Seigneur, le Très-Haut.',
};

export const prophetBlessing: Words = {
  textAr:
    'اللَّهُمَّ صَلِّ عَلَى مُحَمَّدٍ وَعَلَى آلِ مُحَمَّدٍ، كَمَا صَلَّيْتَ عَلَى إِبْرَاهِيمَ وَعَلَى آلِ إِبْرَاهِيمَ، إِنَّكَ حَمِيدٌ مَجِيدٌ، اللَّهُمَّ بَارِكْ عَلَى مُحَمَّدٍ وَعَلَى آلِ مُحَمَّدٍ، كَمَا بَارَكْتَ عَلَى إِبْرَاهِيمَ وَعَلَى آلِ إِبْرَاهِيمَ، إِنَّكَ حَمِيدٌ مَجِيدٌ',
  transliteration:
    'Allāhumma ṣalli ʿalā Muḥammadin wa ʿalā āli Muḥammad, kamā ṣallayta ʿalā Ibrāhīma wa ʿalā āli Ibrāhīm, innaka ḥamīdun majīd. Allāhumma bārik ʿalā Muḥammadin wa ʿalā āli Muḥammad, kamā bārakta ʿalā Ibrāhīma wa ʿalā āli Ibrāhīm, innaka ḥamīdun majīd.',
  textFr:
    'Ô Allah, prie sur Muhammad et sur la famille de Muhammad, comme Tu as prié sur Ibrāhīm et sur la famille d’Ibrāhīm. Tu es digne de louange et de gloire. Ô Allah, bénis Muhammad et la famille de Muhammad, comme Tu as béni Ibrāhīm et la famille d’Ibrāhīm. Tu es digne de louange et de gloire.',
};

export const salutation: Words = {
  textAr: 'السَّلَامُ عَلَيْكُمْ وَرَحْمَةُ اللَّهِ',
  transliteration: 'As-salāmu ʿalaykum wa raḥmatu llāh.',
  textFr: 'Que la paix soit sur vous, ainsi que la miséricorde d’Allah.',
};
