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
  {
    key: 'religion-is-ease',
    topic: 'belief',
    title: 'La religion est facilité',
    textAr: 'إِنَّ الدِّينَ يُسْرٌ، وَلَنْ يُشَادَّ الدِّينَ أَحَدٌ إِلَّا غَلَبَهُ',
    textFr:
      'La religion est facilité, et nul ne s’y montre excessif sans qu’elle ait raison de lui.',
    source: 'Rapporté par al-Bukhārī',
    body: 'Vouloir tout faire d’un coup mène souvent à tout lâcher. Assurez d’abord les obligations, puis avancez à un rythme que vous pourrez tenir.',
  },
  {
    key: 'ramadan-with-faith',
    topic: 'fasting',
    title: 'Jeûner avec foi',
    textAr: 'مَنْ صَامَ رَمَضَانَ إِيمَانًا وَاحْتِسَابًا غُفِرَ لَهُ مَا تَقَدَّمَ مِنْ ذَنْبِهِ',
    textFr:
      'Celui qui jeûne le Ramadan avec foi, en espérant la récompense, voit ses péchés passés pardonnés.',
    source: 'Rapporté par al-Bukhārī et Muslim',
    body: 'On peut jeûner par habitude, ou parce que tout le monde le fait. Le hadith invite à se redire chaque jour pour qui l’on jeûne.',
  },
  {
    key: 'smile',
    topic: 'charity',
    title: 'Un sourire est une aumône',
    textAr: 'تَبَسُّمُكَ فِي وَجْهِ أَخِيكَ لَكَ صَدَقَةٌ',
    textFr: 'Le sourire que tu adresses à ton frère est une aumône.',
    source: 'Rapporté par at-Tirmidhī',
    body: 'Personne n’est trop pauvre pour donner. Un visage accueillant peut changer la journée de celui que vous croisez.',
  },
  {
    key: 'ablutions-wash-sins',
    topic: 'purification',
    title: 'Les fautes partent avec l’eau',
    textAr: 'مَنْ تَوَضَّأَ فَأَحْسَنَ الْوُضُوءَ خَرَجَتْ خَطَايَاهُ مِنْ جَسَدِهِ حَتَّى تَخْرُجَ مِنْ تَحْتِ أَظْفَارِهِ',
    textFr:
      'Celui qui fait ses ablutions avec soin voit ses fautes quitter son corps, jusqu’à sortir de sous ses ongles.',
    source: 'Rapporté par Muslim',
    body: 'Pensez-y à chaque membre que vous lavez. Ces deux minutes deviennent alors un nouveau départ, plusieurs fois par jour.',
  },
  {
    key: 'affair-of-the-believer',
    topic: 'hardship',
    title: 'Un bien dans chaque état',
    textAr: 'عَجَبًا لِأَمْرِ الْمُؤْمِنِ، إِنَّ أَمْرَهُ كُلَّهُ خَيْرٌ',
    textFr:
      'Que le sort du croyant est étonnant ! Tout ce qui lui arrive est un bien.',
    source: 'Rapporté par Muslim',
    body: 'La suite du hadith l’explique : dans la joie il remercie, et dans la peine il endure. Ce n’est pas l’événement qui fait le bien, mais la réponse qu’on lui donne.',
  },
  {
    key: 'tongue-and-hand',
    topic: 'character',
    title: 'Ne nuire à personne',
    textAr: 'الْمُسْلِمُ مَنْ سَلِمَ الْمُسْلِمُونَ مِنْ لِسَانِهِ وَيَدِهِ',
    textFr:
      'Le musulman est celui dont les musulmans n’ont à craindre ni la langue ni la main.',
    source: 'Rapporté par al-Bukhārī et Muslim',
    body: 'La langue est citée la première, car elle atteint même les absents. Cela vaut aussi pour ce que l’on écrit et ce que l’on fait suivre.',
  },
  {
    key: 'prayer-in-congregation',
    topic: 'prayer',
    title: 'Prier ensemble',
    textAr: 'صَلَاةُ الْجَمَاعَةِ تَفْضُلُ صَلَاةَ الْفَذِّ بِسَبْعٍ وَعِشْرِينَ دَرَجَةً',
    textFr:
      'La prière en groupe dépasse la prière faite seul de vingt-sept degrés.',
    source: 'Rapporté par al-Bukhārī',
    body: 'Deux personnes suffisent à former un groupe. Quand la mosquée est loin, priez avec un proche ou un collègue.',
  },
  {
    key: 'shepherds',
    topic: 'family',
    title: 'Chacun est un berger',
    textAr: 'كُلُّكُمْ رَاعٍ، وَكُلُّكُمْ مَسْئُولٌ عَنْ رَعِيَّتِهِ',
    textFr:
      'Chacun de vous est un berger, et chacun de vous répondra de son troupeau.',
    source: 'Rapporté par al-Bukhārī et Muslim',
    body: 'L’autorité est ici une charge avant d’être un droit. Demandez-vous qui dépend de vous, et ce dont il a besoin en ce moment.',
  },
  {
    key: 'hearts-and-deeds',
    topic: 'belief',
    title: 'Ce qu’Allah regarde',
    textAr: 'إِنَّ اللَّهَ لَا يَنْظُرُ إِلَى صُوَرِكُمْ وَأَمْوَالِكُمْ، وَلَكِنْ يَنْظُرُ إِلَى قُلُوبِكُمْ وَأَعْمَالِكُمْ',
    textFr:
      'Allah ne regarde ni votre apparence ni vos biens, mais Il regarde vos cœurs et vos actes.',
    source: 'Rapporté par Muslim',
    body: 'Nous soignons surtout ce que les autres voient. Accordez un peu de ce soin à ce qu’Allah seul connaît.',
  },
  {
    key: 'suhur',
    topic: 'fasting',
    title: 'Le repas de l’aube',
    textAr: 'تَسَحَّرُوا، فَإِنَّ فِي السَّحُورِ بَرَكَةً',
    textFr: 'Prenez le repas d’avant l’aube, car il contient une bénédiction.',
    source: 'Rapporté par al-Bukhārī et Muslim',
    body: 'Quelques dattes et de l’eau suffisent. Ce repas soutient le corps, et vous trouve éveillé à une heure propice à la demande de pardon.',
  },
  {
    key: 'half-a-date',
    topic: 'charity',
    title: 'Même une demi-datte',
    textAr: 'اتَّقُوا النَّارَ وَلَوْ بِشِقِّ تَمْرَةٍ',
    textFr: 'Préservez-vous du Feu, ne serait-ce qu’en donnant une demi-datte.',
    source: 'Rapporté par al-Bukhārī et Muslim',
    body: 'N’attendez pas d’avoir beaucoup pour donner. Une petite somme, offerte régulièrement, apprend la générosité.',
  },
  {
    key: 'living-and-dead',
    topic: 'remembrance',
    title: 'Un cœur vivant',
    textAr: 'مَثَلُ الَّذِي يَذْكُرُ رَبَّهُ وَالَّذِي لَا يَذْكُرُ مَثَلُ الْحَيِّ وَالْمَيِّتِ',
    textFr:
      'Celui qui évoque son Seigneur et celui qui ne L’évoque pas sont comme le vivant et le mort.',
    source: 'Rapporté par al-Bukhārī',
    body: 'Le cœur a besoin de rappel comme le corps a besoin d’air. Profitez des temps d’attente et des trajets pour le faire respirer.',
  },
  {
    key: 'gentleness',
    topic: 'character',
    title: 'La douceur embellit tout',
    textAr: 'إِنَّ الرِّفْقَ لَا يَكُونُ فِي شَيْءٍ إِلَّا زَانَهُ، وَلَا يُنْزَعُ مِنْ شَيْءٍ إِلَّا شَانَهُ',
    textFr:
      'La douceur embellit tout ce qui la contient, et son absence enlaidit tout.',
    source: 'Rapporté par Muslim',
    body: 'On peut avoir raison et tout gâcher par le ton. Avant de corriger quelqu’un, cherchez la façon dont vous aimeriez l’être.',
  },
  {
    key: 'siwak',
    topic: 'purification',
    title: 'Une bouche propre',
    textAr: 'السِّوَاكُ مَطْهَرَةٌ لِلْفَمِ، مَرْضَاةٌ لِلرَّبِّ',
    textFr: 'Le siwāk purifie la bouche et plaît au Seigneur.',
    source: 'Rapporté par an-Nasāʾī',
    body: 'Se nettoyer les dents est aussi une adoration. C’est un égard pour la parole d’Allah que l’on récite, et pour ceux qui prient à côté de nous.',
  },
  {
    key: 'first-shock',
    topic: 'hardship',
    title: 'Au premier choc',
    textAr: 'إِنَّمَا الصَّبْرُ عِنْدَ الصَّدْمَةِ الْأُولَى',
    textFr: 'C’est au premier choc que se montre l’endurance.',
    source: 'Rapporté par al-Bukhārī',
    body: 'Avec le temps, chacun finit par se résigner. Les mots qui viennent à l’instant du malheur sont ceux que l’on a appris dans les jours calmes.',
  },
  {
    key: 'accepted-hajj',
    topic: 'pilgrimage',
    title: 'Revenir comme un nouveau-né',
    textAr: 'مَنْ حَجَّ لِلَّهِ فَلَمْ يَرْفُثْ وَلَمْ يَفْسُقْ رَجَعَ كَيَوْمِ وَلَدَتْهُ أُمُّهُ',
    textFr:
      'Celui qui fait le hajj pour Allah, sans indécence ni péché, en revient comme au jour où sa mère l’a mis au monde.',
    source: 'Rapporté par al-Bukhārī',
    body: 'La promesse tient à la conduite du pèlerin autant qu’à ses rites. Dans la foule et la fatigue, la patience fait partie du voyage.',
  },
  {
    key: 'neighbour',
    topic: 'family',
    title: 'Le droit du voisin',
    textAr: 'مَا زَالَ جِبْرِيلُ يُوصِينِي بِالْجَارِ حَتَّى ظَنَنْتُ أَنَّهُ سَيُوَرِّثُهُ',
    textFr:
      'Jibrīl m’a tant recommandé le voisin que j’ai cru qu’il en ferait un héritier.',
    source: 'Rapporté par al-Bukhārī et Muslim',
    body: 'Le hadith ne distingue pas entre les voisins. Connaître leur nom, les saluer et ne pas les gêner est un bon début.',
  },
  {
    key: 'two-rakas-of-dawn',
    topic: 'prayer',
    title: 'Les deux unités de l’aube',
    textAr: 'رَكْعَتَا الْفَجْرِ خَيْرٌ مِنَ الدُّنْيَا وَمَا فِيهَا',
    textFr:
      'Les deux unités de l’aube valent mieux que ce monde et ce qu’il contient.',
    source: 'Rapporté par Muslim',
    body: 'Il s’agit des deux courtes unités qui précèdent la prière obligatoire du Fajr. Elles ne prennent que quelques minutes.',
  },
  {
    key: 'fasting-from-lies',
    topic: 'fasting',
    title: 'Le jeûne de la langue',
    textAr:
      'مَنْ لَمْ يَدَعْ قَوْلَ الزُّورِ وَالْعَمَلَ بِهِ فَلَيْسَ لِلَّهِ حَاجَةٌ فِي أَنْ يَدَعَ طَعَامَهُ وَشَرَابَهُ',
    textFr:
      'Si quelqu’un ne renonce pas à mentir et à agir faussement, Allah n’a que faire qu’il renonce à manger et à boire.',
    source: 'Rapporté par al-Bukhārī',
    body: 'La faim est un moyen, non le but. Celui qui sait se priver de ce qui est permis peut apprendre à quitter ce qui ne l’est pas.',
  },
  {
    key: 'learn-the-quran',
    topic: 'remembrance',
    title: 'Apprendre et transmettre',
    textAr: 'خَيْرُكُمْ مَنْ تَعَلَّمَ الْقُرْآنَ وَعَلَّمَهُ',
    textFr:
      'Le meilleur d’entre vous est celui qui apprend le Coran et l’enseigne.',
    source: 'Rapporté par al-Bukhārī',
    body: 'Il n’y a pas d’âge pour commencer. Si vous savez la Fatiha, vous avez déjà quelque chose à transmettre.',
  },
  {
    key: 'the-merciful',
    topic: 'character',
    title: 'Faire miséricorde',
    textAr: 'الرَّاحِمُونَ يَرْحَمُهُمُ الرَّحْمَنُ، ارْحَمُوا مَنْ فِي الْأَرْضِ يَرْحَمْكُمْ مَنْ فِي السَّمَاءِ',
    textFr:
      'Le Tout Miséricordieux fait miséricorde aux miséricordieux. Faites miséricorde à ceux qui sont sur terre, et Celui qui est au ciel vous fera miséricorde.',
    source: 'Rapporté par at-Tirmidhī',
    body: 'La formule n’exclut personne, pas même les animaux. Traitez les autres comme vous espérez être traité par Allah.',
  },
  {
    key: 'helping-a-brother',
    topic: 'charity',
    title: 'Aider, et être aidé',
    textAr: 'وَاللَّهُ فِي عَوْنِ الْعَبْدِ مَا كَانَ الْعَبْدُ فِي عَوْنِ أَخِيهِ',
    textFr: 'Allah aide Son serviteur tant que celui-ci aide son frère.',
    source: 'Rapporté par Muslim',
    body: 'Quand vos propres soucis n’avancent pas, occupez-vous un moment de ceux d’un autre. Ce temps n’est pas perdu.',
  },
  {
    key: 'stranger-or-traveller',
    topic: 'belief',
    title: 'Comme un voyageur',
    textAr: 'كُنْ فِي الدُّنْيَا كَأَنَّكَ غَرِيبٌ أَوْ عَابِرُ سَبِيلٍ',
    textFr: 'Sois en ce monde comme un étranger, ou comme un passant.',
    source: 'Rapporté par al-Bukhārī',
    body: 'Le voyageur profite du chemin sans oublier où il va. Il n’emporte que ce qui lui sera utile à l’arrivée.',
  },
  {
    key: 'two-blessings',
    topic: 'hardship',
    title: 'La santé et le temps libre',
    textAr: 'نِعْمَتَانِ مَغْبُونٌ فِيهِمَا كَثِيرٌ مِنَ النَّاسِ، الصِّحَّةُ وَالْفَرَاغُ',
    textFr:
      'Il est deux bienfaits que beaucoup de gens gaspillent : la santé et le temps libre.',
    source: 'Rapporté par al-Bukhārī',
    body: 'On en mesure le prix quand ils viennent à manquer. Si vous avez les deux aujourd’hui, commencez ce que vous remettez à plus tard.',
  },
  {
    key: 'two-joys',
    topic: 'fasting',
    title: 'Les deux joies du jeûneur',
    textAr: 'لِلصَّائِمِ فَرْحَتَانِ، فَرْحَةٌ عِنْدَ فِطْرِهِ، وَفَرْحَةٌ عِنْدَ لِقَاءِ رَبِّهِ',
    textFr:
      'Le jeûneur a deux joies : l’une quand il rompt son jeûne, l’autre quand il rencontre son Seigneur.',
    source: 'Rapporté par Muslim',
    body: 'La première gorgée d’eau rappelle le prix des choses ordinaires. Elle donne aussi un avant-goût de la joie promise.',
  },
  {
    key: 'thank-people',
    topic: 'character',
    title: 'Savoir remercier',
    textAr: 'لَا يَشْكُرُ اللَّهَ مَنْ لَا يَشْكُرُ النَّاسَ',
    textFr: 'Celui qui ne remercie pas les gens ne remercie pas Allah.',
    source: 'Rapporté par Abū Dāwūd',
    body: 'Les bienfaits d’Allah nous arrivent souvent par la main de quelqu’un. Pensez à une personne que vous n’avez jamais remerciée.',
  },
  {
    key: 'lasting-deeds',
    topic: 'family',
    title: 'Ce qui reste après nous',
    textAr:
      'إِذَا مَاتَ الْإِنْسَانُ انْقَطَعَ عَنْهُ عَمَلُهُ إِلَّا مِنْ ثَلَاثَةٍ، إِلَّا مِنْ صَدَقَةٍ جَارِيَةٍ، أَوْ عِلْمٍ يُنْتَفَعُ بِهِ، أَوْ وَلَدٍ صَالِحٍ يَدْعُو لَهُ',
    textFr:
      'Quand l’homme meurt, ses œuvres s’arrêtent, sauf trois : une aumône qui dure, un savoir dont on profite, ou un enfant vertueux qui invoque pour lui.',
    source: 'Rapporté par Muslim',
    body: 'Ces trois œuvres se préparent de son vivant. Et si vos parents sont partis, votre invocation prolonge les leurs.',
  },
  {
    key: 'follow-bad-with-good',
    topic: 'belief',
    title: 'Où que tu sois',
    textAr:
      'اتَّقِ اللَّهَ حَيْثُمَا كُنْتَ، وَأَتْبِعِ السَّيِّئَةَ الْحَسَنَةَ تَمْحُهَا، وَخَالِقِ النَّاسَ بِخُلُقٍ حَسَنٍ',
    textFr:
      'Crains Allah où que tu sois, fais suivre la mauvaise action d’une bonne qui l’effacera, et conduis-toi bien avec les gens.',
    source: 'Rapporté par at-Tirmidhī',
    body: 'Trois conseils résument une vie : le lien avec Allah, le rapport à ses propres fautes, et la façon de traiter les autres.',
  },
];
