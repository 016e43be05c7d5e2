import type { Schemas } from '../api/schemas';
import type { Artwork } from '../player/track';

const TYPE_ARTWORK = {
  reminder: { tint: 'gold', icon: 'format-quote-close' },
  audio: { tint: 'clay', icon: 'headphones' },
  video: { tint: 'blue', icon: 'play' },
  illustrated: { tint: 'green', icon: 'image-multiple-outline' },
} as const;

export function getGuideArtwork(item: Schemas['GuideItem']): Artwork {
  return {
    ...TYPE_ARTWORK[item.type],
    imageUrl: item.type === 'illustrated' ? item.steps[0]?.thumbnailUrl : null,
  };
}
