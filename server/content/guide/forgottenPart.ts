import type { IllustratedGuideContent } from './types.js';
import { prostrationPraise } from './words.js';

export const forgottenPart: IllustratedGuideContent = {
  key: 'forgotten-part',
  topic: 'prayer',
  title: 'Un oubli dans la prière',
  body: 'Se tromper arrive à tout le monde, et cela est arrivé au Prophète. La plupart des erreurs se réparent par deux prosternations de l’oubli (sujūd as-sahw), sans recommencer la prière. Voici les cas les plus courants ; le détail varie selon les écoles.\n\nD’après les hadiths d’al-Bukhārī et de Muslim, et la comparaison des écoles par Ibn Rushd.',
  steps: [
    {
      drawing: 'doubt',
      title: 'Vous ne savez plus où vous en êtes',
      caption:
        'Trois unités, ou quatre ? Retenez le nombre dont vous êtes sûr, le plus petit, complétez la prière, puis faites les deux prosternations. Si ce doute vous prend sans cesse, ne l’écoutez pas.',
    },
    {
      drawing: 'tashahhud',
      title: 'Vous avez oublié le premier tashahhud',
      caption:
        'Si vous êtes déjà debout, ne vous rasseyez pas. Continuez, et faites les deux prosternations à la fin.',
    },
    {
      drawing: 'pillar',
      title: 'Vous avez oublié un geste essentiel',
      caption:
        'Une inclinaison ou une prosternation ne se remplace pas. Si vous vous en apercevez aussitôt, revenez-y et reprenez à partir de là. Sinon, pour la plupart des écoles, cette unité ne compte pas : ajoutez-en une. Faites ensuite les deux prosternations.',
    },
    {
      drawing: 'extra',
      title: 'Vous avez ajouté une unité, ou salué trop tôt',
      caption:
        'Si vous vous levez pour une unité de trop, rasseyez-vous dès que vous le remarquez. Si vous avez salué trop tôt et vous en rendez compte tout de suite, complétez ce qui manque. Dans les deux cas, faites les deux prosternations.',
    },
    {
      drawing: 'prostrations',
      title: 'Les deux prosternations',
      caption:
        'Après le dernier tashahhud, prosternez-vous deux fois comme d’habitude, en disant « Allāhu akbar » à chaque mouvement, et terminez par le salut. Les chaféites et, le plus souvent, les hanbalites les font avant le salut final ; les hanafites, après ; les malikites, avant pour un manque et après pour un ajout.',
      words: prostrationPraise,
    },
    {
      drawing: '../friday-prayer/rows',
      title: 'Derrière un imam',
      caption:
        'Suivez l’imam : vos petits oublis ne demandent rien, et s’il fait les deux prosternations, faites-les avec lui. Pour lui signaler une erreur, les hommes disent « subḥāna llāh » ; pour la plupart des écoles, les femmes frappent dans leurs mains.',
    },
  ],
};
