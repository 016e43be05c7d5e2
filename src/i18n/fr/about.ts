export const about = {
  title: 'À propos',
  nameAr: 'أُلْفَة',
  tagline: 'Oulfa, « la concorde » : votre compagnon de chaque jour.',
  version: 'Version {{version}} ({{buildNumber}})',
  privacy: {
    title: 'Votre vie privée',
    location: 'Votre position ne quitte jamais ce téléphone.',
    will: 'Votre testament est chiffré : nous ne pouvons pas le lire.',
    tracking: 'Aucune publicité, aucun suivi de votre activité.',
    policy: 'Politique de confidentialité',
  },
  sourcesTitle: 'Sources et licences',
  reviewNotice:
    'Les rappels, les guides et leurs dessins, les invocations, le sens des noms d’Allah, le glossaire, les leçons d’arabe, les quiz, le calendrier et les démarches ont été préparés ou traduits par un modèle d’intelligence artificielle. Ils attendent la relecture d’un savant.',
  sources: {
    quran: {
      title: 'Texte du Coran',
      credit:
        'Tanzil (tanzil.net), CC BY 3.0, via QUL (Tarteel). La phonétique est générée par des règles et attend la relecture d’un récitateur',
      url: 'https://tanzil.net',
    },
    translation: {
      title: 'Traduction du Coran',
      credit:
        'Muhammad Hamidullah, via Tanzil (usage non commercial) et quran-json, CC BY-SA 4.0. Oulfa en a corrigé les coquilles et la ponctuation',
    },
    divisions: {
      title: 'Pages, juz et hizb',
      credit: 'quran-meta, licence MIT',
    },
    prayerTimes: {
      title: 'Calcul des horaires',
      credit:
        'Adhan, licence MIT ; boussole : World Magnetic Model 2025 (NOAA et BGS), par magvar, licence MIT',
    },
    cities: {
      title: 'Villes et fuseaux horaires',
      credit:
        'GeoNames, CC BY 4.0 ; noms français : GeoLite2 de MaxMind, CC BY-SA 4.0, et i18n-iso-countries, licence MIT',
    },
    postalCodes: {
      title: 'Codes postaux',
      credit:
        'GeoLite2 de MaxMind, CC BY-SA 4.0 ; Etalab, Licence Ouverte ; switzerland-postal-codes, licence MIT',
    },
    fonts: {
      title: 'Polices',
      credit: 'Readex Pro, Amiri et Amiri Quran, SIL Open Font License 1.1',
    },
    icons: { title: 'Icônes', credit: 'Material Design Icons, Apache 2.0' },
  },
  software: 'Logiciels libres',
} as const;
