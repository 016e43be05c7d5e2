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
  views: {
    label: 'Période',
    today: 'Aujourd’hui',
    month: '30 jours',
    ramadan: 'Ramadan',
  },
  card: {
    next: {
      yesterday: 'Prochaine prière · Isha d’hier',
      today: 'Prochaine prière',
      tomorrow: 'Prochaine prière · demain',
    },
    countdown: 'dans {{duration}}',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
    sunrise: 'Lever du soleil à {{time}}',
    openTimes: 'Ouvre les horaires de prière',
    estimateNote: '* Heure estimée : la nuit n’est pas assez noire.',
  },
  estimated: 'Heure estimée',
  unavailable: 'Indisponible',
  afterMidnight: 'Après minuit',
  friday: 'Prière du vendredi',
  fridayAt: 'Prière du vendredi à {{time}}',
  fridayRemark: 'Vendredi à {{time}}',
  corrected: 'Horaires ajustés',
  notes: {
    estimated:
      '* Heure estimée : le soleil ne descend pas assez bas cette nuit-là. Fajr ou Isha est alors placé à un septième de la nuit.',
    capped:
      '* Heure estimée : la nuit est courte, et Fajr ou Isha suit la règle « {{rule}} ».',
    unavailable:
      'Une heure indisponible n’existe pas ce jour-là à cette latitude, ou sortirait de l’ordre des prières. Suivez alors l’avis de votre mosquée.',
    afterMidnight:
      'Une heure du soir qui passe minuit reste sur la ligne du jour qui s’achève.',
    timeZone:
      'Heures locales du lieu choisi, qui n’est pas à l’heure de votre téléphone.',
  },
  jump: {
    change: 'Le {{date}}, {{name}} passe de {{before}} à {{after}}.',
    toEstimate:
      'Le soleil ne descend alors plus assez bas, et Oulfa prend un septième de la nuit.',
    toAngle:
      'Le soleil descend alors de nouveau assez bas, et l’angle exact remplace le septième de la nuit.',
    chooseRule: 'Choisir une règle sans saut',
  },
  timetable: {
    thirtyDays: 'Calendrier de 30 jours',
    upcoming: '30 prochains jours',
    ramadan: 'Ramadan {{year}}',
    range: 'Du {{start}} au {{end}}',
    previous: { month: 'Mois précédent', ramadan: 'Ramadan précédent' },
    next: { month: 'Mois suivant', ramadan: 'Ramadan suivant' },
    forecast:
      'Dates prévisionnelles : le début et la fin du mois dépendent de son annonce.',
    shortForecast: 'prévision',
    confirmed: 'Le premier jour du Ramadan est confirmé.',
    date: 'Date',
    hijriDate: 'Hégire',
    fastLimits: { fajr: 'Fin du suhur', maghrib: 'Iftar' },
    shortFastLimits: { fajr: 'Suhur', maghrib: 'Iftar' },
    fileName: 'horaires-de-priere-{{date}}.pdf',
    shareFailed: 'Le PDF n’a pas pu être créé. Réessayez.',
    share: 'Partager les horaires',
    shareTitle: 'Horaires de prière · {{place}}',
    shareFooter: 'Calculé avec Oulfa',
  },
  intervalWithRamadan: '{{interval}}, {{minutes}} en Ramadan',
  seasonalAngle: '{{winter}}° à {{summer}}°',
  methods: {
    france_uoif: { name: 'Musulmans de France (UOIF)', region: 'France' },
    paris_mosque: {
      name: 'Grande Mosquée de Paris',
      region: 'Selon la saison',
    },
    mwl: { name: 'Ligue islamique mondiale', region: 'Europe et monde' },
    isna: { name: 'Amérique du Nord (ISNA)', region: 'Canada et États-Unis' },
    morocco: { name: 'Ministère des Habous', region: 'Maroc' },
    algeria: { name: 'Affaires religieuses d’Algérie', region: 'Algérie' },
    tunisia: { name: 'Affaires religieuses de Tunisie', region: 'Tunisie' },
    turkey: { name: 'Diyanet', region: 'Turquie' },
    egypt: { name: 'Autorité égyptienne', region: 'Égypte et Afrique' },
    umm_al_qura: { name: 'Umm al-Qura', region: 'Arabie saoudite' },
    custom: {
      name: 'Règle personnalisée',
      region: 'Vos angles, ou un délai fixe pour Isha',
    },
  },
  highLatitudeRules: {
    seventh_fallback: {
      name: 'Un septième, à défaut',
      description:
        'L’angle exact tant qu’il est atteint, puis un septième de la nuit. L’heure change alors d’un coup.',
    },
    seventh_cap: {
      name: 'Un septième au plus',
      description:
        'Fajr et Isha restent à un septième de la nuit au plus du lever et du coucher. Sans saut d’heure.',
    },
    angle_based: {
      name: 'Selon l’angle',
      description:
        'Un soixantième de la nuit au plus par degré. Sans saut d’heure, et plus proche de l’angle exact.',
    },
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
  place: {
    near: 'près {{ofPlace}}',
    distantSettings:
      'Loin {{ofPlace}}, Oulfa suit la méthode locale : {{method}}. Vos réglages reviendront à votre retour.',
    gpsFailures: {
      denied:
        'Oulfa n’a plus accès à votre position. Ces horaires sont ceux {{ofPlace}}.',
      unavailable:
        'Votre position n’a pas pu être mise à jour. Ces horaires sont ceux {{ofPlace}}.',
    },
    change: 'Vérifier le lieu',
  },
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
    recent: 'Lieux récents',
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
    calculation: 'Calcul',
    method: 'Méthode de calcul',
    margins: 'Marges de cette méthode, en minutes : {{margins}}.',
    scope: 'La méthode et les ajustements valent autour {{ofPlace}}.',
    custom: {
      fajrAngle: 'Angle de Fajr',
      ishaAngle: 'Angle d’Isha',
      seasonal: 'Selon la saison',
      hasInterval: 'Isha à délai fixe',
      interval: 'Délai après Maghrib',
    },
    highLatitudeRule: 'Nuits courtes d’été',
    asr: 'Heure de l’Asr',
    corrections: 'Ajuster à la minute',
    correctionsHint: 'Avancez ou retardez chaque heure, jusqu’à 30 minutes.',
    resetCorrections: 'Réinitialiser',
  },
} as const;
