export const questions = {
  title: 'Questions',
  tabs: { public: 'Réponses publiées', mine: 'Mes questions' },
  topics: {
    belief: 'Croyance',
    prayer: 'Prière',
    fasting: 'Jeûne',
    family: 'Famille',
    finance: 'Finances',
    other: 'Autre',
  },
  statuses: {
    pending: 'En attente',
    assigned: 'Confiée à un savant',
    answered: 'Réponse reçue',
    rejected: 'Non retenue',
    withdrawn: 'Supprimée',
  },
  answer: {
    title: 'Réponse',
    date: 'Réponse du {{date}}',
    disclaimer:
      'Cette réponse concerne la situation décrite. Si la vôtre est différente, posez votre question.',
    unavailable: {
      title: 'Cette réponse n’est plus publiée',
      action: 'Voir les autres réponses',
    },
  },
  public: {
    search: 'Rechercher une réponse',
    filter: 'Filtrer par thème',
    moreOnline: 'Les autres réponses sont disponibles en ligne.',
    empty: {
      title: 'Aucune réponse publiée pour le moment',
      message: 'Votre question sera peut-être la première.',
    },
    noResults: {
      title: 'Aucune réponse trouvée',
      message:
        'Essayez un autre mot ou un autre thème, ou interrogez un savant.',
      offlineMessage:
        'Sans connexion, la recherche ne porte que sur les dernières réponses.',
    },
  },
  mine: {
    title: 'Ma question',
    openCount_zero: 'Aucune question en cours',
    openCount_one: '{{count}} question en cours sur {{max}}',
    openCount_other: '{{count}} questions en cours sur {{max}}',
    withdrawnText: 'Vous avez supprimé cette question. Son texte est effacé.',
    rejectionTitle: 'Message de la rédaction',
    edit: 'Modifier et renvoyer',
    verseSource: 'Coran {{surah}}:{{verse}}',
    empty: {
      title: 'Posez votre première question',
      message:
        'Un savant vous répond. Votre question reste privée, sauf si vous acceptez sa publication.',
    },
    signedOut: {
      title: 'Interrogez un savant',
      message:
        'Connectez-vous pour poser vos questions et lire les réponses. Le savant ne voit jamais votre nom.',
    },
    missing: {
      title: 'Question introuvable',
      message: 'Elle a été supprimée, ou appartient à un autre compte.',
    },
  },
  progress: {
    sent: {
      title: 'Envoi',
      hint: 'Votre question est enregistrée sur ce téléphone. Elle partira dès que la connexion le permettra.',
    },
    reviewed: {
      title: 'Lecture par la rédaction',
      hint: 'La rédaction choisit le savant qui vous répondra.',
    },
    answered: {
      title: 'Réponse du savant',
      hint: 'Un savant étudie votre question. Sa réponse s’affichera ici.',
    },
  },
  consent: {
    private: {
      title: 'Question privée',
      subtitle: 'Elle ne sera pas publiée.',
    },
    accepted: {
      title: 'Publication acceptée',
      subtitle: 'Elle sera publiée avec sa réponse, sans votre nom.',
    },
    published: {
      title: 'Question publiée',
      subtitle: 'Tout le monde peut la lire, sans votre nom.',
    },
  },
  actions: {
    revoke: {
      label: 'Retirer mon accord',
      title: 'Rendre cette question privée ?',
      message:
        'La question et sa réponse ne figureront pas parmi les réponses publiées. Ce choix est définitif.',
      confirmLabel: 'Rendre privée',
      done: 'Votre question est désormais privée.',
    },
    delete: {
      label: 'Supprimer la question',
      title: 'Supprimer cette question ?',
      message: 'Son texte sera effacé et elle ne recevra pas de réponse.',
      confirmLabel: 'Supprimer',
      done: 'Question supprimée.',
    },
  },
  alerts: {
    rejected: 'Votre question n’a pas été envoyée',
    kept: {
      title: 'Votre question n’a pas pu être supprimée',
      body: 'Elle était déjà prise en charge. Elle reste privée.',
    },
  },
  unread: {
    badge: 'Nouveau',
    count_one: '{{count}} réponse à lire',
    count_other: '{{count}} réponses à lire',
  },
  ask: {
    title: 'Poser une question',
    editTitle: 'Modifier la question',
    topic: 'Thème',
    topicPlaceholder: 'Choisir',
    topicRequired: 'Choisissez un thème.',
    text: 'Votre question',
    placeholder: 'Décrivez votre situation, sans nom ni adresse.',
    lengthHint: '{{length}} / 1 000 caractères',
    minLengthHint: '{{length}} / 1 000 caractères · {{min}} au moins',
    tooShort: 'Écrivez au moins {{min}} caractères.',
    tooLong_one: 'Votre question a {{count}} caractère de trop.',
    tooLong_other: 'Votre question a {{count}} caractères de trop.',
    consent: 'Accepter la publication',
    consentHint:
      'La question et sa réponse seront publiées sans votre nom. Vous pourrez retirer votre accord.',
    anonymity: 'Le savant ne voit ni votre nom ni votre adresse e-mail.',
    offline: 'Hors ligne · votre question partira au retour de la connexion.',
    limit:
      'Vous avez déjà {{max}} questions en cours, le maximum. Vous pourrez en poser une autre dès que l’une d’elles sera traitée ou supprimée.',
    submit: 'Envoyer la question',
    leave: {
      title: 'Abandonner cette question ?',
      message: 'Ce que vous venez d’écrire sera perdu.',
      confirm: 'Abandonner',
      cancel: 'Continuer à écrire',
    },
  },
} as const;
