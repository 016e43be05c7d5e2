export const notifications = {
  title: 'Notifications',
  newsSection: 'Actualités',
  otherSection: 'Cours et questions',
  prayerReminders: 'Rappels de prière',
  prayerRemindersHint: 'Une alerte pour chaque prière',
  topics: {
    reminder: 'Rappels',
    prayer: 'Prière',
    alms: 'Aumône et collectes',
    pilgrimage: 'Pèlerinage',
    general: 'Annonces générales',
    lessons: 'Nouveaux épisodes',
    questions: 'Réponses à mes questions',
  },
  permission: {
    undetermined: 'Autorisez les notifications pour être prévenu.',
    denied: 'Les notifications d’Oulfa sont désactivées sur ce téléphone.',
    request: 'Autoriser les notifications',
    openSettings: 'Ouvrir les réglages',
  },
  delayNote:
    'Quand Oulfa est fermée, les actualités peuvent arriver avec du retard : elles ne passent par aucun service tiers.',
} as const;
