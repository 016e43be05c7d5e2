export const partners = {
  title: 'Partenaires',
  subtitle: 'Des services au profit de la communauté',
} as const;
