export const home = {
  openCalendar: 'Ouvre le calendrier',
  invitation: {
    greeting: 'السَّلَامُ عَلَيْكُمْ',
    title: 'Vos horaires de prière, même hors ligne',
    message: 'Votre position ne quitte jamais ce téléphone.',
    action: 'Choisir ma ville',
  },
} as const;
