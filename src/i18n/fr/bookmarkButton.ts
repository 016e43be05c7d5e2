export const bookmarkButton = {
  add: 'Ajouter aux favoris',
  remove: 'Retirer des favoris',
  withTitle: '{{action}} : {{title}}',
} as const;
