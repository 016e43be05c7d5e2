import type { IllustratedGuideContent } from './types.js';

export const ablutionBreakers: IllustratedGuideContent = {
  key: 'ablution-breakers',
  topic: 'purification',
  title: 'Ce qui annule les ablutions',
  body: 'Les ablutions (wuḍūʾ) restent valables tant que rien ne les annule : vous pouvez faire plusieurs prières avec les mêmes. Certaines causes font l’unanimité ; pour les autres, suivez l’école que vous avez apprise.\n\nD’après le Coran (5:6), les hadiths d’al-Bukhārī et de Muslim, et la comparaison des écoles par Ibn Rushd.',
  steps: [
    {
      drawing: 'toilet',
      title: 'Aller aux toilettes',
      caption:
        'L’urine, les selles et les gaz annulent les ablutions dans toutes les écoles, tout comme le liquide qui précède l’éjaculation (madhy). Nettoyez-vous, puis refaites-les avant de prier. Après un rapport sexuel ou une éjaculation, elles ne suffisent pas : il faut le ghusl.',
    },
    {
      drawing: 'sleep',
      title: 'Dormir ou perdre conscience',
      caption:
        'Un sommeil profond, un évanouissement ou une anesthésie générale les annulent. Somnoler un instant, bien assis, ne les annule pas.',
    },
    {
      drawing: 'differences',
      title: 'Ce qui dépend des écoles',
      caption:
        'Toucher son sexe à main nue les annule, sauf chez les hanafites. Le contact de la peau entre un homme et une femme, hors proches parents, les annule chez les chaféites ; chez les malikites et les hanbalites, seulement avec désir. Un saignement qui coule ou un vomissement abondant les annule chez les hanafites, et s’il est important chez les hanbalites. Ceux-ci ajoutent le fait de manger du chameau.',
    },
    {
      drawing: 'doubt',
      title: 'En cas de doute',
      caption:
        'N’interrompez pas votre prière pour une simple impression. Si vous êtes sûr d’avoir fait vos ablutions et doutez de les avoir perdues, elles restent valables pour la plupart des écoles. Les malikites les font refaire, sauf à celui qui doute sans cesse.',
    },
    {
      drawing: 'women',
      title: 'Pour les femmes',
      caption:
        'Les règles et les saignements qui suivent un accouchement suspendent la prière, et demandent un ghusl à leur fin. Un saignement hors des règles n’empêche pas de prier : on refait en général ses ablutions à chaque prière. Pour des pertes ou une incontinence continues, interrogez un savant : des facilités existent.',
    },
  ],
};
