export const glossary = {
  title: 'Glossaire',
  count_one: '{{count}} terme',
  count_other: '{{count}} termes',
  search: 'Rechercher un terme',
  goToLetter: 'Aller à la lettre {{letter}}',
} as const;
