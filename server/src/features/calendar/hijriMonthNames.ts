export const HIJRI_MONTH_NAMES = [
  'Mouharram',
  'Safar',
  'Rabi al-Awwal',
  'Rabi ath-Thani',
  'Joumada al-Oula',
  'Joumada ath-Thania',
  'Rajab',
  'Chaabane',
  'Ramadan',
  'Chawwal',
  'Dhou al-Qi’da',
  'Dhou al-Hijja',
];

export const RAMADAN_MONTH = 9;
export const SHAWWAL_MONTH = 10;

export function getHijriMonthName(month: number): string {
  return HIJRI_MONTH_NAMES[month - 1] ?? '';
}
