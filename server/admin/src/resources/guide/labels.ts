import type { Schemas } from '../../api/client';

export type GuideRecord = Schemas['StaffGuideItem'];

export const TYPE_LABELS: Record<
  GuideRecord['type'],
  { tab: string; create: string; name: string }
> = {
  reminder: { tab: 'Rappels', create: 'Nouveau rappel', name: 'Rappel' },
  illustrated: {
    tab: 'Guides illustrés',
    create: 'Nouveau guide illustré',
    name: 'Guide illustré',
  },
  audio: { tab: 'Audios', create: 'Nouvel audio', name: 'Audio' },
  video: { tab: 'Vidéos', create: 'Nouvelle vidéo', name: 'Vidéo' },
};

export const TOPIC_LABELS: Record<GuideRecord['topic'], string> = {
  charity: 'Aumône',
  character: 'Comportement',
  hardship: 'Épreuves',
  family: 'Famille',
  belief: 'Foi',
  remembrance: 'Invocation',
  fasting: 'Jeûne',
  pilgrimage: 'Pèlerinage',
  prayer: 'Prière',
  purification: 'Purification',
};
