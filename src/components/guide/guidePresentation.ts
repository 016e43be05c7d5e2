import type { Artwork } from '../../domain/player/track';
import { t } from '../../i18n';
import { formatDuration } from '../../i18n/formatQuantity';
import type { GuideItem } from '../../services/queries/guideQueries';

const TYPE_ARTWORK = {
  reminder: { tint: 'gold', icon: 'format-quote-close' },
  audio: { tint: 'clay', icon: 'headphones' },
  video: { tint: 'blue', icon: 'play' },
  illustrated: { tint: 'green', icon: 'image-multiple-outline' },
} as const;

export function getGuideArtwork(item: GuideItem): Artwork {
  return {
    ...TYPE_ARTWORK[item.type],
    imageUrl: item.type === 'illustrated' ? item.steps[0]?.thumbnailUrl : null,
  };
}

function formatDetail(item: GuideItem): string {
  switch (item.type) {
    case 'reminder':
      return item.source;
    case 'illustrated':
      return t('guide.stepCount', { count: item.steps.length });
    default:
      return formatDuration(item.durationSec);
  }
}

/** Such as "Illustré · 8 étapes" or "Audio · 5 min". */
export function formatGuideCaption(item: GuideItem): string {
  return `${t(`guide.types.${item.type}`)} · ${formatDetail(item)}`;
}
