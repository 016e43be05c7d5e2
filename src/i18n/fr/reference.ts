export const reference = {
  listen: 'Écouter',
  finish: 'Terminer',
  previous: 'Précédent : {{label}}',
  next: 'Suivant : {{label}}',
  empty: {
    title: 'Rien ici pour le moment',
    message: 'Ce contenu n’est pas encore publié. Revenez bientôt.',
  },
  removed: {
    title: 'Contenu introuvable',
    message: 'Ce contenu n’est plus disponible.',
  },
} as const;
