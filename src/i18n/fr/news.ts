export const news = {
  title: 'Actualités',
  item: 'Actualité',
  filter: 'Filtrer par catégorie',
  categories: {
    reminder: 'Rappel',
    prayer: 'Prière',
    alms: 'Aumône',
    pilgrimage: 'Pèlerinage',
    general: 'Général',
  },
  empty: {
    title: 'Aucune actualité pour le moment.',
    message: 'Les rappels, les collectes et les annonces paraîtront ici.',
    showAll: 'Voir toutes les actualités',
  },
  olderOnline: 'Les actualités plus anciennes sont disponibles en ligne.',
  unavailable: {
    title: 'Cette actualité n’est plus disponible',
    message: 'Elle a été retirée ou archivée.',
    action: 'Voir les actualités',
  },
} as const;
