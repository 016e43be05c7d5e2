import type { IllustratedGuideContent } from './types.js';
import { basmala, takbir } from './words.js';

export const umrah: IllustratedGuideContent = {
  key: 'umrah',
  topic: 'pilgrimage',
  title: 'L’omra',
  body: 'Le petit pèlerinage tient en quatre actes : la sacralisation (iḥrām), les tours autour de la Kaaba (ṭawāf), le parcours entre Safa et Marwa (saʿy) et la coupe des cheveux. Pour un cas particulier, comme une maladie, les menstrues ou un oubli, interrogez un savant.',
  steps: [
    {
      drawing: 'garments',
      title: 'Se préparer',
      caption:
        'Il est recommandé de se laver entièrement. L’homme revêt deux étoffes non ajustées et des sandales, tête nue. La femme garde une tenue couvrante ordinaire, sans voile posé sur le visage.',
    },
    {
      drawing: 'miqat',
      title: 'Entrer en sacralisation',
      caption:
        'Formez l’intention de l’omra au plus tard à la limite fixée (mīqāt), y compris en avion. Dès lors, renoncez au parfum, à la coupe des cheveux et des ongles, à la chasse et aux rapports conjugaux. Pour toutes les écoles sauf la hanafite, on ne conclut pas de mariage, et la femme ne porte pas de gants.',
      words: {
        textAr: 'لَبَّيْكَ اللَّهُمَّ عُمْرَةً',
        transliteration: 'Labbayka llāhumma ʿumrah.',
        textFr: 'Me voici, ô Allah, pour une omra.',
      },
    },
    {
      drawing: 'talbiya',
      title: 'La talbiya',
      caption: 'Sur la route de La Mecque, répétez souvent :',
      words: {
        textAr:
          'لَبَّيْكَ اللَّهُمَّ لَبَّيْكَ، لَبَّيْكَ لَا شَرِيكَ لَكَ لَبَّيْكَ، إِنَّ الْحَمْدَ وَالنِّعْمَةَ لَكَ وَالْمُلْكَ، لَا شَرِيكَ لَكَ',
        transliteration:
          'Labbayka llāhumma labbayk, labbayka lā sharīka laka labbayk. Inna l-ḥamda wa n-niʿmata laka wa l-mulk, lā sharīka lak.',
        textFr:
          'Me voici, ô Allah, me voici. Me voici, Tu n’as pas d’associé, me voici. La louange, le bienfait et la royauté T’appartiennent. Tu n’as pas d’associé.',
      },
    },
    {
      drawing: 'black-stone',
      title: 'La Pierre noire',
      caption:
        'En état d’ablutions, placez-vous à hauteur de la Pierre noire. Ne bousculez personne pour l’atteindre : un signe de la main suffit. Dites :',
      words: takbir,
    },
    {
      drawing: 'circuits',
      title: 'Les sept tours',
      caption:
        'Faites sept tours, la Kaaba à votre gauche, en passant à l’extérieur du muret en demi-cercle (le Ḥijr). Chaque tour commence et finit à la Pierre noire. Invoquez librement.',
    },
    {
      drawing: 'station',
      title: 'Deux unités de prière',
      caption:
        'Priez deux unités derrière la station d’Ibrāhīm (Abraham) ou, s’il y a foule, ailleurs dans la mosquée.',
    },
    {
      drawing: 'zamzam',
      title: 'L’eau de Zamzam',
      caption:
        'Il est recommandé de boire de l’eau de Zamzam, et de demander à Allah ce que vous souhaitez.',
      words: basmala,
    },
    {
      drawing: 'walk',
      title: 'Entre Safa et Marwa',
      caption:
        'Faites sept trajets : l’aller compte pour un, le retour pour un autre. Vous partez de Safa et finissez à Marwa. Les hommes pressent le pas entre les repères verts. Sur chaque colline, dites :',
      words: {
        textAr:
          'لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ',
        transliteration:
          'Lā ilāha illā llāhu waḥdahu lā sharīka lah, lahu l-mulku wa lahu l-ḥamd, wa huwa ʿalā kulli shayʾin qadīr.',
        textFr:
          'Nulle divinité hormis Allah, seul et sans associé. À Lui la royauté, à Lui la louange, et Il a pouvoir sur toute chose.',
      },
    },
    {
      drawing: 'hair',
      title: 'Couper les cheveux',
      caption:
        'L’homme se rase la tête ou raccourcit tous ses cheveux. La femme raccourcit les siens de la longueur d’une phalange. L’omra est accomplie, et les interdits sont levés.',
    },
  ],
};
