import type { IllustratedGuideContent } from './types.js';
import { prophetBlessing, salutation, takbir } from './words.js';

export const funeralPrayer: IllustratedGuideContent = {
  key: 'funeral-prayer',
  topic: 'prayer',
  title: 'La prière funéraire',
  body: 'La prière sur le défunt (ṣalāt al-janāza) dure quelques minutes. Elle se fait debout, en quatre takbīrs, sans inclinaison ni prosternation. C’est un devoir de la communauté, et les femmes y prennent part de la même façon que les hommes.\n\nD’après les hadiths d’al-Bukhārī et de Muslim, et la comparaison des écoles par Ibn Rushd.',
  steps: [
    {
      drawing: 'rows',
      title: 'Se mettre en rangs',
      caption:
        'En état d’ablutions, alignez-vous derrière l’imam, face à la qibla. Le cercueil est posé devant lui. Formez l’intention de prier pour ce défunt. Tout se dit à voix basse, sauf les takbīrs et le salut de l’imam.',
    },
    {
      drawing: 'first-takbir',
      title: 'Le premier takbīr',
      caption:
        'Levez les mains et dites le takbīr. Les chaféites et les hanbalites récitent ensuite la Fatiha ; les malikites et les hanafites louent Allah.',
      words: takbir,
    },
    {
      drawing: 'second-takbir',
      title: 'Le deuxième takbīr',
      caption:
        'Dites « Allāhu akbar », sans vous incliner, puis priez sur le Prophète comme à la fin de toute prière :',
      words: prophetBlessing,
    },
    {
      drawing: 'third-takbir',
      title: 'Le troisième takbīr',
      caption:
        'Dites « Allāhu akbar », puis invoquez sincèrement pour le défunt, dans vos mots si besoin. Les malikites le font après chaque takbīr. L’invocation entière est dans les invocations du deuil. Pour un homme, elle commence ainsi :',
      words: {
        textAr: 'اللَّهُمَّ اغْفِرْ لَهُ وَارْحَمْهُ، وَعَافِهِ وَاعْفُ عَنْهُ',
        transliteration:
          'Allāhumma ghfir lahu wa rḥamh, wa ʿāfihi wa ʿfu ʿanh.',
        textFr:
          'Ô Allah, pardonne-lui et fais-lui miséricorde, préserve-le et efface ses fautes.',
      },
    },
    {
      drawing: 'third-takbir',
      title: 'Pour une femme',
      caption:
        'Après le troisième takbīr, l’invocation se dit au féminin. Pour un jeune enfant, on demande plutôt à Allah d’en faire une récompense pour ses parents.',
      words: {
        textAr: 'اللَّهُمَّ اغْفِرْ لَهَا وَارْحَمْهَا، وَعَافِهَا وَاعْفُ عَنْهَا',
        transliteration:
          'Allāhumma ghfir lahā wa rḥamhā, wa ʿāfihā wa ʿfu ʿanhā.',
        textFr:
          'Ô Allah, pardonne-lui et fais-lui miséricorde, préserve-la et efface ses fautes.',
      },
    },
    {
      drawing: 'fourth-takbir',
      title: 'Le quatrième takbīr et le salut',
      caption:
        'Dites « Allāhu akbar », marquez une courte pause, puis saluez à droite en restant debout. Les hanafites et les chaféites saluent aussi à gauche.',
      words: salutation,
    },
  ],
};
