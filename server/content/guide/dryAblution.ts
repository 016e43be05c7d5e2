import type { IllustratedGuideContent } from './types.js';
import { basmala } from './words.js';

export const dryAblution: IllustratedGuideContent = {
  key: 'dry-ablution',
  topic: 'purification',
  title: 'Les ablutions sèches',
  body: 'Les ablutions sèches (tayammum) remplacent l’eau quand elle manque, ou quand son usage nuirait à la santé (Coran 5:6). Ce qui annule les ablutions annule aussi le tayammum, qui prend fin dès que l’on peut de nouveau utiliser de l’eau.\n\nChez les hanafites, il peut se faire à l’avance et servir à plusieurs prières. Les autres écoles demandent que l’heure de la prière soit entrée, et les malikites et les chaféites le renouvellent pour chaque prière obligatoire. Le refaire à chaque prière, son heure venue, est donc valable pour toutes.',
  steps: [
    {
      drawing: 'intention',
      title: 'L’intention',
      caption:
        'L’heure de la prière venue, si vous ne trouvez pas d’eau ou ne pouvez pas l’utiliser, cherchez de la terre propre et sèche. Formez l’intention de vous purifier pour la prière, et dites :',
      words: basmala,
    },
    {
      drawing: 'earth',
      title: 'Toucher la terre',
      caption:
        'Posez les deux paumes à plat sur la terre, d’une frappe légère.',
    },
    {
      drawing: 'dust',
      title: 'Ôter le surplus',
      caption:
        'Secouez les mains ou soufflez doucement dessus : il ne s’agit pas de se couvrir de poussière.',
    },
    {
      drawing: 'face',
      title: 'Le visage',
      caption: 'Passez les deux paumes sur tout le visage, une fois.',
    },
    {
      drawing: 'right-hand',
      title: 'La main droite',
      caption:
        'Essuyez la main droite avec la paume gauche. Plusieurs écoles demandent de toucher de nouveau la terre et d’aller jusqu’au coude : cette façon de faire est valable pour toutes.',
    },
    {
      drawing: 'left-hand',
      title: 'La main gauche',
      caption:
        'Essuyez de la même façon la main gauche avec la paume droite. Vous pouvez maintenant prier. Pour la prière obligatoire suivante, recommencez : seuls les hanafites gardent le même tayammum d’une heure de prière à l’autre.',
    },
  ],
};
