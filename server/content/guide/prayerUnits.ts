import type { IllustratedGuideContent } from './types.js';

export const prayerUnits: IllustratedGuideContent = {
  key: 'prayer-units',
  topic: 'prayer',
  title: 'Les unités de chaque prière',
  body: 'Une unité (rakʿa) comprend la récitation debout, une inclinaison et deux prosternations. Les cinq prières obligatoires en comptent dix-sept en tout. Sur les dessins, une unité dorée se récite à voix haute, une unité verte à voix basse.\n\nLe nombre des unités fait l’unanimité des écoles.',
  steps: [
    {
      drawing: 'overview',
      title: 'Les cinq prières',
      caption:
        'Le Fajr compte deux unités, le Maghrib trois, et le Dhuhr, l’Asr et l’Isha quatre. On lit la Fatiha dans chaque unité, et une sourate en plus dans les deux premières. Une prière oubliée ou manquée en dormant se rattrape dès que l’on y pense.',
    },
    {
      drawing: 'fajr',
      title: 'Le Fajr',
      caption:
        'Deux unités à voix haute, entre l’aube et le lever du soleil. Asseyez-vous après la seconde pour le tashahhud, puis saluez. Les malikites et les chaféites ajoutent une invocation, le qunūt, dans la seconde unité.',
    },
    {
      drawing: 'dhuhr-asr',
      title: 'Le Dhuhr et l’Asr',
      caption:
        'Quatre unités à voix basse pour chacune. Asseyez-vous après la deuxième pour le tashahhud, relevez-vous, puis asseyez-vous après la quatrième et saluez.',
    },
    {
      drawing: 'maghrib',
      title: 'Le Maghrib',
      caption:
        'Trois unités, après le coucher du soleil : deux à voix haute, un tashahhud, puis une troisième à voix basse, le dernier tashahhud et le salut.',
    },
    {
      drawing: 'isha',
      title: 'L’Isha',
      caption:
        'Quatre unités, la nuit tombée : deux à voix haute, un tashahhud, puis deux à voix basse, le dernier tashahhud et le salut.',
    },
    {
      drawing: 'voice',
      title: 'À voix haute, à voix basse',
      caption:
        'Cela ne concerne que la Fatiha et la sourate. À voix basse, remuez tout de même la langue et les lèvres. Derrière un imam qui récite à voix haute, écoutez ; les chaféites lisent aussi la Fatiha. Une femme récite de façon à s’entendre ; plusieurs écoles lui permettent d’élever la voix loin des hommes étrangers à sa famille.',
    },
    {
      drawing: 'voluntary',
      title: 'Les prières en plus',
      caption:
        'Quand les cinq prières sont acquises, ajoutez les plus recommandées : deux unités avant le Fajr, deux ou quatre avant le Dhuhr, deux après le Dhuhr, le Maghrib et l’Isha. La nuit se clôt par le witr, en nombre impair, que les hanafites tiennent pour nécessaire.',
    },
  ],
};
