import type {
  GuideRecording,
  GuideReminder,
  GuideStep,
  IllustratedGuide,
} from '../../../src/services/queries/guideQueries';

export function createReminder(
  overrides: Partial<GuideReminder> = {},
): GuideReminder {
  return {
    id: 'reminder',
    type: 'reminder',
    topic: 'purification',
    title: 'La moitié de la foi',
    body: 'Une réflexion.',
    mediaUrl: null,
    images: [],
    quotation: {
      textAr: 'الطُّهُورُ شَطْرُ الْإِيمَانِ',
      textFr: 'La purification est la moitié de la foi.',
      isQuran: false,
    },
    source: 'Rapporté par Muslim',
    ...overrides,
  };
}

function createGuideRecording(type: GuideRecording['type']): GuideRecording {
  const isAudio = type === 'audio';
  return {
    id: type,
    type,
    topic: isAudio ? 'character' : 'prayer',
    title: isAudio ? 'La patience' : 'La prière du matin',
    body: 'Un résumé.',
    images: [],
    mediaUrl: `/media/guide/${type}`,
    mimeType: `${type}/mp4`,
    sizeBytes: 1000,
    durationSec: 372,
    posterUrl: null,
    audioRendition: null,
  };
}

function createStep(title: string, index: number): GuideStep {
  return {
    title,
    caption: `Légende ${index + 1}`,
    imageUrl: `/media/step-${index + 1}/large.webp`,
    thumbnailUrl: `/media/step-${index + 1}/thumbnail.webp`,
    quotation:
      index === 0
        ? { textAr: 'بِسْمِ اللَّهِ', textFr: 'Au nom d’Allah.', isQuran: false }
        : null,
    audioUrl: null,
    transliteration: index === 0 ? 'Bismi Llāh' : null,
  };
}

export function createIllustratedGuide(): IllustratedGuide {
  const steps = ['L’intention', 'Les mains', 'Le visage'].map(createStep);
  return {
    id: 'illustrated',
    type: 'illustrated',
    topic: 'purification',
    title: 'Les ablutions',
    body: 'Elles précèdent la prière.',
    mediaUrl: null,
    images: steps.map(({ imageUrl }) => imageUrl),
    steps,
  };
}

/** One item of each type. An item's id is its type. */
export function createGuideItems() {
  return [
    createIllustratedGuide(),
    createReminder(),
    createGuideRecording('audio'),
    createGuideRecording('video'),
  ];
}
