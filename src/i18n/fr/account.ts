export const account = {
  title: 'Mon compte',
  fields: {
    name: 'Votre nom',
    email: 'Adresse e-mail',
    password: 'Mot de passe',
    currentPassword: 'Mot de passe actuel',
    newPassword: 'Nouveau mot de passe',
    newPasswordHint: '{{count}} caractères au moins.',
    showPassword: 'Afficher le mot de passe',
    hidePassword: 'Masquer le mot de passe',
    code: 'Code à 6 chiffres',
  },
  errors: {
    nameRequired: 'Indiquez votre nom.',
    emailRequired: 'Indiquez votre adresse e-mail.',
    emailInvalid: 'Cette adresse e-mail est incorrecte.',
    passwordRequired: 'Indiquez votre mot de passe.',
    passwordTooShort: 'Il faut au moins {{count}} caractères.',
    codeIncomplete: 'Le code compte 6 chiffres.',
  },
  card: {
    title: 'Rejoignez Oulfa',
    message: 'Posez vos questions et retrouvez vos favoris partout.',
    open: 'Mon compte : {{name}}',
  },
  signIn: {
    action: 'Se connecter',
    title: 'Heureux de vous revoir',
    message: 'Retrouvez vos favoris et vos questions.',
    forgotPassword: 'Mot de passe oublié ?',
    noAccount: 'Pas encore de compte ?',
    done: 'Bienvenue, {{name}}.',
  },
  signUp: {
    action: 'Créer un compte',
    title: 'Rejoignez Oulfa',
    message:
      'Vos favoris et votre progression vous suivront sur tous vos appareils.',
    submit: 'Recevoir mon code',
    hasAccount: 'Déjà un compte ?',
  },
  code: {
    title: 'Vérifiez vos e-mails',
    message: 'Saisissez le code, valable 10 minutes, que nous avons envoyé à',
    submit: 'Confirmer mon adresse',
    notReceived: 'Rien reçu ? Regardez dans les courriers indésirables.',
    resend: 'Renvoyer le code',
    resendIn: 'Renvoyer le code dans {{seconds}} s',
    resent: 'Un nouveau code est en route.',
  },
  reset: {
    title: 'Mot de passe oublié',
    message:
      'Indiquez votre adresse : vous recevrez un code pour choisir un nouveau mot de passe.',
    submit: 'Recevoir un code',
    confirmTitle: 'Nouveau mot de passe',
    confirmMessage:
      'Si cette adresse a un compte, nous lui avons envoyé un code valable 10 minutes.',
    confirmSubmit: 'Changer le mot de passe',
  },
  expired: {
    title: 'Reconnectez-vous',
    message:
      'Votre session a pris fin. Vos données et vos envois en attente restent sur ce téléphone.',
    action: 'Se reconnecter',
    later: 'Plus tard',
  },
  missing: {
    title: 'Recréez votre compte',
    message:
      'Une panne du serveur a effacé votre compte. Créez-le de nouveau avec la même adresse : ce téléphone lui rendra votre testament, vos favoris et vos questions.',
    action: 'Recréer mon compte',
  },
  memberSince: 'Membre depuis {{date}}',
  roles: { editor: 'Rédaction', scholar: 'Savant' },
  sync: {
    upToDate: 'Vos données sont sauvegardées',
    upToDateHint: 'Favoris, progression, quiz et notifications',
    pending: 'Sauvegarde en attente',
    pendingHint: 'Vos derniers changements partiront dès que possible.',
  },
  name: {
    title: 'Modifier mon nom',
    hint: 'Il n’apparaît jamais avec vos questions.',
    done: 'Votre nom est modifié.',
  },
  password: {
    title: 'Changer le mot de passe',
    notice: 'Vos autres appareils devront se reconnecter.',
    done: 'Votre mot de passe est modifié.',
  },
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter ?',
    message:
      'Vos données quittent ce téléphone. Vous les retrouverez en vous reconnectant.',
    unsentTitle: 'Des données n’ont pas été envoyées',
    unsentMessage:
      'Certains changements ou envois en attente n’existent que sur ce téléphone. Ils seront perdus si vous vous déconnectez maintenant, sauf un testament, qui y reste chiffré.',
    unsentConfirm: 'Se déconnecter quand même',
    done: 'Déconnexion effectuée.',
  },
  deletion: {
    action: 'Supprimer mon compte',
    title: 'Suppression',
    message:
      'Cette action est définitive. Votre compte sera effacé, avec tout ce qui suit.',
    will: 'Votre testament',
    questions: 'Vos questions, même publiées',
    records: 'Vos favoris, cours suivis et quiz',
    requests: 'Vos demandes et leurs documents',
    passwordHint: 'Confirmez avec votre mot de passe.',
    submit: 'Supprimer définitivement',
    staffNote: 'Un compte de l’équipe se désactive depuis l’espace de gestion.',
    unconfirmed:
      'Le serveur n’a pas répondu, et la suppression n’est pas confirmée. Réessayez : si elle a eu lieu, ce téléphone effacera vos données.',
    done: 'Votre compte est supprimé.',
  },
} as const;
