export const search = {
  title: 'Recherche',
  label: 'Verset, invocation, cours…',
  groups: {
    quran: 'Coran',
    invocations: 'Invocations',
    learning: 'Guide et cours',
    names: 'Noms d’Allah',
    glossary: 'Glossaire',
    questions: 'Questions',
  },
  groupCount: '{{title}} · {{count}}',
  allGroups: 'Tous les résultats',
  surah: 'Sourate {{number}} · {{name}}',
  series: 'Série de cours',
  episode: 'Cours · {{title}}',
  answer: 'Réponse publiée',
  introduction: {
    title: 'Que cherchez-vous ?',
    message: 'En français, en arabe ou en phonétique, même sans connexion.',
  },
  suggestions: {
    verse: 'Ayat al-Kursi',
    invocation: 'Invocation du matin',
    guide: 'Ablutions',
    word: 'Patience',
    juz: 'Juz 30',
  },
  noResults: {
    title: 'Aucun résultat',
    message: 'Essayez un autre mot, ou moins de mots.',
  },
  textPack: 'Pour chercher aussi dans les versets :',
  /** Words that people add to a query to name the kind of content. */
  keywords: { invocation: 'invocation, doua, dhikr, adhkar, دعاء، أذكار' },
} as const;
