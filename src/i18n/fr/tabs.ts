export const tabs = {
  HomeTab: 'Accueil',
  InformationTab: 'Informations',
  ReligionTab: 'Religion',
  PartnersTab: 'Partenaires',
  MoreTab: 'Plus',
} as const;
