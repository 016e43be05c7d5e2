export const bookmarks = {
  title: 'Favoris',
  filter: 'Type de favori',
  filters: {
    verse: 'Versets',
    invocation: 'Invocations',
    guide: 'Guide',
    lesson: 'Cours',
  },
  types: {
    verse: 'Verset',
    invocation: 'Invocation',
    guide: 'Contenu du guide',
    lesson: 'Cours',
  },
  verseTitle: '{{surah}}, verset {{verse}}',
  surahNumber: 'Sourate {{surah}}',
  unavailable: 'Ce contenu n’est plus disponible',
  empty: {
    title: 'Aucun favori pour le moment',
    message:
      'Touchez le signet d’un verset, d’une invocation, d’un contenu du guide ou d’un cours pour le retrouver ici.',
    action: 'Ouvrir le Coran',
  },
} as const;
