import type { IllustratedGuideContent } from './types.js';

export const fridayPrayer: IllustratedGuideContent = {
  key: 'friday-prayer',
  topic: 'prayer',
  title: 'La prière du vendredi',
  body: 'Le vendredi, une prière en commun (jumuʿa) remplace le Dhuhr. Elle est obligatoire pour les hommes adultes qui ne sont ni malades ni en voyage. Les femmes peuvent y assister, et elle remplace alors leur Dhuhr ; sinon, elles le prient comme les autres jours.\n\nD’après le Coran (62:9) et les hadiths d’al-Bukhārī, de Muslim et d’Abū Dāwūd.',
  steps: [
    {
      drawing: 'mosque',
      title: 'Se préparer',
      caption:
        'Il est recommandé de faire le ghusl, de mettre des vêtements propres et, pour les hommes, de se parfumer. Vérifiez l’heure auprès de votre mosquée, et venez tôt. Priez deux unités en arrivant, puis asseyez-vous sans enjamber personne.',
    },
    {
      drawing: 'sermon',
      title: 'Écouter le sermon',
      caption:
        'L’imam prononce deux sermons (khuṭba), séparés par une courte pause. Écoutez en silence, sans toucher à votre téléphone. On ne parle pas, même pour faire taire quelqu’un.',
    },
    {
      drawing: 'rows',
      title: 'Deux unités derrière l’imam',
      caption:
        'Alignez-vous, et suivez les gestes de l’imam sans le devancer. Il récite à voix haute. Les femmes forment leurs rangs derrière ceux des hommes, ou dans leur salle.',
    },
    {
      drawing: 'late',
      title: 'Si vous êtes en retard',
      caption:
        'Si vous rejoignez l’imam avant qu’il se relève de la seconde inclinaison, ajoutez une unité après son salut. Plus tard, complétez en un Dhuhr de quatre unités ; les hanafites n’en font que deux. Si la prière est finie, priez le Dhuhr.',
    },
  ],
};
