export const prayer = {
  title: 'Horaires de prière',
  names: {
    fajr: 'Fajr',
    sunrise: 'Lever du soleil',
    dhuhr: 'Dhuhr',
    asr: 'Asr',
    maghrib: 'Maghrib',
    isha: 'Isha',
  },
  shortSunrise: 'Lever',
  arabicNames: {
    fajr: 'الفجر',
    sunrise: 'الشروق',
    dhuhr: 'الظهر',
    asr: 'العصر',
    maghrib: 'المغرب',
    isha: 'العشاء',
  },
  views: { label: 'Période', today: 'Aujourd’hui', month: '30 jours' },
  card: {
    next: 'Prochaine prière',
    nextTomorrow: 'Prochaine prière · demain',
    countdown: 'dans {{duration}}',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
    sunrise: 'Lever du soleil à {{time}}',
    openTimes: 'Ouvre les horaires de prière',
    estimateNote: '* Heure estimée : la nuit n’est pas assez noire.',
  },
  estimated: 'Heure estimée',
  unavailable: 'Indisponible',
  afterMidnight: 'Après minuit',
  corrected: 'Horaires ajustés',
  notes: {
    estimated:
      '* Heure estimée : le soleil ne descend pas assez bas cette nuit-là. Fajr ou Isha est alors placé à un septième de la nuit.',
    unavailable:
      'Une heure indisponible n’existe pas ce jour-là à cette latitude, ou sortirait de l’ordre des prières. Suivez alors l’avis de votre mosquée.',
    afterMidnight:
      'Une heure du soir qui passe minuit reste sur la ligne du jour qui s’achève.',
    timeZone:
      'Heures locales du lieu choisi, qui n’est pas à l’heure de votre téléphone.',
  },
  timetable: {
    share: 'Partager les horaires',
    shareTitle: 'Horaires de prière · {{place}}',
    shareFooter: 'Calculé avec Oulfa',
  },
  methods: {
    mwl: { name: 'Ligue islamique mondiale', region: 'Europe et monde' },
    france_uoif: { name: 'Musulmans de France (UOIF)', region: 'France' },
    isna: { name: 'Amérique du Nord (ISNA)', region: 'Canada et États-Unis' },
    egypt: { name: 'Autorité égyptienne', region: 'Égypte et Afrique' },
    umm_al_qura: { name: 'Umm al-Qura', region: 'Arabie saoudite' },
  },
  asrSchools: {
    standard: {
      name: 'Standard',
      description: 'Écoles malikite, chaféite et hanbalite',
      summary: 'Asr standard',
    },
    hanafi: {
      name: 'Hanafite',
      description: 'Asr plus tardif',
      summary: 'Asr hanafite',
    },
  },
  place: { near: 'près {{ofPlace}}' },
  location: {
    title: 'Lieu de prière',
    heading: 'Où priez-vous ?',
    intro:
      'Indiquez votre code postal ou votre ville. Rien ne quitte ce téléphone.',
    introDenied:
      'La localisation est désactivée. Indiquez votre code postal ou votre ville.',
    country: 'Pays',
    countries: {
      FR: 'France',
      BE: 'Belgique',
      CH: 'Suisse',
      LU: 'Luxembourg',
      CA: 'Canada',
      other: 'Autre pays',
    },
    query: 'Code postal ou ville',
    cityQuery: 'Ville',
    results: 'Lieux trouvés',
    region: '{{countryName}} · heure {{ofCity}}',
    confirm: 'Voir les horaires',
    useGps: 'Utiliser ma position',
    locating: 'Recherche de votre position…',
    denied:
      'Oulfa n’a pas accès à votre position. Vous pouvez l’autoriser dans les réglages du téléphone.',
    unavailable:
      'Votre position est introuvable. Activez la localisation du téléphone, ou indiquez votre ville.',
    searchByCity: 'Chercher par nom de ville',
    failures: {
      unknownCity:
        'Aucune ville de ce nom. Essayez votre code postal ou la grande ville la plus proche.',
      unknownPostalCode:
        'Ce code postal est introuvable. Vérifiez le pays, ou cherchez votre ville par son nom.',
      unsupportedPostalCode: 'Pour ce pays, saisissez le nom de votre ville.',
    },
    postalCodeFormats: {
      FR: 'En France, le code postal compte 5 chiffres.',
      BE: 'En Belgique, le code postal compte 4 chiffres.',
      CH: 'En Suisse, le code postal compte 4 chiffres.',
      LU: 'Au Luxembourg, le code postal compte 4 chiffres.',
      CA: 'Au Canada, le code postal s’écrit comme H2X 1Y4.',
    },
  },
  settings: {
    title: 'Réglages',
    open: 'Réglages des prières',
    noPlace: 'Choisir ma ville',
    sources: {
      gps: 'Ma position, mise à jour quand je me déplace',
      gpsDenied: 'Dernière position connue : la localisation est désactivée',
      postal: 'Code postal ou ville',
    },
    method: 'Méthode de calcul',
    asr: 'Heure de l’Asr',
    reminders: 'Rappels',
    reminderSwitch: 'Rappel : {{name}}',
    lead: 'Me prévenir avant',
    onTime: 'À l’heure',
    corrections: 'Ajuster à ma mosquée',
    correctionsHint: 'Avancez ou retardez chaque heure, jusqu’à 30 minutes.',
    resetCorrections: 'Réinitialiser',
    inexactAlarms:
      'Sans l’autorisation « Alarmes et rappels », vos rappels peuvent arriver en retard.',
    allowExactAlarms: 'Autoriser les alarmes',
  },
  reminder: {
    titleNow: '{{name}} : c’est l’heure de la prière',
    titleBefore: '{{name}} dans {{minutes}} min',
    body: '{{time}} · {{place}}',
    bodyEstimated: '{{time}} (heure estimée) · {{place}}',
    expiryTitle: 'Vos rappels de prière s’arrêtent',
    expiryBody: 'Ouvrez Oulfa pour programmer les sept prochains jours.',
  },
} as const;
