import { DIRECTION_LABELS } from '../../domain/api/rules.generated';

export const partners = {
  title: 'Partenaires',
  subtitle: 'Des services au profit de la communauté',
  empty: {
    title: 'Nos partenaires arrivent',
    message:
      'Vous trouverez ici les associations et les professionnels à qui écrire depuis Oulfa.',
  },
  unavailable: 'Ce partenaire n’est plus disponible',
  contactFuneralPartner: 'Contacter les pompes funèbres',
  detail: {
    title: 'Partenaire',
    call: 'Appeler le {{number}}',
    services: 'Services',
    contact: 'Coordonnées',
    phone: 'Téléphone',
    email: 'E-mail',
    website: 'Site internet',
    request: 'Faire une demande',
  },
  form: {
    title: 'Votre demande',
    name: 'Votre nom',
    nameRequired: 'Indiquez votre nom.',
    tooLong:
      'Ne dépassez pas {{maxLength}} caractères. Vous en avez saisi {{characterCount}}.',
    contact: 'Téléphone ou e-mail',
    contactHint: 'Le partenaire vous répondra par ce moyen.',
    contactInvalid: 'Indiquez un numéro ou un e-mail valide.',
    message: 'Message',
    messageRequired: 'Décrivez votre besoin en quelques mots.',
    placeholders: {
      food_aid: 'Une aide à recevoir ou un don à faire, et votre ville',
      funeral: 'La ville, et ce dont vous avez besoin',
      proxy_pilgrimage: 'Pour qui, et à quelle période',
      design: 'Votre projet, et la date souhaitée',
      translation: 'La nature du document, et la date souhaitée',
    },
    privacy: 'Lue seulement par ce partenaire et l’équipe Oulfa.',
    offline:
      'Hors ligne : votre demande partira dès le retour de la connexion.',
    submit: 'Envoyer la demande',
    leave: {
      title: 'Quitter sans envoyer ?',
      message: 'Ce que vous venez de saisir sera perdu.',
      confirmLabel: 'Quitter',
      cancelLabel: 'Continuer ma demande',
    },
  },
  direction: {
    label: 'Sens de la traduction',
    ...DIRECTION_LABELS,
  },
  attachment: {
    add: 'Ajouter une pièce jointe',
    addForTranslation: 'Ajouter le document à traduire',
    formats: 'PDF, JPG ou PNG, 10 Mo au plus',
    copying: 'Préparation du fichier…',
    pickDocument: 'Choisir un fichier',
    pickPhoto: 'Choisir une photo',
    remove: 'Retirer la pièce jointe',
    photo: 'Photo',
    document: 'Document',
    tooLarge: 'Ce fichier dépasse 10 Mo. Choisissez-en un plus léger.',
    unsupportedType: 'Ce fichier n’est pas un PDF, un JPG ou un PNG.',
    copyFailed:
      'Ce fichier n’a pas pu être ajouté. Vérifiez l’espace libre du téléphone, puis réessayez.',
    continueWithout: 'Continuer sans document',
    unresolved:
      'Rien n’est envoyé : choisissez un autre fichier, ou continuez sans document.',
    missing: 'La pièce jointe est introuvable. Ajoutez-la de nouveau.',
  },
  requests: {
    title: 'Mes demandes',
    openCount_zero: 'Aucune demande en cours',
    openCount_one: '{{count}} demande en cours',
    openCount_other: '{{count}} demandes en cours',
    unsentCount: '{{count}} demandes à envoyer',
    titles: {
      food_aid: 'Votre demande d’aide alimentaire',
      funeral: 'Votre demande aux pompes funèbres',
      proxy_pilgrimage: 'Votre demande d’omra',
      design: 'Votre demande de création',
      translation: 'Votre demande de traduction',
    },
    empty: {
      title: 'Aucune demande',
      message: 'Écrivez à un partenaire, puis suivez votre demande ici.',
      action: 'Voir les partenaires',
    },
  },
  request: {
    title: 'Ma demande',
    unavailable: 'Cette demande n’est plus disponible',
    status: { sent: 'Envoyée', seen: 'Vue', closed: 'Clôturée' },
    explanations: {
      queued:
        'Votre demande est enregistrée. Elle partira dès le retour de la connexion.',
      sending: 'Gardez l’application ouverte jusqu’à la fin de l’envoi.',
      failed:
        'L’envoi n’a pas abouti. Votre demande est conservée, et sera renvoyée automatiquement.',
      rejected: 'Votre texte est conservé.',
      sent: 'Le partenaire vous répondra directement, par le moyen que vous avez indiqué.',
      seen: 'L’équipe Oulfa a lu votre demande. Le partenaire vous répond directement.',
      closed:
        'Cette demande est terminée. Elle est effacée 90 jours après sa clôture.',
    },
    progress: 'Envoi de la pièce jointe',
    percent: '{{percent}} %',
    messageOn: 'Votre message du {{date}}',
    done: 'Terminé',
    edit: 'Modifier la demande',
    discard: {
      action: 'Supprimer la demande',
      title: 'Supprimer cette demande ?',
      message: 'Son texte et sa pièce jointe seront effacés.',
    },
    alerts: {
      rejected: 'Votre demande n’a pas été envoyée',
      alreadyMailed: {
        title: 'Votre demande était déjà partie',
        body: 'Elle est effacée d’Oulfa, mais le partenaire l’avait reçue par e-mail et peut vous répondre.',
      },
    },
  },
} as const;
