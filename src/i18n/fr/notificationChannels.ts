/** Shown in Android's notification settings. */
export const notificationChannels = {
  prayer: {
    name: 'Prières : sonnerie',
    description: 'Un carillon pour chaque prière choisie',
  },
  prayerSilent: {
    name: 'Prières : discret',
    description: 'Une vibration, sans son',
  },
  prayerAlarm: {
    name: 'Prières : réveil',
    description: 'Une longue sonnerie, au volume des alarmes',
  },
  practice: {
    name: 'Invocations et lecture',
    description: 'Les invocations du matin et du soir, et la lecture du Coran',
  },
  news: {
    name: 'Actualités',
    description: 'Annonces, nouveaux épisodes et réponses à vos questions',
  },
  stopAlarm: 'Arrêter',
} as const;
