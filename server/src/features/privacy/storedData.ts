export interface StoredData {
  /** The tables that hold this data. A test fails when a table linked to a person is in no entry. */
  tableNames: string[];
  /** The next three fields are HTML. */
  title: string;
  description: string;
  retention: string;
}

export const STORED_DATA: StoredData[] = [
  {
    tableNames: ['devices'],
    title: 'Votre appareil',
    description:
      'Un identifiant tiré au hasard à l’installation, son jeton de notification, le système (iOS ou Android), la date du dernier contact et le numéro de la dernière notification publique reçue. Ils servent à vous envoyer les notifications et à retrouver vos demandes. L’appareil est lié à votre compte tant que vous êtes connecté.',
    retention: 'un an après le dernier contact.',
  },
  {
    tableNames: ['users', 'sessions', 'email_codes', 'staff_invitations'],
    title: 'Votre compte',
    description:
      'Votre adresse e-mail, le nom que vous choisissez, la date d’inscription et vos connexions en cours. De votre mot de passe et des codes envoyés par e-mail, nous ne gardons qu’une empreinte. Pour l’équipe, s’y ajoutent le rôle, le titre, l’invitation et le choix d’être prévenu par e-mail.',
    retention:
      'jusqu’à la suppression du compte. Une connexion expire après un an (7 jours pour l’équipe). L’adresse d’une inscription non confirmée est effacée sous deux heures, ou sous une semaine si l’e-mail n’a pas pu partir.',
  },
  {
    tableNames: ['deleted_accounts', 'withdrawn_partner_requests'],
    title: 'La trace d’une suppression',
    description:
      'D’un compte supprimé ou d’une demande retirée, il ne reste que des identifiants tirés au hasard, sans nom ni adresse. Ils permettent à vos autres téléphones d’effacer leur copie, et empêchent un envoi tardif.',
    retention: 'sans limite pour un compte, 90 jours pour une demande.',
  },
  {
    tableNames: ['member_records', 'sync_counters'],
    title: 'Vos favoris, votre progression et vos quiz',
    description:
      'Avec un compte, ils sont synchronisés entre vos appareils, comme votre programme de lecture du Coran, vos préférences de notification et les réponses que vous avez lues. Un élément retiré laisse sa référence et la date du retrait, pour que vos autres appareils le retirent aussi.',
    retention: 'jusqu’à la suppression du compte.',
  },
  {
    tableNames: ['wills'],
    title: 'Votre testament',
    description:
      'Il est chiffré sur votre téléphone, avec un code de récupération que nous ne recevons jamais. Nous conservons le contenu chiffré, son numéro de version et sa date de modification.',
    retention:
      'jusqu’à sa suppression, dont seule la date reste, ou jusqu’à celle du compte.',
  },
  {
    tableNames: ['questions', 'published_answers'],
    title: 'Vos questions',
    description:
      'Le thème, le texte, les dates, et la réponse ou le motif du refus. Une question n’est publiée qu’avec votre accord, sans votre nom, et vous pouvez revenir sur cet accord.',
    retention:
      'jusqu’à la suppression du compte, même publiée. Le texte d’une question en attente est effacé dès que vous la retirez.',
  },
  {
    tableNames: ['partner_requests'],
    title: 'Vos demandes aux partenaires',
    description:
      'Le nom et le contact que vous indiquez, votre message et son document. La position et les autres métadonnées d’une photo sont retirées. Le partenaire peut télécharger le document pendant 7 jours.',
    retention:
      '90 jours après la clôture de la demande, ou jusqu’à la suppression du compte.',
  },
  {
    tableNames: ['push_messages'],
    title: 'Vos notifications',
    description:
      'Le message qui vous annonce une réponse, pour le remettre à un téléphone resté hors ligne. Il ne contient pas votre question.',
    retention: '4 jours au plus.',
  },
  {
    tableNames: ['counted_openings'],
    title: 'Le nombre de lectures',
    description:
      'Nous comptons les ouvertures de chaque actualité et de chaque épisode, et les téléphones qui ont reçu une notification. Ce sont des totaux&nbsp;: aucun appareil, aucun compte et aucune adresse n’est enregistré avec eux. Un numéro tiré au hasard, qui ne désigne ni vous ni le contenu, évite de compter deux fois la même ouverture.',
    retention: 'celle du contenu pour les totaux, 31 jours pour ce numéro.',
  },
  {
    tableNames: ['rate_limits'],
    title: 'La protection contre les abus',
    description:
      'Des compteurs de tentatives, associés à une empreinte de votre adresse IP, de votre adresse e-mail, de votre compte ou de votre appareil. Les journaux du serveur ne contiennent ni adresse, ni identifiant, ni recherche, ni contenu.',
    retention: '25 heures au plus.',
  },
  {
    tableNames: [],
    title: 'Les rapports d’erreur',
    description:
      'En cas de panne, l’application peut envoyer à Sentry un rapport technique, avec le modèle du téléphone et les versions du système et de l’application. Il ne contient ni votre adresse e-mail ni votre position.',
    retention: '90 jours au plus.',
  },
  {
    tableNames: [],
    title: 'Les sauvegardes',
    description:
      'Une copie du serveur, qui ne sert qu’à le rétablir après une panne. Une donnée effacée y reste jusqu’à l’expiration de la copie.',
    retention: '30 jours au plus.',
  },
];
