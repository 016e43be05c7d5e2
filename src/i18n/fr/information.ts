export const information = {
  title: 'Informations',
  subtitle: 'Les démarches, expliquées simplement',
  will: { title: 'Mon testament', hint: 'Privé et chiffré' },
  books: {
    title: 'Livres',
    notice: 'Les livres arriveront dans une prochaine version.',
  },
  holyMosques: {
    title: 'Lieux saints',
    notice:
      'La visite des deux saintes mosquées arrivera dans une prochaine version.',
  },
  reset: {
    action: 'Tout décocher',
    title: 'Tout décocher ?',
    message: 'La liste reviendra à son état de départ.',
    confirm: 'Décocher',
  },
  death: {
    title: 'En cas de décès',
    hint: 'De l’appel aux secours à l’inhumation',
    country: 'Pays',
    countries: { FR: 'France', BE: 'Belgique', CH: 'Suisse' },
    progress_one: '{{count}} étape faite sur {{total}}',
    progress_other: '{{count}} étapes faites sur {{total}}',
    stepDone: 'Étape faite : {{title}}',
    markDone: 'C’est fait',
    call: 'Appeler le {{number}}',
    sendSms: 'Écrire au {{number}} par SMS',
    emergencyNumber: '112',
    prayerGuide: 'Voir la prière pas à pas',
    empty: 'Aucune étape pour ce pays',
  },
  travel: {
    title: 'Voyager',
    hint: 'Les documents, pays par pays',
    search: 'Rechercher un pays',
    documents: 'Documents à réunir',
    progress: '{{count}} sur {{total}}',
    notes: 'À savoir',
    links: 'Sources officielles',
    disclaimer:
      'Les règles changent souvent. Vérifiez-les auprès des sources officielles avant de réserver.',
    updatedOn: 'Mis à jour le {{date}}',
    empty: 'Aucun pays pour le moment',
  },
} as const;
