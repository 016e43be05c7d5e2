import type { HadithReminderContent } from './types.js';

export const hadithReminders: HadithReminderContent[] = [
  {
    key: 'intentions',
    topic: 'belief',
    title: 'Tout commence par l’intention',
    textAr: 'إِنَّمَا الْأَعْمَالُ بِالنِّيَّاتِ، وَإِنَّمَا لِكُلِّ امْرِئٍ مَا نَوَى',
    textFr:
      'Les actes ne valent que par les intentions, et chacun n’aura que ce qu’il a eu l’intention de faire.',
    source: 'Rapporté par al-Bukhārī et Muslim',
    body: 'Un même geste peut être une habitude ou une adoration. Avant d’agir, prenez un instant pour vous demander pour qui vous le faites.',
  },
  {
    key: 'love-for-your-brother',
    topic: 'character',
    title: 'Aimer pour son frère',
    textAr: 'لَا يُؤْمِنُ أَحَدُكُمْ حَتَّى يُحِبَّ لِأَخِيهِ مَا يُحِبُّ لِنَفْسِهِ',
    textFr:
      'Aucun de vous n’est vraiment croyant tant qu’il n’aime pas pour son frère ce qu’il aime pour lui-même.',
    source: 'Rapporté par al-Bukhārī et Muslim',
    body: 'La foi se mesure aussi à ce que l’on ressent devant la réussite d’un autre. Invoquer en sa faveur est le meilleur remède à l’envie.',
  },
  {
    key: 'purity',
    topic: 'purification',
    title: 'La moitié de la foi',
    textAr: 'الطُّهُورُ شَطْرُ الْإِيمَانِ',
    textFr: 'La purification est la moitié de la foi.',
    source: 'Rapporté par Muslim',
    body: 'Les ablutions ne sont pas une formalité avant la prière. Faites avec soin, elles sont déjà une adoration, et préparent le cœur autant que le corps.',
  },
  {
    key: 'speak-good',
    topic: 'character',
    title: 'Dire du bien ou se taire',
    textAr: 'مَنْ كَانَ يُؤْمِنُ بِاللَّهِ وَالْيَوْمِ الْآخِرِ فَلْيَقُلْ خَيْرًا أَوْ لِيَصْمُتْ',
    textFr:
      'Que celui qui croit en Allah et au Jour dernier dise du bien ou se taise.',
    source: 'Rapporté par al-Bukhārī et Muslim',
    body: 'La règle vaut pour ce que l’on dit, ce que l’on écrit et ce que l’on transfère. Est-ce vrai, est-ce utile, est-ce le moment ?',
  },
  {
    key: 'best-to-family',
    topic: 'family',
    title: 'Le meilleur envers les siens',
    textAr: 'خَيْرُكُمْ خَيْرُكُمْ لِأَهْلِهِ، وَأَنَا خَيْرُكُمْ لِأَهْلِي',
    textFr:
      'Le meilleur d’entre vous est le meilleur envers sa famille, et je suis le meilleur d’entre vous envers la mienne.',
    source: 'Rapporté par at-Tirmidhī',
    body: 'Le caractère se révèle à la maison, là où personne ne regarde. Nos proches ont droit à la douceur que nous réservons parfois aux inconnus.',
  },
  {
    key: 'constant-deeds',
    topic: 'remembrance',
    title: 'Peu, mais chaque jour',
    textAr: 'أَحَبُّ الْأَعْمَالِ إِلَى اللَّهِ أَدْوَمُهَا وَإِنْ قَلَّ',
    textFr:
      'Les actes qu’Allah aime le plus sont les plus constants, même s’ils sont modestes.',
    source: 'Rapporté par al-Bukhārī et Muslim',
    body: 'Une page de Coran par jour mène plus loin qu’un grand élan sans lendemain. Choisissez une habitude assez petite pour la tenir les jours de fatigue.',
  },
  {
    key: 'umrah-to-umrah',
    topic: 'pilgrimage',
    title: 'D’une omra à l’autre',
    textAr:
      'الْعُمْرَةُ إِلَى الْعُمْرَةِ كَفَّارَةٌ لِمَا بَيْنَهُمَا، وَالْحَجُّ الْمَبْرُورُ لَيْسَ لَهُ جَزَاءٌ إِلَّا الْجَنَّةُ',
    textFr:
      'Une omra efface les fautes commises depuis la précédente, et le pèlerinage accompli avec piété n’a d’autre récompense que le Paradis.',
    source: 'Rapporté par al-Bukhārī et Muslim',
    body: 'Le voyage se prépare avant la valise : régler ses dettes, se réconcilier, apprendre les rites. Son fruit se voit au retour, dans la conduite.',
  },
  {
    key: 'charity-does-not-decrease',
    topic: 'charity',
    title: 'L’aumône n’appauvrit pas',
    textAr: 'مَا نَقَصَتْ صَدَقَةٌ مِنْ مَالٍ',
    textFr: 'Jamais une aumône n’a diminué un bien.',
    source: 'Rapporté par Muslim',
    body: 'Le compte baisse, mais la bénédiction de ce qui reste grandit, et ce qui est donné est conservé auprès d’Allah.',
  },
  {
    key: 'closest-in-prostration',
    topic: 'prayer',
    title: 'Au plus près, prosterné',
    textAr: 'أَقْرَبُ مَا يَكُونُ الْعَبْدُ مِنْ رَبِّهِ وَهُوَ سَاجِدٌ، فَأَكْثِرُوا الدُّعَاءَ',
    textFr:
      'C’est prosterné que le serviteur est le plus proche de son Seigneur : multipliez-y donc les invocations.',
    source: 'Rapporté par Muslim',
    body: 'La position la plus humble est aussi la plus élevée. Ne vous relevez pas trop vite.',
  },
  {
    key: 'true-strength',
    topic: 'hardship',
    title: 'La vraie force',
    textAr: 'لَيْسَ الشَّدِيدُ بِالصُّرَعَةِ، إِنَّمَا الشَّدِيدُ الَّذِي يَمْلِكُ نَفْسَهُ عِنْدَ الْغَضَبِ',
    textFr:
      'Le fort n’est pas celui qui terrasse les autres. Le fort est celui qui se maîtrise dans la colère.',
    source: 'Rapporté par al-Bukhārī et Muslim',
    body: 'Quand la colère monte, taisez-vous, asseyez-vous, et remettez la réponse à plus tard. On regrette rarement d’avoir attendu.',
  },
  {
    key: 'ties-of-kinship',
    topic: 'family',
    title: 'Garder les liens de parenté',
    textAr: 'مَنْ أَحَبَّ أَنْ يُبْسَطَ لَهُ فِي رِزْقِهِ، وَيُنْسَأَ لَهُ فِي أَثَرِهِ، فَلْيَصِلْ رَحِمَهُ',
    textFr:
      'Que celui qui souhaite voir sa subsistance élargie et sa vie prolongée entretienne ses liens de parenté.',
    source: 'Rapporté par al-Bukhārī et Muslim',
    body: 'Un appel, une visite ou un service suffit à renouer. Pensez au parent dont vous n’avez pas pris de nouvelles depuis le plus longtemps.',
  },
  {
    key: 'two-words',
    topic: 'remembrance',
    title: 'Deux paroles légères',
    textAr:
      'كَلِمَتَانِ خَفِيفَتَانِ عَلَى اللِّسَانِ، ثَقِيلَتَانِ فِي الْمِيزَانِ، حَبِيبَتَانِ إِلَى الرَّحْمَنِ: سُبْحَانَ اللَّهِ وَبِحَمْدِهِ، سُبْحَانَ اللَّهِ الْعَظِيمِ',
    textFr:
      'Deux paroles sont légères sur la langue, lourdes dans la balance et aimées du Tout Miséricordieux : gloire et louange à Allah, gloire à Allah l’Immense.',
    source: 'Rapporté par al-Bukhārī et Muslim',
    body: 'Elles se disent en quelques secondes : *subḥāna llāhi wa bi-ḥamdih, subḥāna llāhi l-ʿaẓīm*. Un trajet ou une file d’attente en devient un moment d’adoration.',
  },
];
