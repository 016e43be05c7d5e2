export const home = {
  openCalendar: 'Ouvre le calendrier',
  invitation: {
    greeting: 'السَّلَامُ عَلَيْكُمْ',
    title: 'Vos horaires de prière, même hors ligne',
    message: 'Votre position ne quitte jamais ce téléphone.',
    action: 'Choisir ma ville',
  },
  shortcuts: {
    Quran: 'Coran',
    Invocations: 'Invocations',
    Qibla: 'Qibla',
    Search: 'Chercher',
  },
  fast: {
    arabicName: 'رمضان',
    suhurToday: 'Fin du suhur',
    suhurTomorrow: 'Fin du suhur · demain',
    suhurInDoubt: 'Fin du suhur · à confirmer',
    iftarLabel: 'Rupture du jeûne · Maghrib',
    iftar: 'Iftar',
    nextPrayer: 'Prochaine prière : {{name}} à {{time}}',
    progress: 'Progression du jeûne',
    captions: {
      suhur: 'Iftar à {{time}}',
      fasting: 'Fin du suhur {{time}}',
      completed: 'Jeûne terminé à {{time}}',
    },
    day: 'Jour {{dayNumber}} sur {{dayCount}}',
  },
  moments: {
    iftar: {
      title: 'L’invocation de l’iftar',
      subtitle: 'À dire en rompant le jeûne',
    },
    nightOfDoubt: {
      title: 'Ce soir, la nuit du doute',
      ramadan: 'Le début du Ramadan sera annoncé',
      eid: 'Le jour de l’Aïd sera annoncé',
    },
    monthAnnounced: {
      ramadan: 'Le Ramadan est annoncé',
      eid: 'L’Aïd al-Fitr est annoncé',
      date: 'Confirmé pour le {{date}}',
    },
    lastTenNights: {
      title: 'Dix dernières nuits : la {{nightNumber}}e',
      subtitle: 'L’invocation de la nuit du Destin',
    },
    eid: {
      title: 'Aïd moubarak !',
      subtitle: 'Qu’Allah accepte de nous et de vous',
    },
    kahf: {
      title: 'Sourate Al-Kahf',
      subtitle: 'La lecture du vendredi',
    },
    morning: 'Les invocations du matin',
    evening: 'Les invocations du soir',
    invocationCount_one: '{{count}} invocation à dire',
    invocationCount_other: '{{count}} invocations à dire',
    invocationProgress: 'Reprendre · {{doneCount}} sur {{totalCount}}',
    arafat: 'Demain, le jour d’Arafat',
    ashura: 'Demain, Achoura',
    recommendedFast: 'Son jeûne est recommandé',
  },
} as const;
