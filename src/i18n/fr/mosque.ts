export const mosque = {
  title: 'Comme ma mosquée',
  open: 'Recopier ses heures et sa prière du vendredi',
  offer: {
    title: 'Votre mosquée affiche d’autres heures ?',
    message: 'Recopiez-les une fois : Oulfa les suivra toute l’année.',
    dismiss: 'Ne plus proposer',
  },
  intro:
    'Recopiez les heures d’appel affichées aujourd’hui à votre mosquée. Oulfa suivra son calendrier toute l’année.',
  optional: 'Facultatif',
  empty: {
    title: 'Cinq horaires suffisent',
    message:
      'Prenez l’heure de l’adhan, et non celle de l’iqama. Pour 6 h 48, tapez 648.',
  },
  recognized: 'Calendrier reconnu',
  customRules: 'Fajr : {{fajr}} · Isha : {{isha}}',
  corrections: 'Écarts en minutes : {{corrections}}',
  checkDates: 'Vérifiez une autre date',
  checkHint:
    'Si votre mosquée change de règle en cours d’année, recopiez de nouveau ses heures.',
  save: 'Utiliser ces horaires',
  saved: 'Oulfa suit désormais votre mosquée.',
  fridaySaved: 'Prière du vendredi mise à jour.',
  errors: {
    missing: '{{name}} : indiquez son heure.',
    malformed:
      '{{name}} : cette heure est illisible. Écrivez par exemple 6h48 ou 648.',
    late: '{{name}} semble en retard de {{duration}}. Est-ce l’heure de l’iqama, ou une faute de frappe ?',
    early:
      '{{name}} semble en avance de {{duration}}. Est-ce une faute de frappe ?',
    noMatch:
      'Ces heures ne correspondent pas à ce lieu aujourd’hui. Vérifiez la ville, le jour et l’heure d’été, et écrivez-les de 0 h à 23 h 59.',
    friday: 'Indiquez une heure entre 11 h et 16 h 30, par exemple 13h30.',
  },
  leave: {
    title: 'Abandonner ces heures ?',
    message: 'Vos horaires de prière ne changeront pas.',
    confirm: 'Abandonner',
    cancel: 'Continuer',
  },
} as const;
