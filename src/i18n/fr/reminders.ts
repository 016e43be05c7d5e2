export const reminders = {
  title: 'Rappels',
  sheetTitles: {
    fajr: 'Rappel de Fajr',
    sunrise: 'Rappel du lever du soleil',
    dhuhr: 'Rappel de Dhuhr',
    asr: 'Rappel d’Asr',
    maghrib: 'Rappel de Maghrib',
    isha: 'Rappel d’Isha',
  },
  bellLabel: '{{title}} : {{summary}}',
  modeLabel: 'Type de rappel',
  modes: {
    none: { name: 'Aucun', hint: 'Oulfa ne vous préviendra pas.' },
    discreet: { name: 'Discret', hint: 'Une notification, sans son.' },
    ring: { name: 'Sonnerie', hint: 'Un court carillon.' },
    alarm: {
      name: 'Réveil',
      hint: 'Une longue sonnerie, à arrêter depuis la notification.',
    },
  },
  silentSwitchNote: 'Le mode silencieux de l’iPhone coupe le son.',
  summary: {
    lead: '{{mode}}, aussi {{minutes}} min avant',
    ramadanLead: '{{mode}}, aussi {{minutes}} min avant en Ramadan',
  },
  lead: {
    label: 'Prévenir aussi avant',
    none: 'Non',
    today: 'Aujourd’hui à {{time}}',
    tomorrow: 'Demain à {{time}}',
    onDay: '{{day}} à {{time}}',
    forSuhur: '{{when}}, pour le suhur',
    fromRamadan: 'Dès le début du Ramadan',
    ramadanOnly: 'Seulement pendant le Ramadan',
    ramadanOnlyHint: 'Pour l’alerte en avance',
  },
  test: {
    action: 'Essayer dans {{seconds}} secondes',
    scheduled: 'Essai programmé. Vous pouvez verrouiller le téléphone.',
    failed: 'L’essai n’a pas pu être programmé. Réessayez.',
    title: 'Essai · {{name}}',
    body: 'Votre rappel arrivera ainsi.',
  },
  scheduledUntil: 'Rappels programmés jusqu’au {{date}}',
  leadScheduledUntil:
    'Rappels programmés jusqu’au {{date}}, et alertes en avance jusqu’au {{leadDate}}. Ouvrir Oulfa les prolonge.',
  done: 'Terminé',
  blockedChannel:
    'Les notifications « {{name}} » sont désactivées dans les réglages du téléphone.',
  exactAlarms: {
    title: 'Recevoir vos rappels à l’heure',
    message:
      'Sans l’autorisation « Alarmes et rappels », vos rappels peuvent arriver en retard.',
    allow: 'Autoriser les alarmes',
    later: 'Plus tard',
  },
  titles: {
    now: '{{name}} : c’est l’heure de la prière',
    before: '{{name}} dans {{minutes}} min',
    ramadan: {
      fajr: {
        now: 'Fin du suhur : c’est l’heure de Fajr',
        before: 'Fin du suhur dans {{minutes}} min',
      },
      maghrib: {
        now: 'Iftar : c’est l’heure de Maghrib',
        before: 'Iftar dans {{minutes}} min',
      },
    },
  },
  body: '{{time}} · {{place}}',
  bodyEstimated: '{{time}} (heure estimée) · {{place}}',
  expiry: {
    title: 'Vos rappels de prière s’arrêtent',
    body: 'Ouvrez Oulfa pour programmer les sept prochains jours.',
  },
} as const;
