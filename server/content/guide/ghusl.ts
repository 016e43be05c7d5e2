import type { IllustratedGuideContent } from './types.js';
import { basmala } from './words.js';

export const ghusl: IllustratedGuideContent = {
  key: 'ghusl',
  topic: 'purification',
  title: 'Les grandes ablutions (ghusl)',
  body: 'Le ghusl, ou bain rituel, est le lavage de tout le corps. Une douche convient. L’essentiel est d’en avoir l’intention et que l’eau atteigne toute la peau et les cheveux, bouche et nez compris. Retirez ce qui fait barrage à l’eau, comme le vernis à ongles.\n\nD’après le Coran (5:6) et la description de ʿĀʾisha, rapportée par al-Bukhārī et Muslim.',
  steps: [
    {
      drawing: 'shower',
      title: 'Quand le faire',
      caption:
        'Il est obligatoire avant de prier après un rapport sexuel, après une éjaculation ou un orgasme avec émission, même en rêve, et à la fin des règles ou des saignements de l’accouchement. On le fait aussi en entrant dans l’islam, et il est recommandé le vendredi et les jours d’Aïd.',
    },
    {
      drawing: '../ablutions/intention',
      title: 'L’intention',
      caption:
        'Formez dans votre cœur l’intention de vous purifier de la grande impureté (janāba). Avant d’entrer dans la salle d’eau, dites :',
      words: basmala,
    },
    {
      drawing: '../ablutions/hands',
      title: 'Les mains et les parties intimes',
      caption:
        'Lavez vos mains, puis vos parties intimes avec la main gauche, et toute trace d’impureté sur le corps. Relavez ensuite cette main.',
    },
    {
      drawing: '../ablutions/mouth',
      title: 'Les ablutions',
      caption:
        'Faites les ablutions comme pour la prière. N’oubliez pas la bouche et le nez, obligatoires ici pour les hanafites et les hanbalites. Vous pouvez garder les pieds pour la fin.',
    },
    {
      drawing: 'head',
      title: 'La tête',
      caption:
        'Passez vos doigts mouillés à la racine des cheveux, puis versez trois fois de l’eau sur la tête. Une femme n’a pas à défaire ses tresses si l’eau atteint les racines ; les hanbalites le demandent après les règles.',
    },
    {
      drawing: 'body',
      title: 'Tout le corps',
      caption:
        'Versez l’eau sur le côté droit, puis sur le gauche, en passant la main sur la peau, ce que les malikites exigent. Pensez aux oreilles, aux aisselles, au nombril et aux plis.',
    },
    {
      drawing: '../ablutions/feet',
      title: 'Les pieds',
      caption:
        'Terminez par les pieds si vous ne les avez pas lavés. Vous pouvez prier sans refaire vos ablutions, si rien ne les a annulées pendant le bain.',
    },
  ],
};
