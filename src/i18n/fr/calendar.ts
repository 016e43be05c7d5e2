import { HIJRI_MONTH_NAMES } from './hijriMonthNames.generated';

export const calendar = {
  title: 'Calendrier',
  hijriMonths: {
    long: HIJRI_MONTH_NAMES,
    short: [
      'mouh.',
      'safar',
      'rabi I',
      'rabi II',
      'joum. I',
      'joum. II',
      'rajab',
      'chaab.',
      'ram.',
      'chaw.',
      'dh. qi.',
      'dh. hij.',
    ],
  },
  weekdayInitials: ['L', 'M', 'M', 'J', 'V', 'S', 'D'],
  previousMonth: 'Mois précédent',
  nextMonth: 'Mois suivant',
  backToToday: 'Revenir à aujourd’hui',
  upcoming: 'À venir',
  noEventOnDay: 'Aucun événement ce jour-là.',
  forecast:
    'Ces dates sont des prévisions tant que le mois n’est pas annoncé : son début dépend de l’observation de la lune.',
  status: { confirmed: 'Confirmé', forecast: 'Prévision' },
  nightOfDoubt: {
    title: 'Nuit du doute',
    pending: 'Le 1er {{month}} est annoncé ce soir-là.',
    announced: 'Le 1er {{month}} est confirmé : {{date}}.',
  },
  timing: {
    ongoing: 'en cours',
    today: 'aujourd’hui',
    tomorrow: 'demain',
    yesterday: 'hier',
    future: 'dans {{count}} jours',
    past: 'il y a {{count}} jours',
  },
  empty: {
    title: 'Aucun événement pour le moment',
    message: 'Les dates importantes de l’année paraîtront ici.',
  },
  event: {
    title: 'Événement',
    confirmedOn: 'Confirmé : le {{date}}',
    confirmedBetween: 'Confirmé : du {{start}} au {{end}}',
    confirmedStart: 'Début confirmé le {{start}}, fin prévue le {{end}}',
    expectedOn: 'Prévu le {{date}}',
    expectedBetween: 'Prévu du {{start}} au {{end}}',
    hijriRange: 'Du {{startDay}} au {{end}}',
    nextYears: 'Les années suivantes',
    eveNote:
      'Dans le calendrier hégirien, un jour commence la veille, au coucher du soleil.',
    unavailable: 'Cet événement n’est plus disponible',
    openCalendar: 'Voir le calendrier',
  },
  offset: {
    title: 'Date hégirienne',
    open: 'Régler la date hégirienne',
    done: 'Terminé',
    label: 'Décalage',
    days: '{{days}} j',
    hint: 'Oulfa annonce le début des mois. Si votre mosquée retient un autre jour, décalez la date de deux jours au plus.',
    followAnnouncements: 'Suivre les annonces d’Oulfa',
    followAnnouncement: 'Suivre l’annonce',
    conflict:
      'Le 1er {{month}} est annoncé pour le {{announcedDate}}. Votre décalage le place le {{ownDate}}.',
  },
} as const;
