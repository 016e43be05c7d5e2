export const information = {
  title: 'Informations',
  subtitle: 'Les démarches, expliquées simplement',
} as const;
