export const will = {
  title: 'Mon testament',
  subtitle: {
    none: 'Privé et chiffré',
    draft: 'Brouillon · chiffré',
    locked: 'Verrouillé · chiffré',
  },
  signedOut: {
    title: 'Un testament rien qu’à vous',
    message:
      'Connectez-vous pour rédiger vos dernières volontés. Elles sont chiffrées : personne d’autre ne peut les lire, pas même nous.',
  },
  introduction: {
    title: 'Écrivez vos volontés',
    message:
      'Votre foi, vos dettes, vos legs et vos souhaits d’inhumation, à votre rythme. Tout est chiffré : vous seul pouvez le lire.',
    action: 'Rédiger mon testament',
    unchecked:
      'Votre compte n’a pas pu être consulté. Si vous avez déjà un testament, il apparaîtra au retour de la connexion, sans rien effacer.',
  },
  loadFailed:
    'Le stockage sécurisé de ce téléphone ne répond pas. Votre testament est intact.',
  legal: {
    title: 'Un testament imprimé n’a pas de valeur légale',
    form: 'Recopiez le texte du PDF entièrement à la main, datez-le et signez-le, sans l’écriture d’aucun témoin, ou portez-le à un notaire.',
    remainder:
      'Ce que vous ne léguez pas est partagé selon le droit civil, et non selon les parts du droit musulman. Un notaire peut vous conseiller.',
    reservedShare:
      'La loi réserve une part de la succession à certains héritiers, dont les enfants : c’est la réserve héréditaire. En France, avec trois enfants ou plus, seul un quart peut être légué.',
  },
  sections: {
    testator: 'Identité et lieu',
    faithDeclaration: 'Déclaration de foi',
    debts: 'Dettes',
    bequests: 'Legs',
    burialWishes: 'Souhaits pour l’inhumation',
    witnesses: 'Témoins',
  },
  progress: {
    testator: 'Complet',
    faithDeclaration: 'Rédigée',
    debts: 'Rédigées',
    burialWishes: 'Rédigés',
    incomplete: 'À compléter',
    empty: 'À rédiger',
    invalid: 'À corriger',
    noBequest: 'Aucun',
    witnesses: '{{completeCount}} sur {{expectedCount}}',
  },
  notWritten: 'Non renseigné.',
  testator: { name: 'Vos prénoms et nom', place: 'Lieu' },
  datePlaceholder: 'JJ/MM/AAAA',
  today: 'Aujourd’hui',
  texts: {
    faithDeclaration: {
      label: 'Votre déclaration',
      hint: 'Votre attestation de foi et vos recommandations à vos proches.',
    },
    debts: {
      label: 'Vos dettes et créances',
      hint: 'À qui, combien, et où sont les justificatifs. Pensez aux objets confiés et à la zakat due.',
    },
    burialWishes: {
      label: 'Vos souhaits',
      hint: 'Toilette, prière, lieu d’inhumation, personne à prévenir.',
    },
  },
  template: {
    action: 'Partir d’une formule',
    text: 'J’atteste qu’il n’y a de divinité qu’Allah, l’Unique, sans associé, et que Muhammad est Son serviteur et Son messager.\nJe recommande à mes proches de craindre Allah, de rester unis et de faire preuve de patience.',
  },
  bequests: {
    beneficiary: 'Bénéficiaire',
    share: 'Part',
    beneficiaryLabel: 'Bénéficiaire du legs {{number}}',
    shareLabel: 'Part du legs {{number}}',
    add: 'Ajouter un legs',
    remove: 'Retirer le legs {{number}}',
    total: '{{total}} (maximum {{maximum}})',
    gauge: 'Part léguée, sur le tiers permis',
    none: 'Aucun legs.',
    hint: 'En islam, les legs vont jusqu’au tiers de la succession, et un héritier n’en reçoit qu’avec l’accord des autres.',
  },
  witnesses: {
    name: 'Nom du témoin {{number}}',
    date: 'Date du témoignage {{number}}',
    hint: 'Deux témoins autres que vous, avec leur nom et la date, permettent de verrouiller le testament.',
  },
  errors: {
    totalAboveThird:
      'Les legs ne peuvent pas dépasser un tiers de la succession.',
    beneficiaryMissing: 'Indiquez à qui revient ce legs.',
    shareMissing: 'Indiquez la part de ce legs, en pourcentage.',
    shareNotPositive: 'La part doit être supérieure à zéro.',
    shareTooPrecise: 'La part peut avoir deux décimales au plus.',
    shareNotNumeric: 'Écrivez la part en chiffres, par exemple 12,5.',
    nameTooLong: '{{maxLength}} caractères au plus.',
    textTooLong: 'Ce texte dépasse {{maxLength}} caractères. Raccourcissez-le.',
    dateInvalid: 'Écrivez une date qui existe, par exemple 25/03/2026.',
    dateTooEarly: 'Vérifiez l’année de cette date.',
    dateInFuture: 'Cette date ne peut pas être dans le futur.',
    testatorNameMissing: 'Indiquez vos prénoms et votre nom.',
    witnessIsTestator:
      'Vous ne pouvez pas être votre propre témoin. Pour un homonyme, ajoutez un second prénom.',
    exportOutdated:
      'Votre testament a changé sur un autre appareil. Relisez-le avant de l’exporter.',
    witnessNameMissing: 'Indiquez le nom de ce témoin.',
    witnessDateMissing: 'Indiquez la date de ce témoignage.',
    witnessRepeated: 'Les deux témoins doivent être des personnes différentes.',
    empty: 'Rédigez au moins une rubrique avant d’enregistrer.',
    invalid: 'Rien n’est enregistré : corrigez les champs signalés.',
    exportFailed: 'Le PDF n’a pas pu être créé. Réessayez.',
  },
  saved: { draft: 'Brouillon enregistré', locked: 'Testament verrouillé' },
  backupStatus: {
    backedUp: 'Enregistré {{time}} · sauvegardé dans votre compte',
    unsent: 'Enregistré {{time}} · en attente d’envoi',
    inConflict: 'Enregistré {{time}} · sur ce téléphone seulement',
  },
  offline:
    'Hors ligne. Votre testament est enregistré sur ce téléphone et sera sauvegardé au retour de la connexion.',
  restored: 'Nous avons retrouvé des modifications non enregistrées.',
  menu: 'Autres actions',
  export: 'Exporter en PDF',
  lock: {
    action: 'Verrouiller',
    title: 'Verrouiller le testament ?',
    message:
      'Il est daté d’aujourd’hui et passe en lecture seule. Vous pourrez le déverrouiller pour le modifier.',
    notice:
      'En lecture seule. Pour lui donner une valeur légale, recopiez à la main le texte du PDF, ou portez-le à un notaire.',
  },
  unlock: {
    action: 'Déverrouiller',
    title: 'Déverrouiller le testament ?',
    message:
      'Il redevient un brouillon. Si vous le modifiez, prévenez vos témoins et refaites votre copie manuscrite.',
  },
  remove: {
    action: 'Supprimer le testament',
    title: 'Supprimer le testament ?',
    message:
      'Il sera effacé de votre compte et de tous vos appareils. C’est définitif.',
    confirm: 'Supprimer définitivement',
    conflictMessage:
      'La version de ce téléphone et l’autre version de votre compte seront effacées toutes les deux. C’est définitif.',
    done: 'Testament supprimé',
    unsent:
      'Le testament est supprimé de ce téléphone. Il reste dans votre compte jusqu’à l’envoi de cette suppression.',
  },
  leave: {
    title: 'Quitter sans enregistrer ?',
    message: 'Vos dernières modifications seront perdues.',
    confirm: 'Quitter sans enregistrer',
    cancel: 'Continuer à écrire',
  },
  code: {
    label: 'Code de récupération',
    show: 'Voir le code de récupération',
    title: 'Notez votre code',
    message:
      'Il ouvre votre testament sur un autre téléphone, ou après une réinstallation.',
    warning:
      'Nous ne le connaissons pas et ne pourrons pas le retrouver. Gardez-le en lieu sûr, hors de ce téléphone.',
    share: 'En garder une copie',
    shareTitle: 'Code de récupération du testament Oulfa',
    confirm: 'J’ai noté mon code',
    pending:
      'Confirmez que vous avez noté votre code de récupération : sans lui, votre testament serait perdu avec ce téléphone.',
    pendingAction: 'Confirmer mon code',
    check: {
      title: 'Vérifions votre note',
      message:
        'Recopiez, depuis votre note, le groupe {{number}} de votre code.',
      label: 'Groupe {{number}}',
      action: 'Confirmer',
      back: 'Revoir le code',
      wrong:
        'Ce n’est pas le groupe {{number}}. Revoyez le code et corrigez votre note.',
      done: 'Code confirmé',
    },
  },
  codeEntry: {
    title: 'Saisissez votre code',
    message:
      'Votre testament est chiffré. Ouvrez-le avec le code noté lors du premier enregistrement.',
    otherVersionMessage:
      'Votre compte contient un autre testament, protégé par un autre code. Saisissez ce code pour l’ouvrir : rien ne sera effacé sans votre choix.',
    hint: 'Il figure aussi dans le menu du testament, sur le téléphone où il a été écrit.',
    action: 'Ouvrir le testament',
    lost: 'J’ai perdu mon code',
    notice:
      'Votre compte garde un testament protégé par un autre code. Il s’ouvrira si vous retrouvez ce code.',
    noticeAction: 'Saisir le code',
    codeLength: 'Le code compte {{length}} lettres et chiffres.',
    codeWrong:
      'Ce code n’ouvre pas ce testament. Vérifiez-le : rien n’a été modifié.',
  },
  damaged: {
    title: 'Testament illisible',
    message:
      'Le code est le bon, mais la sauvegarde est altérée, ou demande une mise à jour de l’application. Rien n’a été effacé.',
    otherVersionMessage:
      'La sauvegarde de votre compte est altérée, ou demande une mise à jour de l’application. La version de ce téléphone est intacte.',
  },
  restart: {
    action: 'Recommencer',
    title: 'Recommencer un testament ?',
    message:
      'Il aura un nouveau code. L’ancien reste dans votre compte tant que vous n’avez pas confirmé son remplacement.',
  },
  erase: {
    action: 'Effacer et recommencer',
    title: 'Effacer ce testament ?',
    message:
      'Il n’a pas été sauvegardé dans votre compte, et sera effacé sans avoir été lu. C’est définitif.',
  },
  replace: {
    action: 'Remplacer l’autre version',
    title: 'Remplacer l’autre version ?',
    message:
      'Elle sera effacée de votre compte sans avoir été lue. C’est définitif.',
  },
  conflict: {
    title: 'Deux versions existent',
    deletionMessage: {
      local:
        'Votre testament a été modifié sur un autre appareil avant votre suppression. Rien n’est effacé jusqu’à votre choix.',
      server:
        'Le testament de votre compte a été supprimé, mais ce téléphone en a une autre version. Rien n’est effacé jusqu’à votre choix.',
    },
    notice: 'Une autre version de votre testament attend votre choix.',
    compare: 'Comparer',
    later: 'Plus tard',
    postpone: 'Décider plus tard',
    label: 'Version affichée',
    local: 'Ce téléphone',
    server: 'Autre appareil',
    sectionsMessage_one:
      'Cette rubrique a changé sur deux appareils. Choisissez le texte à garder : vos autres modifications sont réunies.',
    sectionsMessage_other:
      'Ces rubriques ont changé sur deux appareils. Choisissez les textes à garder : vos autres modifications sont réunies.',
    lockedMessage:
      'Une version est verrouillée. Si vous gardez un autre texte que le sien, le testament redevient un brouillon.',
    keepSections: 'Garder mon choix',
    savedAt: {
      draft: 'Brouillon du {{date}} à {{time}}',
      locked: 'Verrouillé le {{date}} à {{time}}',
    },
    deleted: {
      local: 'Vous l’avez supprimé sur ce téléphone.',
      server: 'Il a été supprimé sur un autre appareil.',
    },
    keep: 'Garder cette version',
    keepDeletion: 'Garder la suppression',
    confirmTitle: 'Confirmer votre choix ?',
    confirmMessage: {
      sections:
        'Les textes que vous n’avez pas choisis seront effacés définitivement.',
      deletion: 'La version qui reste sera effacée définitivement.',
      will: 'La suppression sera annulée, et cette version gardée sur tous vos appareils.',
    },
    confirm: 'Confirmer',
  },
  burial: {
    advice:
      'Un testament est souvent lu après l’enterrement. Transmettez dès maintenant vos souhaits d’inhumation à vos proches.',
    share: 'Envoyer ces souhaits seuls',
    shareTitle: 'Mes souhaits pour l’inhumation',
  },
  pdf: {
    fileName: 'Testament.pdf',
    title: 'Testament',
    draft: 'Brouillon : ce texte n’est pas définitif',
    blanks: {
      name: 'vos prénoms et nom',
      birthDate: 'date de naissance',
      birthPlace: 'lieu de naissance',
      address: 'votre adresse',
      place: 'lieu',
      date: 'jour, mois et année où vous écrivez',
      signature: 'votre signature',
    },
    guide: {
      title: 'Avant de recopier votre testament',
      subtitle: 'Partie 1 sur 3 · À lire, sans la recopier',
      form: 'Même signé, ce document ne suffit pas. En France, un testament olographe n’est valable que s’il est écrit en entier, daté et signé de votre main (Code civil, article 970). Ailleurs, faites vérifier la forme par un notaire.',
      stepsTitle: 'Comment faire',
      steps: {
        copy: 'Sur une feuille blanche, recopiez à la main tout le texte de la partie 2, sans ordinateur ni collage.',
        complete:
          'Remplacez chaque passage entre crochets. Désignez chaque bénéficiaire par son nom complet et son adresse : un legs va à une personne ou à un organisme précis.',
        revoke:
          'Si ce texte remplace un autre testament, ajoutez « Je révoque mes testaments antérieurs ». Sinon, les anciens legs qu’il ne contredit pas restent valables (article 1036).',
        sign: 'Numérotez les pages, datez du jour où vous écrivez, puis signez à la fin.',
        alone:
          'Personne d’autre n’écrit ni ne signe sur ces feuilles, pas même vos témoins : ils signent la partie 3, qui reste à part.',
        keep: 'Dites à un proche où se trouve l’original, ou confiez-le à un notaire, qui peut l’inscrire au fichier des testaments.',
      },
      estateTitle: 'Le reste de votre succession',
    },
    copy: {
      title: 'Texte à recopier à la main',
      subtitle: 'Partie 2 sur 3 · Recopiez seulement le texte bordé d’un trait',
      opening: 'Ceci est mon testament.',
      name: 'Je soussigné(e)',
      identity:
        'né(e) le {{birthDate}} à {{birthPlace}}, demeurant {{address}}, exprime ici mes dernières volontés.',
      debts: 'Voici mes dettes et mes créances :',
      bequest: 'Je lègue {{share}} de ma succession à',
      burialWishes: 'Voici mes volontés pour mes funérailles :',
      place: 'Écrit en entier, daté et signé de ma main, à',
      date: 'le',
    },
    witnesses: {
      title: 'Attestation des témoins',
      subtitle:
        'Partie 3 sur 3 · À faire signer et à garder à part, sans la recopier',
      statement:
        'Nous attestons avoir pris connaissance des dernières volontés de',
      lockedOn: 'Texte arrêté le {{date}}.',
      value:
        'Cette attestation répond à la recommandation islamique de prendre deux témoins. Elle ne fait pas partie du testament manuscrit, et ne le remplace pas.',
      witness: 'Témoin {{number}}',
      date: 'Le',
      signature: 'Signature',
    },
  },
} as const;
