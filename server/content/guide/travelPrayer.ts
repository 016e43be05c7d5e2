import type { IllustratedGuideContent } from './types.js';

export const travelPrayer: IllustratedGuideContent = {
  key: 'travel-prayer',
  topic: 'prayer',
  title: 'La prière en voyage',
  body: 'Le voyageur raccourcit certaines prières (qaṣr) et, pour la plupart des écoles, peut les regrouper (jamʿ). Ces facilités valent pour les hommes comme pour les femmes, même si le trajet est confortable.\n\nD’après le Coran (4:101), les hadiths d’al-Bukhārī et de Muslim, et la comparaison des écoles par Ibn Rushd.',
  steps: [
    {
      drawing: 'distance',
      title: 'Quand est-on voyageur ?',
      caption:
        'Dès que vous avez quitté votre ville pour un trajet d’environ 80 km ou plus. Sur place, vous le restez pour un séjour de moins de quatre jours environ, ou de moins de quinze jours chez les hanafites.',
    },
    {
      drawing: 'shorten',
      title: 'Raccourcir',
      caption:
        'Le Dhuhr, l’Asr et l’Isha passent de quatre unités à deux. Le Fajr et le Maghrib ne changent pas. Derrière un imam qui n’est pas en voyage, priez la prière entière avec lui.',
    },
    {
      drawing: 'combine',
      title: 'Regrouper',
      caption:
        'Pendant le trajet, vous pouvez prier le Dhuhr avec l’Asr, et le Maghrib avec l’Isha, à l’heure de l’une ou de l’autre, dans l’ordre. Le Fajr ne se regroupe jamais. Les hanafites ne le permettent qu’au hajj : ils prient la première à la fin de son temps, et la seconde au début du sien.',
    },
    {
      drawing: 'on-board',
      title: 'En train ou en avion',
      caption:
        'Priez avant le départ ou à l’arrivée si l’heure le permet. Sinon, priez à bord : debout et vers la qibla si c’est possible, assis dans le cas contraire, en vous penchant davantage pour la prosternation que pour l’inclinaison. Plusieurs écoles demandent alors de refaire cette prière.',
    },
  ],
};
