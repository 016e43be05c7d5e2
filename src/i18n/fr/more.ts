export const more = {
  title: 'Plus',
  subtitle: 'Votre compte et vos réglages',
  bookmarks: 'Favoris',
  notifications: 'Notifications',
  downloads: 'Téléchargements',
  appearance: 'Apparence',
  appearanceNotice: 'Le mode sombre arrivera dans une prochaine version.',
  language: 'Langue',
  languageNotice: 'D’autres langues arriveront dans une prochaine version.',
  about: 'À propos',
} as const;
