import type { IllustratedGuideContent } from './types.js';

export const zakatAlFitr: IllustratedGuideContent = {
  key: 'zakat-al-fitr',
  topic: 'charity',
  title: 'La zakat al-fitr',
  body: 'Cette aumône obligatoire clôt le Ramadan. Elle purifie le jeûne de ses imperfections, et permet aux pauvres de fêter l’Aïd. Elle est distincte de la zakat sur les biens.\n\nD’après les hadiths d’al-Bukhārī, de Muslim et d’Abū Dāwūd, et la comparaison des écoles par Ibn Rushd.',
  steps: [
    {
      drawing: 'household',
      title: 'Pour qui la donner',
      caption:
        'Elle est due pour chaque musulman, homme ou femme, adulte ou enfant, même s’il n’a pas jeûné. On la donne pour soi et pour ceux que l’on a à sa charge, dès que l’on possède plus que le nécessaire du jour. Les hanafites ne l’imposent qu’à partir d’un seuil de richesse, et laissent à l’épouse le soin de la sienne.',
    },
    {
      drawing: 'measure',
      title: 'Combien',
      caption:
        'Par personne, un ṣāʿ d’un aliment de base, comme le riz, la semoule ou les dattes : quatre fois le contenu des deux mains, soit environ 2,5 à 3 kg. Les hanafites et de nombreux savants actuels permettent d’en donner la valeur en argent. Votre mosquée annonce le montant chaque année.',
    },
    {
      drawing: 'deadline',
      title: 'Quand',
      caption:
        'Donnez-la avant la prière de l’Aïd. Vous pouvez l’avancer d’un ou deux jours, et davantage chez les hanafites et les chaféites. Si vous avez laissé passer l’heure, elle reste due : donnez-la au plus vite.',
    },
    {
      drawing: 'recipients',
      title: 'À qui',
      caption:
        'Aux musulmans dans le besoin, d’abord près de chez vous, et non à ceux dont vous avez la charge. Vous pouvez la confier à une mosquée ou à une association, assez tôt pour qu’elle arrive à temps.',
    },
  ],
};
