import type { IllustratedGuideContent } from './types.js';
import { takbir } from './words.js';

export const eidPrayer: IllustratedGuideContent = {
  key: 'eid-prayer',
  topic: 'prayer',
  title: 'La prière de l’Aïd',
  body: 'Elle a lieu le matin de l’Aïd al-Fitr et de l’Aïd al-Adha, un peu après le lever du soleil. Elle est très recommandée ou obligatoire, selon les écoles. Le Prophète y conviait les femmes et les enfants ; une femme qui a ses règles assiste à la fête sans prier.\n\nD’après les hadiths d’al-Bukhārī et de Muslim, et la comparaison des écoles par Ibn Rushd.',
  steps: [
    {
      drawing: 'morning',
      title: 'Le matin de la fête',
      caption:
        'Faites le ghusl et mettez vos beaux vêtements. Pour l’Aïd al-Fitr, mangez quelques dattes et donnez la zakat al-fitr avant la prière. En chemin, répétez le takbīr, par exemple ainsi :',
      words: {
        textAr:
          'اللَّهُ أَكْبَرُ، اللَّهُ أَكْبَرُ، لَا إِلَهَ إِلَّا اللَّهُ، وَاللَّهُ أَكْبَرُ، اللَّهُ أَكْبَرُ، وَلِلَّهِ الْحَمْدُ',
        transliteration:
          'Allāhu akbar, Allāhu akbar, lā ilāha illā llāh, wa llāhu akbar, Allāhu akbar, wa li-llāhi l-ḥamd.',
        textFr:
          'Allah est le plus grand, Allah est le plus grand. Nulle divinité hormis Allah. Allah est le plus grand, Allah est le plus grand, et à Allah la louange.',
      },
    },
    {
      drawing: 'takbirs',
      title: 'Deux unités et leurs takbīrs',
      caption:
        'Il n’y a pas d’appel à la prière. L’imam prie deux unités à voix haute, avec des takbīrs en plus : six puis cinq chez les malikites et les hanbalites, sept puis cinq chez les chaféites, trois puis trois chez les hanafites. Restez debout, ne vous inclinez qu’avec lui, et répétez chaque fois :',
      words: takbir,
    },
    {
      drawing: '../friday-prayer/sermon',
      title: 'Le sermon',
      caption:
        'Contrairement au vendredi, le sermon vient après la prière. Il est recommandé de rester l’écouter. Pour l’Aïd al-Adha, le sacrifice se fait après la prière, jamais avant.',
    },
    {
      drawing: 'greetings',
      title: 'Les vœux',
      caption:
        'Le Prophète rentrait par un autre chemin. Rendez visite à vos proches, et pensez à ceux qui sont seuls. Il est interdit de jeûner ce jour-là. Les Compagnons se disaient :',
      words: {
        textAr: 'تَقَبَّلَ اللَّهُ مِنَّا وَمِنْكَ',
        transliteration: 'Taqabbala llāhu minnā wa mink.',
        textFr: 'Qu’Allah accepte nos œuvres et les tiennes.',
      },
    },
  ],
};
