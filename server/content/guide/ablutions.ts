import type { IllustratedGuideContent } from './types.js';
import { basmala } from './words.js';

export const ablutions: IllustratedGuideContent = {
  key: 'ablutions',
  topic: 'purification',
  title: 'Les ablutions',
  body: 'Les petites ablutions (wuḍūʾ) précèdent la prière. Faites-les dans l’ordre et sans interruption, avec une eau pure, après avoir retiré ce qui l’empêche d’atteindre la peau. Laver une fois suffit ; trois fois est recommandé.',
  steps: [
    {
      drawing: 'intention',
      title: 'L’intention',
      caption:
        'Formez dans votre cœur l’intention de vous purifier, puis prononcez le nom d’Allah. Un mince filet d’eau suffit.',
      words: basmala,
    },
    {
      drawing: 'hands',
      title: 'Les mains',
      caption:
        'Lavez vos mains jusqu’aux poignets, trois fois, en faisant passer l’eau entre les doigts.',
    },
    {
      drawing: 'mouth',
      title: 'La bouche',
      caption:
        'Prenez de l’eau dans la main droite, rincez-vous la bouche puis recrachez, trois fois.',
    },
    {
      drawing: 'nose',
      title: 'Le nez',
      caption:
        'Aspirez doucement un peu d’eau de la main droite, puis rejetez-la en vous aidant de la main gauche, trois fois.',
    },
    {
      drawing: 'face',
      title: 'Le visage',
      caption:
        'Lavez tout le visage, trois fois : de la racine des cheveux au bas du menton, et d’une oreille à l’autre.',
    },
    {
      drawing: 'arms',
      title: 'Les bras',
      caption:
        'Lavez le bras droit du bout des doigts jusqu’au coude compris, trois fois. Faites de même pour le bras gauche.',
    },
    {
      drawing: 'head',
      title: 'La tête',
      caption:
        'Passez vos mains mouillées sur toute la tête, du front vers la nuque, puis ramenez-les vers le front.',
    },
    {
      drawing: 'ears',
      title: 'Les oreilles',
      caption:
        'Essuyez l’intérieur des oreilles avec les index mouillés, et l’arrière avec les pouces.',
    },
    {
      drawing: 'feet',
      title: 'Les pieds',
      caption:
        'Lavez le pied droit jusqu’à la cheville comprise, trois fois, sans oublier le talon ni l’espace entre les orteils. Faites de même pour le pied gauche.',
    },
    {
      drawing: 'testimony',
      title: 'L’attestation de foi',
      caption:
        'Vos ablutions sont terminées. Il est recommandé de dire alors :',
      words: {
        textAr:
          'أَشْهَدُ أَنْ لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، وَأَشْهَدُ أَنَّ مُحَمَّدًا عَبْدُهُ وَرَسُولُهُ',
        transliteration:
          'Ashhadu an lā ilāha illā llāhu waḥdahu lā sharīka lah, wa ashhadu anna Muḥammadan ʿabduhu wa rasūluh.',
        textFr:
          'J’atteste qu’il n’y a de divinité qu’Allah, seul et sans associé, et j’atteste que Muhammad est Son serviteur et Son messager.',
      },
    },
  ],
};
