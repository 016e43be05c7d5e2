export const names = {
  title: 'Noms d’Allah',
  subtitle: 'Les 99 plus beaux noms',
  search: 'Rechercher un nom',
  playAll: 'Tout écouter',
  position: 'Nom {{number}} sur {{total}}',
  tileLabel: '{{number}}. {{transliteration}}, {{meaningFr}}',
  explanation: 'Son sens',
  origin:
    'Cette liste suit celle que rapporte at-Tirmidhī. Les noms d’Allah ne s’y limitent pas, et le français n’en donne qu’un sens approché.',
} as const;
