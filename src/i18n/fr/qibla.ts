export const qibla = {
  title: 'Qibla',
  open: 'Direction de La Mecque',
  confirmPlace: 'Voir la qibla',
  bearing: '{{degrees}}° depuis le nord',
  distance: 'La Mecque à {{distance}}',
  cardinalPoints: { north: 'N', east: 'E', south: 'S', west: 'O' },
  advice: {
    aligned: 'Vous êtes face à la qibla',
    slightlyLeft: 'Tournez un peu à gauche',
    slightlyRight: 'Tournez un peu à droite',
    left: 'Tournez à gauche',
    right: 'Tournez à droite',
    around: 'Faites demi-tour',
  },
  needsCalibration: 'Boussole à étalonner',
  hints: {
    holdFlat: 'Tenez le téléphone à plat, loin de tout objet métallique.',
    calibrate:
      'Dessinez quelques 8 dans l’air avec le téléphone, loin de tout aimant ou objet métallique.',
    noSensor:
      'Ce téléphone n’indique pas le nord. Repérez-le sur une carte, puis tournez de cet angle vers la droite.',
  },
  inMakkah: {
    title: 'Vous êtes à La Mecque',
    message:
      'Si près de la Kaaba, sa direction change d’une rue à l’autre. Tournez-vous vers la Mosquée sacrée.',
  },
} as const;
