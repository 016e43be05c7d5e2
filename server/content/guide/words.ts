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
