export const glossary = {
  title: 'Glossaire',
  count_one: '{{count}} terme',
  count_other: '{{count}} termes',
  search: 'Rechercher un terme',
  index: 'Index de A à Z',
} as const;
