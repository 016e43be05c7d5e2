import type { IllustratedGuideContent } from './types.js';

export const fasting: IllustratedGuideContent = {
  key: 'fasting',
  topic: 'fasting',
  title: 'Le jeûne du Ramadan',
  body: 'Le jeûne (ṣawm) est obligatoire pendant le mois de Ramadan pour tout musulman pubère qui en est capable. Il ne doit pas mettre la santé en danger : en cas de maladie, de traitement ou de grossesse, demandez l’avis d’un médecin.\n\nD’après le Coran (2:183-187), les hadiths d’al-Bukhārī et de Muslim, et la comparaison des écoles par Ibn Rushd.',
  steps: [
    {
      drawing: 'day',
      title: 'De l’aube au coucher du soleil',
      caption:
        'Le jeûne commence à l’heure du Fajr, et non au lever du soleil. Il finit à l’heure du Maghrib. Formez-en l’intention dans votre cœur, chaque nuit ; pour les malikites, une seule intention suffit pour le mois, tant que le jeûne n’est pas interrompu.',
    },
    {
      drawing: 'suhur',
      title: 'Le repas de l’aube (suḥūr)',
      caption:
        'Il est recommandé de manger et de boire à la fin de la nuit, même peu. Arrêtez-vous au Fajr. Si vous vous réveillez en état de grande impureté, votre jeûne est valable : faites le ghusl pour prier.',
    },
    {
      drawing: 'breakers',
      title: 'Ce qui rompt le jeûne',
      caption:
        'Manger, boire, fumer, avaler un médicament, se faire vomir, avoir un rapport sexuel ou provoquer une éjaculation. Le jour est alors à rattraper. Un rapport volontaire demande en plus une lourde expiation, que les malikites et les hanafites étendent au fait de manger ou de boire sans excuse.',
    },
    {
      drawing: 'allowed',
      title: 'Ce qui ne le rompt pas',
      caption:
        'Se doucher, se rincer la bouche ou se brosser les dents sans rien avaler, avaler sa salive, vomir malgré soi, faire un rêve érotique. Si vous mangez ou buvez par oubli, arrêtez-vous et continuez le jeûne ; seuls les malikites font rattraper ce jour. Pour un inhalateur, des gouttes ou une injection, les avis diffèrent : interrogez un savant.',
    },
    {
      drawing: 'iftar',
      title: 'La rupture (ifṭār)',
      caption:
        'Rompez le jeûne dès le Maghrib, sans tarder, avec des dattes ou de l’eau si vous en avez. Puis dites :',
      words: {
        textAr: 'ذَهَبَ الظَّمَأُ، وَابْتَلَّتِ الْعُرُوقُ، وَثَبَتَ الْأَجْرُ إِنْ شَاءَ اللَّهُ',
        transliteration:
          'Dhahaba ẓ-ẓamaʾ, wa btallati l-ʿurūq, wa thabata l-ajru in shāʾa llāh.',
        textFr:
          'La soif est partie, les veines sont irriguées et la récompense est acquise, si Allah le veut.',
      },
    },
    {
      drawing: 'excused',
      title: 'Qui en est dispensé',
      caption:
        'Le malade et le voyageur peuvent ne pas jeûner, et rattrapent ces jours plus tard. La personne âgée ou le malade chronique qui ne pourra pas les rattraper nourrit un pauvre pour chaque jour (fidya), ce que les malikites recommandent sans l’imposer. Les enfants n’y sont pas tenus.',
    },
    {
      drawing: 'women',
      title: 'Pour les femmes',
      caption:
        'Pendant les règles et les saignements de l’accouchement, on ne jeûne pas, et leur arrivée rompt le jeûne du jour. Ces jours se rattrapent, mais pas les prières. Une femme enceinte ou qui allaite ne jeûne pas si elle craint pour elle ou pour l’enfant. Elle rattrape ensuite, et plusieurs écoles ajoutent une fidya quand elle n’a craint que pour l’enfant.',
    },
    {
      drawing: 'make-up',
      title: 'Rattraper',
      caption:
        'Notez les jours manqués, et jeûnez-les avant le Ramadan suivant, à la suite ou séparément. On ne jeûne pas les deux jours d’Aïd, ni les trois jours qui suivent l’Aïd al-Adha.',
    },
  ],
};
