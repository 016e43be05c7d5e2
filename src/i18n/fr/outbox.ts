export const outbox = {
  status: {
    queued: 'En attente d’envoi',
    sending: 'Envoi en cours',
    failed: 'En attente d’envoi',
    rejected: 'Non envoyée',
  },
} as const;
