export const GUIDE_TYPES = [
  'reminder',
  'audio',
  'video',
  'illustrated',
] as const;

export const GUIDE_TOPICS = [
  'belief',
  'purification',
  'prayer',
  'remembrance',
  'fasting',
  'charity',
  'pilgrimage',
  'character',
  'family',
  'hardship',
] as const;

export type GuideTopic = (typeof GUIDE_TOPICS)[number];
