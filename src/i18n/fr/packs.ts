export const packs = {
  title: 'À garder hors ligne',
  names: {
    quran_text: 'Texte du Coran',
    invocations: 'Invocations',
    names: 'Noms d’Allah',
    glossary: 'Glossaire',
  },
  offers: {
    quran_text: 'Lire hors ligne',
    invocations: 'Écouter hors ligne',
    names: 'Écouter hors ligne',
  },
  contents: {
    quran_text: 'Arabe et français · {{size}}',
    audio: 'Audio · {{size}}',
  },
  downloaded: 'Téléchargé · {{size}}',
  alreadyStored: 'Déjà sur ce téléphone',
  recitation: {
    title: 'Récitation du Coran',
    surahTitle: 'Récitation · {{name}}',
    hint: 'Sourate par sourate',
    summary_one: '{{count}} sourate · {{size}}',
    summary_other: '{{count}} sourates · {{size}}',
    updates_one: '{{count}} sourate à mettre à jour',
    updates_other: '{{count}} sourates à mettre à jour',
    empty: {
      title: 'Pas encore de récitation',
      message: 'Les sourates apparaîtront ici dès que leur audio sera publié.',
    },
  },
} as const;
