/** Shown in Android's notification settings. */
export const notificationChannels = {
  prayer: {
    name: 'Rappels de prière',
    description: 'Une alerte à l’heure de chaque prière choisie',
  },
  news: {
    name: 'Actualités',
    description: 'Annonces, nouveaux épisodes et réponses à vos questions',
  },
} as const;
