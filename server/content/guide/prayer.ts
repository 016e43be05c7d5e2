import type { IllustratedGuideContent } from './types.js';
import {
  prophetBlessing,
  prostrationPraise,
  salutation,
  takbir,
} from './words.js';

export const prayer: IllustratedGuideContent = {
  key: 'prayer',
  topic: 'prayer',
  title: 'La prière',
  body: 'Ce guide suit une prière de deux unités (rakʿa), comme celle du Fajr. Le Maghrib en compte trois ; le Dhuhr, l’Asr et l’Isha, quatre. La place des mains, la façon de s’asseoir et certaines formules varient d’une école à l’autre : gardez celles que vous avez apprises.',
  steps: [
    {
      drawing: 'qibla',
      title: 'Face à la qibla',
      caption:
        'L’heure venue, en état d’ablutions et couvert d’un vêtement propre, tenez-vous debout en direction de la Kaaba. Formez dans votre cœur l’intention de cette prière.',
    },
    {
      drawing: 'covering',
      title: 'Ce qui doit être couvert',
      caption:
        'L’homme couvre au moins ce qui va du nombril aux genoux, et de préférence les épaules, ce que les hanbalites exigent. La femme couvre tout son corps et ses cheveux, sauf le visage et les mains ; les hanafites exceptent aussi les pieds. Le vêtement ne doit pas laisser voir la peau.',
    },
    {
      drawing: 'opening',
      title: 'L’entrée en prière',
      caption:
        'Levez les mains à hauteur des épaules ou des oreilles, et dites :',
      words: takbir,
    },
    {
      drawing: 'recitation',
      title: 'La récitation',
      caption:
        'Debout, récitez la Fatiha. La place des mains varie selon les écoles. Tant que vous ne la savez pas, priez quand même : dites à sa place « subḥāna llāh, al-ḥamdu li-llāh, Allāhu akbar », et apprenez-la verset par verset.',
      words: {
        verseReference: '1:1-7',
        transliteration:
          'Bismi llāhi r-raḥmāni r-raḥīm. Al-ḥamdu li-llāhi rabbi l-ʿālamīn. Ar-raḥmāni r-raḥīm. Māliki yawmi d-dīn. Iyyāka naʿbudu wa iyyāka nastaʿīn. Ihdinā ṣ-ṣirāṭa l-mustaqīm. Ṣirāṭa lladhīna anʿamta ʿalayhim, ghayri l-maghḍūbi ʿalayhim wa lā ḍ-ḍāllīn.',
      },
    },
    {
      drawing: 'recitation',
      title: 'Āmīn',
      caption:
        'À la fin de la Fatiha, dites « āmīn », seul comme derrière l’imam. On le dit à voix basse chez les malikites et les hanafites, et à voix haute chez les autres quand la récitation l’est.',
      words: {
        textAr: 'آمِينَ',
        transliteration: 'Āmīn.',
        textFr: 'Exauce-nous.',
      },
    },
    {
      drawing: 'recitation',
      title: 'Une sourate',
      caption:
        'Dans les deux premières unités, ajoutez une courte sourate ou quelques versets. Par exemple, la sourate al-Ikhlāṣ :',
      words: {
        verseReference: '112:1-4',
        transliteration:
          'Qul huwa llāhu aḥad. Allāhu ṣ-ṣamad. Lam yalid wa lam yūlad. Wa lam yakun lahu kufuwan aḥad.',
      },
    },
    {
      drawing: 'bowing',
      title: 'L’inclinaison',
      caption:
        'Dites « Allāhu akbar » et inclinez-vous, le dos droit et les mains sur les genoux. Marquez un temps d’arrêt et dites trois fois :',
      words: {
        textAr: 'سُبْحَانَ رَبِّيَ الْعَظِيمِ',
        transliteration: 'Subḥāna rabbiya l-ʿaẓīm.',
        textFr: 'Gloire à mon Seigneur, l’Immense.',
      },
    },
    {
      drawing: 'rising',
      title: 'Le redressement',
      caption:
        'Relevez-vous jusqu’à vous tenir bien droit. Si vous priez seul, dites la première phrase en vous relevant, et la seconde une fois debout :',
      words: {
        textAr: 'سَمِعَ اللَّهُ لِمَنْ حَمِدَهُ، رَبَّنَا وَلَكَ الْحَمْدُ',
        transliteration: 'Samiʿa llāhu li-man ḥamidah. Rabbanā wa laka l-ḥamd.',
        textFr:
          'Allah entend celui qui Le loue. Notre Seigneur, à Toi la louange.',
      },
    },
    {
      drawing: 'prostration',
      title: 'La prosternation',
      caption:
        'Dites « Allāhu akbar » et prosternez-vous. Le front et le nez, les mains, les genoux et les orteils touchent le sol. Dites trois fois :',
      words: prostrationPraise,
    },
    {
      drawing: 'sitting',
      title: 'L’assise',
      caption:
        'Dites « Allāhu akbar » et asseyez-vous sur le pied gauche couché, le pied droit dressé, les mains sur les cuisses. Les malikites s’assoient sur le sol, le pied gauche glissé sous la jambe droite. Marquez un temps d’arrêt. Vous pouvez dire :',
      words: {
        textAr: 'رَبِّ اغْفِرْ لِي',
        transliteration: 'Rabbi ghfir lī.',
        textFr: 'Seigneur, pardonne-moi.',
      },
    },
    {
      drawing: 'second-prostration',
      title: 'La seconde prosternation',
      caption:
        'Dites « Allāhu akbar » et prosternez-vous de nouveau, ce qui achève l’unité. Dites trois fois :',
      words: prostrationPraise,
    },
    {
      drawing: 'next-unit',
      title: 'L’unité suivante',
      caption:
        'Relevez-vous pour la deuxième unité, et refaites les mêmes gestes, de la récitation à la seconde prosternation. En vous relevant, dites :',
      words: takbir,
    },
    {
      drawing: 'testimony',
      title: 'Le tashahhud',
      caption:
        'Après la deuxième unité, restez assis et récitez le tashahhud, en faisant signe de l’index droit. S’il reste des unités, relevez-vous ensuite ; vous le redirez après la dernière. Dans la dernière assise, plusieurs écoles s’assoient sur le sol plutôt que sur le pied gauche. Voici l’une des formules :',
      words: {
        textAr:
          'التَّحِيَّاتُ لِلَّهِ وَالصَّلَوَاتُ وَالطَّيِّبَاتُ، السَّلَامُ عَلَيْكَ أَيُّهَا النَّبِيُّ وَرَحْمَةُ اللَّهِ وَبَرَكَاتُهُ، السَّلَامُ عَلَيْنَا وَعَلَى عِبَادِ اللَّهِ الصَّالِحِينَ، أَشْهَدُ أَنْ لَا إِلَهَ إِلَّا اللَّهُ وَأَشْهَدُ أَنَّ مُحَمَّدًا عَبْدُهُ وَرَسُولُهُ',
        transliteration:
          'At-taḥiyyātu li-llāhi wa ṣ-ṣalawātu wa ṭ-ṭayyibāt. As-salāmu ʿalayka ayyuhā n-nabiyyu wa raḥmatu llāhi wa barakātuh. As-salāmu ʿalaynā wa ʿalā ʿibādi llāhi ṣ-ṣāliḥīn. Ashhadu an lā ilāha illā llāh, wa ashhadu anna Muḥammadan ʿabduhu wa rasūluh.',
        textFr:
          'Les salutations sont à Allah, ainsi que les prières et les bonnes œuvres. Que la paix soit sur toi, ô Prophète, ainsi que la miséricorde d’Allah et Ses bénédictions. Que la paix soit sur nous et sur les serviteurs vertueux d’Allah. J’atteste qu’il n’y a de divinité qu’Allah, et j’atteste que Muhammad est Son serviteur et Son messager.',
      },
    },
    {
      drawing: 'blessings',
      title: 'La prière sur le Prophète',
      caption: 'Dans la dernière assise, ajoutez après le tashahhud :',
      words: prophetBlessing,
    },
    {
      drawing: 'salutation',
      title: 'Le salut final',
      caption:
        'Tournez la tête vers la droite en saluant : la prière est terminée. La plupart des écoles ajoutent un second salut vers la gauche.',
      words: salutation,
    },
    {
      drawing: 'women',
      title: 'Pour les femmes',
      caption:
        'Les paroles et l’ordre des gestes sont les mêmes. La plupart des juristes recommandent à la femme de rester plus ramassée, les bras près du corps, dans l’inclinaison et la prosternation ; d’autres savants ne font pas de différence. Elle ne prie pas pendant ses règles ni pendant les saignements de l’accouchement, et ne rattrape pas ces prières.',
    },
  ],
};
