import type { Artwork } from '../player/track';
import type { NewsCategory } from './newsCategories';

export const CATEGORY_ARTWORK = {
  reminder: { tint: 'green', icon: 'star-crescent' },
  prayer: { tint: 'plum', icon: 'mosque' },
  alms: { tint: 'gold', icon: 'hand-heart' },
  pilgrimage: { tint: 'blue', icon: 'airplane' },
  general: { tint: 'clay', icon: 'bullhorn' },
} as const satisfies Record<NewsCategory, Artwork>;
