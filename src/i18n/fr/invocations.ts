export const invocations = {
  title: 'Invocations',
  search: 'Rechercher une invocation',
  groups: {
    daily: 'Chaque jour',
    worship: 'Les adorations',
    life: 'Au fil de la vie',
    hardship: 'Dans l’épreuve',
  },
  count_one: '{{count}} invocation',
  count_other: '{{count}} invocations',
  shareTitle: 'Partager : {{title}}',
  counter: {
    label: 'Compter : {{title}}, {{count}} sur {{total}}',
    hint: 'À dire {{total}} fois',
    done: 'Terminé',
    reset: 'Remettre à zéro : {{title}}',
  },
} as const;
