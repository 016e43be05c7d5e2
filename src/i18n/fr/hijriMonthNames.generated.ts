// Generated from the server by `npm run generate:api`.

export const HIJRI_MONTH_NAMES = [
  "Mouharram",
  "Safar",
  "Rabi al-Awwal",
  "Rabi ath-Thani",
  "Joumada al-Oula",
  "Joumada ath-Thania",
  "Rajab",
  "Chaabane",
  "Ramadan",
  "Chawwal",
  "Dhou al-Qi’da",
  "Dhou al-Hijja"
] as const;
