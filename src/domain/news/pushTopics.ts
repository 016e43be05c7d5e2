export const NEWS_CATEGORIES = [
  'reminder',
  'prayer',
  'alms',
  'pilgrimage',
  'general',
] as const;

export type NewsCategory = (typeof NEWS_CATEGORIES)[number];

export type PushTopic = NewsCategory | 'lessons' | 'questions';
