import type { NewsCategory } from '../../domain/news/newsCategories';
import type { TintName } from '../../theme';
import type { IconName } from '../ui';

export const CATEGORY_ARTWORK: Record<
  NewsCategory,
  { tint: TintName; icon: IconName }
> = {
  reminder: { tint: 'green', icon: 'star-crescent' },
  prayer: { tint: 'plum', icon: 'mosque' },
  alms: { tint: 'gold', icon: 'hand-heart' },
  pilgrimage: { tint: 'blue', icon: 'airplane' },
  general: { tint: 'clay', icon: 'bullhorn' },
};
