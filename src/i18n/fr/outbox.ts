export const outbox = {
  status: {
    queued: 'En attente d’envoi',
    sending: 'Envoi en cours',
    failed: 'En attente d’envoi',
    rejected: 'Non envoyée',
  },
  draftRestored: 'Nous avons retrouvé ce que vous aviez commencé à écrire.',
  withdrawalPending:
    'Elle a peut-être déjà été reçue : sa suppression sera confirmée au retour de la connexion.',
} as const;
