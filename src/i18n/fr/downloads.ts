export const downloads = {
  title: 'Téléchargements',
  episodes: 'Cours et guide',
  storageUsed: 'Espace utilisé',
  storageFree: '{{size}} libres sur ce téléphone',
  mobileData: {
    title: 'Télécharger sans Wi-Fi',
    never: {
      label: 'Jamais',
      description: 'Tout attend le Wi-Fi, pour préserver vos données mobiles.',
    },
    manualOnly: {
      label: 'À ma demande',
      description: 'Les épisodes des séries suivies attendent le Wi-Fi.',
    },
    always: {
      label: 'Toujours',
      description: 'Les séries suivies utilisent aussi vos données mobiles.',
    },
  },
  nothingStored: 'Pas encore sur ce téléphone',
  audioOnly: 'Son seul · {{size}}',
  rendition: {
    title: 'Télécharger',
    audio: 'Le son seul · {{size}}',
    video: 'Avec la vidéo · {{size}}',
  },
  groupSummary_one: '{{count}} élément · {{size}}',
  groupSummary_other: '{{count}} éléments · {{size}}',
  empty: {
    title: 'Aucun épisode téléchargé',
    message:
      'Touchez la flèche à côté d’un épisode ou d’une série pour en profiter sans connexion.',
    action: 'Parcourir les cours',
  },
  actions: {
    download: 'Télécharger : {{title}}',
    cancel: 'Annuler le téléchargement : {{title}}',
    retry: 'Réessayer le téléchargement : {{title}}',
    update: 'Mettre à jour : {{title}}',
    remove: 'Supprimer le téléchargement : {{title}}',
    removeAll: 'Tout supprimer',
  },
  removal: {
    title: 'Supprimer ce téléchargement ?',
    message:
      '« {{title}} » ne sera plus disponible hors ligne. Votre progression et vos favoris sont conservés.',
    allTitle: 'Supprimer tous les téléchargements ?',
    allMessage:
      'Ils ne seront plus disponibles hors ligne. Votre progression et vos favoris sont conservés.',
  },
  status: {
    active: 'Téléchargement · {{percent}} %',
    queued: 'En file d’attente',
    waitingForNetwork: 'En attente de connexion',
    waitingForWifi: 'En attente du Wi-Fi',
    outdated: 'Mise à jour disponible',
    failedCount_one: '{{count}} téléchargement a échoué. {{cause}}',
    failedCount_other: '{{count}} téléchargements ont échoué. {{cause}}',
  },
  failures: {
    network: 'La connexion a été coupée avant la fin.',
    notFound: 'Ce fichier n’est plus disponible.',
    server: 'Le service ne répond pas pour le moment.',
    wrongType:
      'Le réseau a renvoyé autre chose que ce fichier. Vérifiez votre connexion.',
    wrongSize: 'Le fichier reçu est incomplet.',
    diskFull: 'Espace insuffisant sur ce téléphone.',
    interrupted: 'Le téléchargement a été interrompu.',
    missingFiles: 'Ce fichier n’est plus sur votre téléphone.',
  },
} as const;
