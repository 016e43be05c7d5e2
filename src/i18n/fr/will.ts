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
    form: 'Recopiez-le entièrement à la main, datez-le et signez-le, ou portez-le à un notaire.',
    reservedShare:
      'La loi réserve une part de la succession à certains héritiers, dont les enfants : c’est la réserve héréditaire. En France, avec trois enfants ou plus, seul un quart peut être légué.',
  },
  sections: {
    testator: 'Identité, lieu et date',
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
  testator: { name: 'Vos prénoms et nom', place: 'Lieu', date: 'Date' },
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
    hint: 'Deux témoins différents, avec leur nom et la date, permettent de verrouiller le testament.',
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
    witnessNameMissing: 'Indiquez le nom de ce témoin.',
    witnessDateMissing: 'Indiquez la date de ce témoignage.',
    witnessRepeated: 'Les deux témoins doivent être des personnes différentes.',
    empty: 'Rédigez au moins une rubrique avant d’enregistrer.',
    invalid: 'Rien n’est enregistré : corrigez les champs signalés.',
    exportFailed: 'Le PDF n’a pas pu être créé. Réessayez.',
  },
  saved: { draft: 'Brouillon enregistré', locked: 'Testament verrouillé' },
  savedAndSent: 'Enregistré {{time}} · sauvegardé dans votre compte',
  savedUnsent: 'Enregistré {{time}} · en attente d’envoi',
  offline:
    'Hors ligne. Votre testament est enregistré sur ce téléphone et sera sauvegardé au retour de la connexion.',
  restored: 'Nous avons retrouvé des modifications non enregistrées.',
  menu: 'Autres actions',
  export: 'Exporter en PDF',
  lock: {
    action: 'Verrouiller',
    title: 'Verrouiller le testament ?',
    message:
      'Il passe en lecture seule. Vous pourrez le déverrouiller pour le modifier.',
    notice:
      'En lecture seule. Pour lui donner une valeur légale, recopiez-le à la main ou portez-le à un notaire.',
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
    done: 'Testament supprimé',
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
  },
  codeEntry: {
    title: 'Saisissez votre code',
    message:
      'Votre testament est chiffré. Ouvrez-le avec le code noté lors du premier enregistrement.',
    otherVersionMessage:
      'Votre compte contient un autre testament, protégé par un autre code. Saisissez-le pour comparer les deux : aucun n’est effacé.',
    hint: 'Il figure aussi dans le menu du testament, sur le téléphone où il a été écrit.',
    action: 'Ouvrir le testament',
    lost: 'J’ai perdu mon code',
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
      'Dès que vous l’enregistrerez, il remplacera définitivement l’ancien, avec un nouveau code.',
  },
  replace: {
    action: 'Garder la version de ce téléphone',
    title: 'Remplacer l’autre version ?',
    message:
      'Elle sera effacée de votre compte sans avoir été lue. C’est définitif.',
  },
  conflict: {
    title: 'Deux versions existent',
    message:
      'Votre testament a changé sur un autre appareil. Les deux versions sont gardées jusqu’à votre choix.',
    notice: 'Une autre version de votre testament attend votre choix.',
    compare: 'Comparer',
    later: 'Plus tard',
    postpone: 'Décider plus tard',
    label: 'Version affichée',
    local: 'Ce téléphone',
    server: 'Autre appareil',
    differs: 'Différent',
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
      deletion: 'La version qui reste sera effacée définitivement.',
      local:
        'La version de ce téléphone remplacera définitivement celle de votre compte.',
      server:
        'La version de l’autre appareil remplacera définitivement celle de ce téléphone.',
    },
    confirm: 'Confirmer',
  },
  pdf: {
    fileName: 'Testament.pdf',
    title: 'Testament',
    draft: 'Brouillon',
    total: 'Total, en part de la succession',
    closing: 'Date et signatures',
    testator: 'Auteur du testament',
    witness: 'Témoin {{number}}',
    place: 'Fait à',
    date: 'le',
    signedOn: 'Le',
  },
} as const;
